import { AppState } from 'react-native';

/** Calls `listener` each time the user comes back to the app. Gives the way to stop. */
export const onForeground = listener => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
};

let changeCount = 0;
AppState.addEventListener('change', () => {
  changeCount += 1;
});

export const appState = {
  isInBackground: () => AppState.currentState === 'background',
  getChangeCount: () => changeCount,
};
