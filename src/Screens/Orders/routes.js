import { OrderFormScreen } from './OrderFormScreen.js';
import { OrderScreen } from './OrderScreen.js';
import { OrdersScreen } from './OrdersScreen.js';

export const orderRoutes = [
  { name: 'Orders', path: 'orders', component: OrdersScreen },
  { name: 'OrderForm', path: 'orders/form', component: OrderFormScreen },
  { name: 'Order', path: 'orders/:id', component: OrderScreen },
];
