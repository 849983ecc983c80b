export const interventionRoutes = [];
