import { AppState } from 'react-native';

/** Calls `listener` each time the user comes back to the app. Gives the way to stop. */
export const onForeground = listener => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
};
