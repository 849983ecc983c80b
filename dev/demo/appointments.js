export const addAppointments = async () => ({});
