export const getFirstName = ({ displayName }) => displayName.split(/\s/)[0];
