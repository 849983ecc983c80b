import { AboutScreen } from './AboutScreen.js';
import { ChangePasswordScreen } from './ChangePasswordScreen.js';
import { HomeWidgetsScreen } from './HomeWidgetsScreen.js';
import { PinsScreen } from './PinsScreen.js';
import { SettingsScreen } from './SettingsScreen.js';

export const settingsRoutes = [
  { name: 'Settings', path: 'settings', getComponent: () => SettingsScreen },
  {
    name: 'HomeWidgets',
    path: 'settings/home',
    getComponent: () => HomeWidgetsScreen,
  },
  { name: 'Pins', path: 'settings/pins', getComponent: () => PinsScreen },
  {
    name: 'ChangePassword',
    path: 'settings/password',
    getComponent: () => ChangePasswordScreen,
  },
  { name: 'About', path: 'settings/about', getComponent: () => AboutScreen },
];
