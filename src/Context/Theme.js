import { ThemeProvider, createTheme } from '@rneui/themed';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPreferences } from '../Redux/selectors.js';
import { darkColors, lightColors } from '../Themes/colors.js';
import { useServices } from './Engine.js';

export const Theme = ({ children }) => {
  const { fontFamily } = useServices();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosen = useSelector(
    state => selectPreferences(state)?.theme ?? 'system',
  );
  const mode = chosen === 'system' ? system : chosen;
  const theme = useMemo(
    () => createTheme({ mode, lightColors, darkColors, fontFamily }),
    [mode, fontFamily],
  );
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
};
