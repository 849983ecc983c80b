// Hermes has no plural rules, so they must be there before the translator loads.
import 'intl-pluralrules';
import { AppRegistry, Appearance } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { name } from '../app.json';
import { App } from '../src/App.js';
import { createEngine } from '../src/Controllers/engine.js';
import { selectMe, selectPreferences } from '../src/Redux/selectors.js';
import { watch } from '../src/Redux/watch.js';
import { syncInBackground } from './backgroundSync.js';
import { reportError, tagCrashReports } from './crashReports.js';
import { clearSharedFiles } from './files.js';
import { services } from './services.js';

const selectIsSignedOut = state => state.session.status === 'signedOut';

const selectTheme = state => selectPreferences(state)?.theme;

const leaveNoTrace = isSignedOut => {
  if (!isSignedOut) return;
  services.notifier.clear();
  clearSharedFiles().catch(reportError);
};

// The keyboard, the system's dialogs and its bars follow the user's choice too.
const dressSystem = (theme = 'system') =>
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);

/** The system may run this with no screen, for a background sync. */
export const launch = extraServices => {
  const engine = createEngine({ ...services, ...extraServices });
  watch(engine.store, selectMe, tagCrashReports);
  watch(engine.store, selectIsSignedOut, leaveNoTrace);
  watch(engine.store, selectTheme, dressSystem);
  syncInBackground(engine);

  const Root = () => (
    <KeyboardProvider>
      <App engine={engine} />
    </KeyboardProvider>
  );
  AppRegistry.registerComponent(name, () => Root);
};
