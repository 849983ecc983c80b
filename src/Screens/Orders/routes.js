import { OrderFormScreen } from './OrderFormScreen.js';
import { OrderScreen } from './OrderScreen.js';
import { OrdersScreen } from './OrdersScreen.js';

export const orderRoutes = [
  { name: 'Orders', path: 'orders', getComponent: () => OrdersScreen },
  {
    name: 'OrderForm',
    path: 'orders/form',
    getComponent: () => OrderFormScreen,
  },
  { name: 'Order', path: 'orders/:id', getComponent: () => OrderScreen },
];
