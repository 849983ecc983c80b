import { StyleSheet } from 'react-native';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { Column } from '../Layout.js';

/** Its CardColumns stand side by side in a wide window, and stack on a phone. */
export const CardColumns = ({ children }) => (
  <Column gap={10} style={useIsWide() && styles.sideBySide}>
    {children}
  </Column>
);

export const CardColumn = ({ children }) => (
  <Column gap={10} fill={useIsWide()}>
    {children}
  </Column>
);

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' } });
