export const entities = [];

export const commands = [];
