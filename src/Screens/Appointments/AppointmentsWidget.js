export const AppointmentsWidget = () => null;
