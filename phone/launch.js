import { useEffect } from 'react';
import { AppRegistry, Appearance } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { name } from '../app.json';
import { App } from '../src/App.js';
import { createEngine } from '../src/Controllers/engine.js';
import { observeState, startListening } from '../src/Redux/listeners.js';
import { selectMe, selectPreferences } from '../src/Redux/selectors.js';
import { signInEnded } from '../src/Redux/session.js';
import { syncInBackground } from './backgroundSync.js';
import { reportError, tagCrashReports } from './crashReports.js';
import { clearSharedFiles } from './files.js';
import { services } from './services.js';

// Hermes has no plural rules, so they must be there before the translator loads.
import 'intl-pluralrules';

const selectIsSignedOut = state => state.session.status === 'signedOut';

const selectTheme = state => selectPreferences(state)?.theme;

const clearUserData = isSignedOut => {
  if (!isSignedOut) return;
  services.notifier.clear();
  clearSharedFiles().catch(reportError);
};

// Applies the user's theme to the keyboard, the native dialogs and the system bars.
const applyColorScheme = (theme = 'system') =>
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);

/** Registers the app. A background fetch runs this without ever rendering `Root`. */
export const launch = extraServices => {
  const engine = createEngine({ ...services, ...extraServices });
  observeState(engine.store, selectMe, tagCrashReports);
  observeState(engine.store, selectIsSignedOut, clearUserData);
  startListening(engine.store, {
    // One user of a shared phone has left, and the others remain.
    predicate: (action, state) =>
      signInEnded.match(action) && !selectIsSignedOut(state),
    effect: () => clearSharedFiles(),
  });
  syncInBackground(engine);

  // SceneDelegate.swift sets `initialUrl`.
  const Root = ({ initialUrl }) => {
    // iOS applies the colour scheme only to a window that already exists.
    useEffect(
      () => observeState(engine.store, selectTheme, applyColorScheme),
      [],
    );

    return (
      <KeyboardProvider>
        <App engine={engine} initialUrl={initialUrl} />
      </KeyboardProvider>
    );
  };
  AppRegistry.registerComponent(name, () => Root);
};
