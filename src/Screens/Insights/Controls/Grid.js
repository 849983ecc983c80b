import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Section } from '../../../Controls/Card.js';
import { Text } from '../../../Controls/Text.js';

const GAP = 10;
const WIDTH_FOR_TWO = 720;
const WIDTH_FOR_THREE = 1280;

/** 1 on a phone, 2 on a tablet or a small laptop, 3 on a desk. */
export const useColumnCount = () => {
  const { width } = useWindowDimensions();
  return 1 + Number(width >= WIDTH_FOR_TWO) + Number(width >= WIDTH_FOR_THREE);
};

export const Grid = ({ children }) => (
  <View style={styles.grid}>{children}</View>
);

/** Takes `span` of the Grid's columns, and any room that its row leaves. */
export const Cell = ({ span = 1, children }) => {
  const share = Math.min(1, span / useColumnCount());
  const width = `${Math.floor(share * 1000) / 10}%`;
  return <View style={[styles.cell, { width }]}>{children}</View>;
};

/** A Section as tall as its neighbours. With `empty`, that sentence replaces its content. */
export const Panel = ({ empty, children, ...section }) => (
  <Section style={styles.panel} {...section}>
    {empty ? (
      <Text tone="muted" center style={styles.empty}>
        {empty}
      </Text>
    ) : (
      children
    )}
  </Section>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { flexGrow: 1, gap: GAP, padding: GAP / 2 },
  panel: { flexGrow: 1 },
  empty: { marginVertical: 'auto', paddingVertical: 20 },
});
