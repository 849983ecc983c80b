export const addWork = async () => ({});
