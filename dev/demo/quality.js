export const addChecks = async () => ({});
