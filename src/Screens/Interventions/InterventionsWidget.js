export const InterventionsWidget = () => null;
