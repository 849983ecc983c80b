import { HomeScreen } from './HomeScreen.js';

export const homeRoutes = [
  { name: 'Home', path: '', getComponent: () => HomeScreen },
];
