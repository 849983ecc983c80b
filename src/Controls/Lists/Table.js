import { isValidElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../Themes/makeStyles.js';
import { RADIUS } from '../../Themes/metrics.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';

const sizeOf = ({ flex = 1, width }) => (width ? { width } : { flex });

export const TableHead = ({ columns }) => {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.head]}>
      {columns.map((column, at) => (
        <View key={at} style={sizeOf(column)}>
          <View style={[styles.cell, column.isNumeric && styles.numeric]}>
            <Text variant="caption">{column.title}</Text>
          </View>
        </View>
      ))}
    </View>
  );
};

/**
 * Columns marked `hasButtons` come last, have a `width`, and do not open the row.
 * Those marked `isNumeric` align to the end.
 */
export const TableRow = ({ columns, item, isLast, onOpen }) => {
  const styles = useStyles();
  const Opener = onOpen ? Touchable : View;

  const cell = (column, at) => {
    const content = column.render(item);
    return (
      <View key={at} style={sizeOf(column)}>
        <View style={[styles.cell, column.isNumeric && styles.numeric]}>
          {isValidElement(content) ? (
            content
          ) : (
            <Text variant={column.isMain ? 'label' : 'body'} numberOfLines={2}>
              {content}
            </Text>
          )}
        </View>
      </View>
    );
  };

  return (
    <View style={[styles.row, isLast && styles.last]}>
      <Opener
        style={styles.opener}
        {...(onOpen && { onPress: () => onOpen(item) })}
      >
        {columns.filter(column => !column.hasButtons).map(cell)}
      </Opener>
      {columns.filter(column => column.hasButtons).map(cell)}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    borderWidth: 1,
    // FlashList lets a row overlap the previous one by 1 px, which would hide a bottom border.
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  head: {
    minHeight: 40,
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomStartRadius: RADIUS.card,
    borderBottomEndRadius: RADIUS.card,
  },
  opener: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
  },
  cell: {
    paddingHorizontal: 8,
    paddingVertical: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  numeric: { justifyContent: 'flex-end', paddingStart: 0 },
}));
