import { buildBoardRows } from '@tidyround/domain/planning/board';
import { datesBetween } from '@tidyround/domain/time/dates';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../../Context/Language.js';
import { Column } from '../../../Controls/Layout.js';
import { Frame } from '../../../Controls/Screen/Screen.js';
import { EmptyState, Loading } from '../../../Controls/States.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';
import { HistoryNote } from '../Controls/HistoryNote.js';
import { useVisitEditing } from '../Editing/useVisitEditing.js';
import { getEmptyState } from '../getEmptyState.js';
import { usePlanningView } from '../usePlanningView.js';
import { BoardToolbar } from './BoardToolbar.js';
import { useBoardPanel } from './useBoardPanel.js';
import { WeekBoard } from './WeekBoard.js';

const selectRows = (
  records,
  { visits, allVisits, from, to, by, filters },
  actor,
  timeZone,
) =>
  buildBoardRows(visits, by, {
    records,
    actor,
    timeZone,
    filters,
    allVisits,
    days: datesBetween(from, to),
  });

const NoRows = ({ filters }) => {
  const { t } = useTranslation();
  const { attention, ...otherFilters } = filters;
  if (!useSelector(state => state.records.isFilled)) return <Loading />;
  return Object.values(otherFilters).some(Boolean) ? (
    <EmptyState
      icon="magnify"
      message={t('common.noResults')}
      hint={t('common.noResultsHint')}
    />
  ) : (
    <EmptyState {...getEmptyState(t, filters, 'week')} />
  );
};

/** Planning in a wide window: a week by agent or by site, beside a panel. */
export const BoardScreen = ({ route }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const view = usePlanningView(route, query);
  const { visits, allVisits, from, to, by, filters } = view;
  const rows = useRecordSelector(
    selectRows,
    { visits, allVisits, from, to, by, filters },
    useMe(),
    useFormat().timeZone,
  );
  const editing = useVisitEditing();
  const panel = useBoardPanel();

  const openForm = cellParams => {
    const { siteId, agentId } = filters;
    panel.openScreen('AssignmentForm', {
      date: view.date,
      siteId,
      agentId,
      ...cellParams,
    });
  };

  return (
    <Frame title={t('menu.Planning')}>
      <Column fill gap={12} style={styles.page}>
        <BoardToolbar view={view} onSearch={setQuery} onPlan={openForm} />
        <HistoryNote {...view.history} />
        <View style={styles.panes}>
          <Column fill>
            {rows.length === 0 ? (
              <NoRows filters={filters} />
            ) : (
              <WeekBoard
                key={by}
                view={view}
                rows={rows}
                editing={editing}
                openVisitId={panel.visitId}
                onOpen={({ assignment, date }) =>
                  panel.openScreen('Visit', { id: assignment.id, date })
                }
                onPlan={openForm}
              />
            )}
            <View style={[styles.overlay, { end: panel.overlap }]}>
              {editing.overlay}
            </View>
          </Column>
          {panel.element}
        </View>
      </Column>
    </Frame>
  );
};

const styles = StyleSheet.create({
  page: { paddingHorizontal: 20, paddingVertical: 12 },
  panes: { flex: 1, flexDirection: 'row', gap: 12 },
  overlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    pointerEvents: 'box-none',
  },
});
