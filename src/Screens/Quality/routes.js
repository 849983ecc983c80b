export const qualityRoutes = [];
