import { FlashList } from '@shopify/flash-list';
import { boardRows } from '@tidyround/domain/planning/board';
import { datesBetween } from '@tidyround/domain/time/dates';
import { useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Column } from '../../../Controls/Layout.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { RADIUS } from '../../../Themes/metrics.js';
import { BoardHead, BoardRow } from './BoardRow.js';

const keyOf = ({ id }) => id;
const kindOf = ({ kind }) => kind;

// Otherwise a new "To cover" row lands above the top edge.
const STAY_AT_TOP = { disabled: true };

const selectBoard = (records, visits, { from, to, by, filters }, actor) => {
  const days = datesBetween(from, to);
  const context = { records, actor, days, filters };
  return { by, days, rows: visits ? boardRows(visits, by, context) : [] };
};

/** The board's props. Without `visits` it has no rows. */
export const useBoardRows = (visits, view) =>
  useRecordSelector(selectBoard, visits, view, useMe());

export const WeekBoard = ({ by, days, rows, note, ...cells }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  // The rows are narrower than the board by their scroll bar, and so is the head.
  const [rowWidth, setRowWidth] = useState();

  return (
    <Column fill gap={12} style={styles.page}>
      {note}
      <View style={styles.board}>
        <BoardHead
          title={t(by === 'site' ? 'fieldNames.siteId' : 'fieldNames.agentId')}
          days={days}
          width={rowWidth}
        />
        <FlashList
          key={by}
          data={rows}
          keyExtractor={keyOf}
          getItemType={kindOf}
          maintainVisibleContentPosition={STAY_AT_TOP}
          onContentSizeChange={width => setRowWidth(width || undefined)}
          renderItem={({ item }) => (
            <BoardRow row={item} days={days} {...cells} />
          )}
        />
      </View>
    </Column>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  page: { paddingHorizontal: 24, paddingBottom: 24 },
  board: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
