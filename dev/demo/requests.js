export const addRequests = async () => ({});
