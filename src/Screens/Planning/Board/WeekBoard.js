import { FlashList } from '@shopify/flash-list';
import { createAssignment } from '@tidyround/domain/planning/assignments';
import { sortBy } from '@tidyround/domain/text/sorting';
import { datesBetween, getWeekday } from '@tidyround/domain/time/dates';
import isEqual from 'fast-deep-equal';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { useCan } from '../../../Hooks/useCommands.js';
import { useLookup, useRecordSelector } from '../../../Hooks/useRecords.js';
import { SITE_COLORS } from '../../../Themes/colors.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { RADIUS } from '../../../Themes/metrics.js';
import { BoardContext } from './BoardContext.js';
import { BoardHead } from './BoardHead.js';
import { BoardHint } from './BoardHint.js';
import { BoardRow } from './BoardRow.js';
import { DragGhost } from './DragGhost.js';
import { useBoardInput } from './useBoardInput.js';
import { useDrag } from './useDrag.js';

const getKey = ({ id }) => id;
const getKind = ({ kind }) => kind;

// Otherwise a new "To cover" row lands above the top edge.
const STAY_AT_TOP = { disabled: true };

const SATURDAY = 6;

/** Colours go by order of creation, so a site keeps its own and few sites share one. */
const selectSiteLooks = (records, palette) =>
  new Map(
    sortBy(records.all('sites'), ({ createdAt, id }) => createdAt + id).map(
      ({ id, name }, index) => [
        id,
        { name, color: palette[index % palette.length] },
      ],
    ),
  );

/** A weekend day with no visit gives its width to the others. The result keeps its identity while it is equal. */
const useColumns = (days, visits) => {
  const columns = days.map(date => ({
    date,
    isNarrow:
      getWeekday(date) >= SATURDAY &&
      !visits.some(visit => visit.date === date),
  }));
  const [stableColumns, setStableColumns] = useState(columns);
  if (!isEqual(columns, stableColumns)) setStableColumns(columns);
  return stableColumns;
};

export const WeekBoard = ({
  view,
  rows,
  editing,
  openVisitId,
  onOpen,
  onPlan,
}) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { hasFinePointer: isDense = false } = useServices();
  const canPlan = useCan(createAssignment);
  const siteLooks = useRecordSelector(selectSiteLooks, SITE_COLORS);
  const getUser = useLookup('users');
  const listRef = useRef(null);
  const [dayViews] = useState(() => new Map());
  // The rows are narrower than the board by their scroll bar, and so is the head.
  const [rowWidth, setRowWidth] = useState();

  const { by, from, to, allVisits } = view;
  const days = datesBetween(from, to);
  const columns = useColumns(days, allVisits);
  const drag = useDrag({
    rows,
    days,
    by,
    listRef,
    moveVisit: editing.moveVisit,
  });
  const { handlers, bodyProps, focusRequest, ghostOffset } = useBoardInput({
    drag,
    editing,
    canPlan,
    listRef,
    dayViews,
    onOpen,
    onPlan,
  });
  const context = useMemo(
    () => ({ columns, isDense, canPlan, siteLooks, getUser, handlers }),
    [columns, isDense, canPlan, siteLooks, getUser, handlers],
  );

  const renderRow = ({ item: row }) => {
    const isInRow = visitId => row.visits.some(({ id }) => id === visitId);
    const highlights = {
      selectedIds: editing.selectedIds?.filter(isInRow),
      openId: isInRow(openVisitId) && openVisitId,
      draggedId: drag.source?.row.id === row.id && drag.source.visit.id,
      focusedId: focusRequest?.rowId === row.id && focusRequest.visitId,
    };
    const dropTarget = drag.target?.row.id === row.id ? drag.target : undefined;
    return (
      <BoardRow row={row} highlights={highlights} dropTarget={dropTarget} />
    );
  };

  return (
    <BoardContext value={context}>
      <View style={styles.board}>
        <BoardHead
          title={t(by === 'site' ? 'fieldNames.siteId' : 'fieldNames.agentId')}
          width={rowWidth}
          dayViews={dayViews}
        />
        <View {...bodyProps} style={styles.body}>
          <FlashList
            ref={listRef}
            data={rows}
            keyExtractor={getKey}
            getItemType={getKind}
            maintainVisibleContentPosition={STAY_AT_TOP}
            // A finger that drags a visit must not scroll the rows too.
            scrollEnabled={isDense || !drag.source}
            onContentSizeChange={width => setRowWidth(width || undefined)}
            contentContainerStyle={styles.rows}
            renderItem={renderRow}
          />
          {drag.mode === 'pointer' && (
            <DragGhost visit={drag.source.visit} offset={ghostOffset} />
          )}
        </View>
      </View>
      {canPlan && <BoardHint drag={drag} />}
    </BoardContext>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  board: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  body: { flex: 1, userSelect: 'none', outlineWidth: 0, outlineStyle: 'solid' },
  // The last row scrolls clear of the action bar.
  rows: { paddingBottom: 64 },
}));
