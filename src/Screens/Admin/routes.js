import { DeleteMyDataScreen } from './Erasure/DeleteMyDataScreen.js';

export const adminRoutes = [
  {
    name: 'DeleteMyData',
    path: 'settings/my-data',
    component: DeleteMyDataScreen,
  },
];
