import { getDirection } from '@tidyround/domain/translations/languages';
import { createContext, useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectLanguage } from '../Redux/selectors.js';

const DirectionContext = createContext('ltr');

/** Returns 'ltr' or 'rtl'. */
export const useDirection = () => useContext(DirectionContext);

/** A view that lays out its descendants in `direction`. */
export const DirectionView = ({ direction, style, children }) => {
  // react-native-web has a `dir` prop in place of the `direction` style.
  const viewProps =
    Platform.OS === 'web'
      ? { dir: direction, style }
      : { style: [style, { direction }] };
  return (
    <DirectionContext value={direction}>
      <View {...viewProps}>{children}</View>
    </DirectionContext>
  );
};

const selectDirection = state => getDirection(selectLanguage(state));

/**
 * Follows the current language without remounting anything. `I18nManager.forceRTL`
 * would need a restart, so both native projects keep `I18nManager.isRTL` false.
 */
export const AppDirection = ({ children }) => (
  <DirectionView direction={useSelector(selectDirection)} style={styles.root}>
    {children}
  </DirectionView>
);

const styles = StyleSheet.create({ root: { flex: 1 } });
