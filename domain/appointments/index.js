import {
  askAnotherTime,
  confirmAppointment,
  keepAppointmentTime,
} from './answers.js';
import { appointments } from './appointments.js';
import { addFollowUp, closeAppointment } from './followUp.js';
import { createAppointment, editAppointment } from './scheduling.js';

export const entities = [appointments];

export const commands = [
  createAppointment,
  editAppointment,
  confirmAppointment,
  askAnotherTime,
  keepAppointmentTime,
  addFollowUp,
  closeAppointment,
];
