import { getPathFromState } from '@react-navigation/native';
import { isTab } from './menu.js';
import { ROUTES } from './routes.js';

const pathsOf = routes =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** Every screen's address: /app/reports/… in a browser, tidyround://app/reports/… on a phone. */
export const linking = {
  prefixes: ['tidyround://'],
  // Without its last slash, Home would lie outside the service worker's scope.
  getPathFromState: (state, config) =>
    getPathFromState(state, config).replace(/^\/app$/, '/app/'),
  config: {
    path: 'app',
    screens: {
      Main: {
        initialRouteName: 'Tabs',
        screens: {
          Tabs: { screens: pathsOf(ROUTES.filter(({ name }) => isTab(name))) },
          ...pathsOf(ROUTES.filter(({ name }) => !isTab(name))),
        },
      },
    },
  },
};
