export const OrdersWidget = () => null;
