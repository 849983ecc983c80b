export const addReports = async () => ({});
