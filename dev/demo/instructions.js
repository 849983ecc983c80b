export const addInstructions = async () => ({});
