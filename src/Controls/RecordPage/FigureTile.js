import { StyleSheet, View } from 'react-native';
import { Card } from '../Card.js';
import { Text } from '../Text.js';

/** Lays out FigureTiles in rows of equal height, as many to a row as fit. */
export const FigureTiles = ({ children }) => (
  <View style={styles.tiles}>{children}</View>
);

/** `onPress` opens the records that `value` counts. */
export const FigureTile = ({ label, value, detail, tone, onPress }) => (
  <Card
    style={styles.tile}
    {...(onPress ? { onPress } : { role: 'group', 'aria-label': label })}
  >
    <Text variant="caption">{label}</Text>
    <Text variant="figure" tone={tone}>
      {value}
    </Text>
    {Boolean(detail) && <Text variant="secondary">{detail}</Text>}
  </Card>
);

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, flexBasis: 140, gap: 2 },
});
