import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { useRefresh } from '../../Hooks/useRefresh.js';
import { Caption } from '../Text.js';
import { TableHead, TableRow } from './Table.js';

const keyOf = ({ id }) => id;
const typeOf = ({ heading }) => (heading ? 'heading' : 'item');

// Otherwise a row added to a newest-first list lands above the top edge.
const STAY_AT_TOP = { disabled: true };

// The default of 250 mounts more rows outside a phone's viewport than inside it.
const OVERSCAN_POINTS = 120;

/**
 * Draws the visible `items` as cards (`renderCard`) or, on a wide screen, as a
 * table of `columns`: `{ title, render, flex or width, isMain, hasButtons }`.
 * An item `{ id, heading }` is a caption. Rows are recycled, so they hold no state.
 * A new `listKey` remounts the list, scrolled to `initialScrollIndex` or to the top.
 */
export const List = ({
  items,
  listKey,
  initialScrollIndex,
  renderCard,
  columns,
  onOpen,
  header,
  footer,
  empty,
}) => {
  const isWide = useIsWide();
  const refresh = useRefresh();
  const isTable = isWide && Boolean(columns);

  const renderItem = ({ item, index }) => {
    if (item.heading) {
      return (
        <View style={isTable ? styles.tableHeading : styles.heading}>
          <Caption>{item.heading}</Caption>
        </View>
      );
    }
    if (!isTable) return <View style={styles.card}>{renderCard(item)}</View>;
    return (
      <TableRow
        columns={columns}
        item={item}
        isLast={index === items.length - 1}
        onOpen={onOpen}
      />
    );
  };

  return (
    <FlashList
      key={listKey}
      data={items}
      drawDistance={OVERSCAN_POINTS}
      initialScrollIndex={initialScrollIndex}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      {...refresh}
      contentContainerStyle={isWide ? styles.wideContent : styles.content}
      ListHeaderComponent={
        <>
          {header && <View style={styles.card}>{header}</View>}
          {isTable && items.length > 0 && <TableHead columns={columns} />}
        </>
      }
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      ListFooterComponentStyle={isTable && styles.tableFooter}
    />
  );
};

const styles = StyleSheet.create({
  // The last card scrolls clear of the floating button.
  content: { paddingHorizontal: 12, paddingBottom: 112 },
  wideContent: { paddingHorizontal: 24, paddingBottom: 24 },
  card: { paddingBottom: 10 },
  heading: { paddingTop: 4, paddingBottom: 8 },
  tableHeading: { paddingHorizontal: 16, paddingVertical: 10 },
  tableFooter: { paddingTop: 10 },
});
