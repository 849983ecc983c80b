import { createAssignment } from '@tidyround/domain/planning/assignments';
import { needsAttention } from '@tidyround/domain/planning/visitState';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useMemo, useState } from 'react';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { SegmentedControl } from '../../Controls/SegmentedControl.js';
import { useCan } from '../../Hooks/useCommands.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { BoardToolbar } from './Board/BoardToolbar.js';
import { WeekBoard, useBoardRows } from './Board/WeekBoard.js';
import { DateSheet } from './Controls/DateSheet.js';
import { HistoryNote } from './Controls/HistoryNote.js';
import { PlanningFilters } from './Controls/PlanningFilters.js';
import { WeekStrip } from './Controls/WeekStrip.js';
import { getVisitProps } from './getVisitProps.js';
import { VisitItem } from './Items/VisitItem.js';
import { useLastContacts } from './useLastContacts.js';
import { usePlanningView } from './usePlanningView.js';

const SPANS = ['day', 'week'];

const underDayHeadings = (visits, format) =>
  visits.flatMap((visit, index) =>
    visit.date === visits[index - 1]?.date
      ? visit
      : [
          { id: visit.date, heading: format.date(visit.date, 'weekday') },
          visit,
        ],
  );

export const PlanningScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isWide = useIsWide();
  const [query, setQuery] = useState('');
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  const { date, span, from, to, by, filters, visits, history } =
    usePlanningView(route, query);
  const board = useBoardRows(isWide && visits, { from, to, by, filters });
  const hasDayHeadings = !isWide && (span === 'week' || visits[0]?.date < from);
  const items = useMemo(
    () => (hasDayHeadings ? underDayHeadings(visits, format) : visits),
    [hasDayHeadings, visits, format],
  );
  const formatLastContact = useLastContacts(visits);

  // Today is left out of the address, so that the screen rolls over at midnight.
  const selectDate = (day, others) =>
    navigation.setParams({ date: day === today ? undefined : day, ...others });
  const openDateSheet = () => setIsDateSheetOpen(true);
  const openForm = cell => {
    const { siteId, agentId } = filters;
    navigation.navigate('AssignmentForm', { date, siteId, agentId, ...cell });
  };
  const canPlan = useCan(createAssignment);

  const deskProps = {
    title: t('menu.Planning'),
    chips: (
      <BoardToolbar
        date={date}
        by={by}
        onChange={selectDate}
        onJump={openDateSheet}
      />
    ),
    children: board.rows.length > 0 && (
      <WeekBoard
        {...board}
        note={<HistoryNote {...history} />}
        formatLastContact={formatLastContact}
        onPlan={canPlan && openForm}
      />
    ),
  };
  const phoneProps = {
    title: capitalise(format.date(date, 'month')),
    frame: {
      leading: {
        icon: 'calendar-month-outline',
        label: t('planning.jump'),
        onPress: openDateSheet,
      },
      band: (
        <WeekStrip
          date={date}
          isWholeWeek={span === 'week'}
          onChange={selectDate}
          onPickDay={day => selectDate(day, { span: undefined })}
        />
      ),
    },
    views: (
      <SegmentedControl
        label={t('common.view')}
        options={SPANS.map(value => ({
          value,
          label: t(`planning.spans.${value}`),
        }))}
        value={span}
        onChange={value => navigation.setParams({ span: value })}
      />
    ),
  };

  const { attention, ...otherFilters } = filters;
  const period = span === 'day' && date === today ? 'today' : span;
  const emptyState = attention
    ? { icon: 'check-all', tone: 'good', message: t('planning.allClear') }
    : { icon: 'calendar-blank-outline', message: t(`planning.none.${period}`) };
  // In a period that starts today, last night's shifts come first and must stay in view.
  const todayHeadingIndex =
    from < today ? items.findIndex(({ id }) => id === today) : 0;

  return (
    <>
      <ListScreen
        search={{
          value: query,
          onChange: setQuery,
          placeholder: t('planning.search'),
        }}
        create={
          canPlan && {
            title: t('planning.assignment'),
            label: t('planning.new'),
            onPress: openForm,
          }
        }
        secondaryChips={
          <PlanningFilters
            filters={filters}
            attentionCount={visits.filter(needsAttention).length}
          />
        }
        items={items}
        listKey={`${from} ${to}`}
        initialScrollIndex={
          todayHeadingIndex > 0 ? todayHeadingIndex : undefined
        }
        isFiltered={Object.values(otherFilters).some(Boolean)}
        header={
          (history.isLoading || history.error) && <HistoryNote {...history} />
        }
        renderCard={visit => (
          <VisitItem
            {...getVisitProps(visit)}
            formatLastContact={formatLastContact}
          />
        )}
        empty={emptyState}
        {...(isWide ? deskProps : phoneProps)}
      />
      {isDateSheetOpen && (
        <DateSheet
          date={date}
          onChange={selectDate}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </>
  );
};
