import { isLead } from '@tidyround/domain/people/roles';
import { AppointmentFormScreen } from './AppointmentFormScreen.js';
import { AppointmentScreen } from './AppointmentScreen.js';
import { AppointmentsScreen } from './AppointmentsScreen.js';

export const appointmentRoutes = [
  {
    name: 'Appointments',
    path: 'appointments',
    getComponent: () => AppointmentsScreen,
  },
  {
    name: 'AppointmentForm',
    path: 'appointments/form',
    getComponent: () => AppointmentFormScreen,
    isFor: isLead,
  },
  {
    name: 'Appointment',
    path: 'appointments/:id',
    getComponent: () => AppointmentScreen,
  },
];
