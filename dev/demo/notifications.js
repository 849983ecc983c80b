export const readOldNotifications = async () => ({});
