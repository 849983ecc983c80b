import { isTab } from './menu.js';
import { ROUTES } from './routes.js';

const pathsOf = routes =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** Every screen's address: /app/reports/… in a browser, tidyround://app/reports/… on a phone. */
export const linking = {
  prefixes: ['tidyround://'],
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
