import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { Breakpoints } from './Context/Breakpoints.js';
import { Clock } from './Context/Clock.js';
import { AppDirection } from './Context/Direction.js';
import {
  EngineContext,
  UserSessionContext,
  useEngine,
} from './Context/Engine.js';
import { Language, useTranslation } from './Context/Language.js';
import { Theme } from './Context/Theme.js';
import {
  ErrorFallback,
  ReportingErrorBoundary,
} from './Controls/Screen/ErrorFallback.js';
import { SideInsets } from './Controls/Screen/SideInsets.js';
import { Toasts } from './Controls/Toasts.js';
import { AppNavigator } from './Navigation/AppNavigator.js';
import { selectIsShared } from './Redux/session.js';
import { ChoosePasswordScreen } from './Screens/SignIn/ChoosePasswordScreen.js';
import { ChoosePinScreen } from './Screens/SignIn/SharedDevice/ChoosePinScreen.js';
import { IdleLock } from './Screens/SignIn/SharedDevice/IdleLock.js';
import { LockScreen } from './Screens/SignIn/SharedDevice/LockScreen.js';
import { SignInScreen } from './Screens/SignIn/SignInScreen.js';

const StartFailure = ({ onRetry }) => {
  const { t } = useTranslation();
  return (
    <ErrorFallback
      message={t('errorFallback.start')}
      hint={t('errorFallback.startHint')}
      onRetry={onRetry}
    />
  );
};

const Session = ({ initialUrl }) => {
  const engine = useEngine();
  const status = useSelector(state => state.session.status);

  if (['signedOut', 'signingIn'].includes(status)) return <SignInScreen />;
  if (status === 'choosingPassword') return <ChoosePasswordScreen />;
  if (status === 'choosingPin') return <ChoosePinScreen />;
  return (
    <UserSessionContext value={engine.userSession()}>
      <StatusBar barStyle="light-content" />
      <Clock>
        <AppNavigator initialUrl={initialUrl} />
      </Clock>
    </UserSessionContext>
  );
};

const DeviceLock = ({ children }) => {
  const isShared = useSelector(selectIsShared);
  const isLocked = useSelector(state => state.session.status === 'locked');
  if (isLocked) return <LockScreen />;
  return isShared ? <IdleLock>{children}</IdleLock> : children;
};

/** Starts the engine. No language loads until the stored one is known. */
const Startup = ({ initialUrl }) => {
  const engine = useEngine();
  const isStarting = useSelector(state => state.session.status === 'starting');
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    engine.start().catch(error => {
      engine.services.reportError(error);
      setHasFailed(true);
    });
  }, [engine, hasFailed]);

  if (isStarting && !hasFailed) return null;
  return (
    <Language>
      <ReportingErrorBoundary>
        {isStarting ? (
          <StartFailure onRetry={() => setHasFailed(false)} />
        ) : (
          <DeviceLock>
            <Session initialUrl={initialUrl} />
          </DeviceLock>
        )}
      </ReportingErrorBoundary>
    </Language>
  );
};

/** Each entry makes the `engine` from its own services. */
export const App = ({ engine, initialUrl }) => (
  <EngineContext value={engine}>
    <Provider store={engine.store}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Theme>
            <Breakpoints>
              <SideInsets>
                <AppDirection>
                  <Startup initialUrl={initialUrl} />
                  <Toasts />
                </AppDirection>
              </SideInsets>
            </Breakpoints>
          </Theme>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  </EngineContext>
);
