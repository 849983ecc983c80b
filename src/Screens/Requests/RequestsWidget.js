export const RequestsWidget = () => null;
