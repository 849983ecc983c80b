import { DESK_ROOTS, isTab } from './menu.js';
import { ROUTES } from './routes.js';

const OPEN_SECTION = 'OPEN_SECTION';

/** The action of the desk's sidebar: this screen takes the place of the whole stack. */
export const openSection = name => ({
  type: OPEN_SECTION,
  payload: isTab(name)
    ? { name: 'Tabs', state: { routes: [{ name }] } }
    : { name },
});

/**
 * Adds sections to the drawer's router. The stack that is left goes into the
 * drawer's history, so Back returns to it although its screens are not kept drawn.
 */
export const withSections = router => ({
  getStateForAction: (state, action, options) => {
    const [{ key, name, state: stack }] = state.routes;
    const showing = (shown, history) => ({
      ...state,
      history,
      routes: [{ key, name, state: shown }],
    });

    if (action.type === OPEN_SECTION) {
      const left = { type: 'section', stack };
      return showing({ routes: [action.payload] }, [left, ...state.history]);
    }
    const [latest, ...rest] = state.history;
    const isDrawerOpen = rest.some(({ type }) => type === 'drawer');
    if (action.type === 'GO_BACK' && latest.type === 'section' && !isDrawerOpen)
      return showing(latest.stack, rest);
    return router.getStateForAction(state, action, options);
  },
});

const focusedTabOf = ({ state, params }) =>
  state?.routes[state.index ?? 0].name ?? params?.screen ?? 'Home';

// A screen opened by its URL or from Home has no section below it in the stack.
const getRouteSection = screenName => {
  const route = ROUTES.find(({ name }) => name === screenName);
  const rootPath = route?.path.split('/')[0];
  return route?.section ?? ROUTES.find(({ path }) => path === rootPath)?.name;
};

/** Returns the sidebar item under which the open screen was reached. */
export const getCurrentSection = drawerState => {
  const screenNames = (
    drawerState.routes[0].state?.routes ?? [{ name: 'Tabs' }]
  ).map(route => (route.name === 'Tabs' ? focusedTabOf(route) : route.name));
  const isAboveHome = index => screenNames[index - 1] === 'Home';
  return screenNames
    .map((name, index) => (isAboveHome(index) ? getRouteSection(name) : name))
    .findLast(name => DESK_ROOTS.includes(name));
};
