export const addOrders = async () => ({});
