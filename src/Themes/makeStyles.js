import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTheme } from '@rneui/themed';
import { StyleSheet } from 'react-native';

/**
 * Returns a hook for the style sheet of `createStyles(theme)`, created once per
 * theme. @rneui's `makeStyles` creates it again for each mounted component.
 */
export const makeStyles = createStyles => {
  const getStyleSheet = weakMapMemoize(theme =>
    StyleSheet.create(createStyles(theme)),
  );
  return function useStyles() {
    return getStyleSheet(useTheme().theme);
  };
};

/**
 * Caches the style that `createStyle` returns for each list of arguments, which
 * must have few distinct values. In a browser it becomes CSS classes, whereas an
 * inline style is compiled on every render.
 */
export const memoizeStyle = createStyle =>
  weakMapMemoize(
    (...args) => StyleSheet.create({ style: createStyle(...args) }).style,
  );
