import { useTheme } from '@rneui/themed';
import { StatusBar } from 'react-native';

/** For a page that reaches the top of the phone with no header behind the clock. */
export const PageStatusBar = () => {
  const { mode } = useTheme().theme;
  return (
    <StatusBar barStyle={mode === 'dark' ? 'light-content' : 'dark-content'} />
  );
};
