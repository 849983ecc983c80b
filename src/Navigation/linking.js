import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import { isTab } from './menu.js';
import { ROUTES } from './routes.js';

const pathsOf = routes =>
  Object.fromEntries(
    routes.map(({ name, path, aliases }) => [name, { path, alias: aliases }]),
  );

const buildHomeState = () => ({
  routes: [
    {
      name: 'Main',
      state: {
        routes: [{ name: 'Tabs', state: { routes: [{ name: 'Home' }] } }],
      },
    },
  ],
});

// React Navigation drops a last slash, and /app is outside the service worker's scope.
const withHomeSlash = {
  getPathFromState: (state, config) =>
    getPathFromState(state, config).replace(/^\/app$/, '/app/'),
  getStateFromPath: (path, config) => {
    // Most launches open Home, and parsing a path compiles every route's pattern.
    if (path === '/app/') return buildHomeState();
    const state = getStateFromPath(path, config);
    if (state) delete findFocusedRoute(state).path;
    return state;
  },
};

/**
 * Maps each screen to a URL: /app/reports/… in a browser, tidyround://app/reports/…
 * on a phone. iOS passes the link that opened the app as `initialUrl`.
 */
export const createLinking = initialUrl => ({
  prefixes: ['tidyround://'],
  // The default gives up after 150 ms, which a cold start on Android can exceed.
  getInitialURL: () => initialUrl ?? Linking.getInitialURL(),
  ...withHomeSlash,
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
});
