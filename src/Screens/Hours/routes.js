import { HoursScreen } from './HoursScreen.js';

export const hoursRoutes = [
  { name: 'Hours', path: 'hours', getComponent: () => HoursScreen },
];
