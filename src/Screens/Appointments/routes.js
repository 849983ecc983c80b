export const appointmentRoutes = [];
