import { AboutScreen } from './AboutScreen.js';
import { ChangePasswordScreen } from './ChangePasswordScreen.js';
import { HomeWidgetsScreen } from './HomeWidgetsScreen.js';
import { PinsScreen } from './PinsScreen.js';
import { SettingsScreen } from './SettingsScreen.js';

export const settingsRoutes = [
  { name: 'Settings', path: 'settings', component: SettingsScreen },
  { name: 'HomeWidgets', path: 'settings/home', component: HomeWidgetsScreen },
  { name: 'Pins', path: 'settings/pins', component: PinsScreen },
  {
    name: 'ChangePassword',
    path: 'settings/password',
    component: ChangePasswordScreen,
  },
  { name: 'About', path: 'settings/about', component: AboutScreen },
];
