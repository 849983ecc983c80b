import { useNavigation } from '@react-navigation/native';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Line } from '../../../Controls/Layout.js';
import { ListScreen } from '../../../Controls/Lists/ListScreen.js';
import { SegmentedControl } from '../../../Controls/SegmentedControl.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { DateSheet } from '../Controls/DateSheet.js';
import { HistoryNote } from '../Controls/HistoryNote.js';
import {
  AttentionFilter,
  CoverButton,
  RecordFilters,
} from '../Controls/PlanningFilters.js';
import { WeekArrows } from '../Controls/WeekArrows.js';
import { MIN_WIDTH_WITH_ARROWS, WeekStrip } from '../Controls/WeekStrip.js';
import { getEmptyState } from '../getEmptyState.js';
import { getVisitProps } from '../getVisitProps.js';
import { VisitItem } from '../Items/VisitItem.js';
import { useLastContacts } from '../useLastContacts.js';
import { usePlanningView } from '../usePlanningView.js';

const SPANS = ['day', 'week'];

const addDayHeadings = (visits, format) =>
  visits.flatMap((visit, index) =>
    visit.date === visits[index - 1]?.date
      ? visit
      : [
          { id: visit.date, heading: format.date(visit.date, 'weekday') },
          visit,
        ],
  );

/** Planning on a phone. Only a lead has a `selection` (see LeadPlanningList). */
export const PlanningList = ({ route, selection }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const hasStripArrows = useWindowDimensions().width >= MIN_WIDTH_WITH_ARROWS;
  const [query, setQuery] = useState('');
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  const { date, span, from, to, filters, visits, history, selectDate } =
    usePlanningView(route, query);
  const hasDayHeadings = span === 'week' || visits[0]?.date < from;
  const items = useMemo(
    () => (hasDayHeadings ? addDayHeadings(visits, format) : visits),
    [hasDayHeadings, visits, format],
  );
  const formatLastContact = useLastContacts(visits);
  const { attention, ...otherFilters } = filters;
  const { siteId, agentId } = filters;
  // In a period that starts today, last night's shifts come first and must stay in view.
  const todayHeadingIndex =
    from < today ? items.findIndex(({ id }) => id === today) : 0;

  const spanControl = (
    <SegmentedControl
      label={t('common.view')}
      options={SPANS.map(value => ({
        value,
        label: t(`planning.spans.${value}`),
      }))}
      value={span}
      onChange={value => navigation.setParams({ span: value })}
      style={!hasStripArrows && styles.spans}
    />
  );

  return (
    <>
      <ListScreen
        title={capitalise(format.date(date, 'month'))}
        frame={{
          leading: {
            icon: 'calendar-month-outline',
            label: t('planning.jump'),
            onPress: () => setIsDateSheetOpen(true),
          },
          band: (
            <WeekStrip
              date={date}
              filters={filters}
              isWholeWeek={span === 'week'}
              onChangeWeek={hasStripArrows && selectDate}
              onPickDay={day => selectDate(day, { span: undefined })}
            />
          ),
        }}
        search={{
          value: query,
          onChange: setQuery,
          placeholder: t('planning.search'),
        }}
        views={
          hasStripArrows ? (
            spanControl
          ) : (
            <Line gap={0}>
              <WeekArrows date={date} onChange={selectDate}>
                {spanControl}
              </WeekArrows>
            </Line>
          )
        }
        chips={
          <>
            <AttentionFilter filters={filters} visits={visits} />
            {selection?.chip}
            <RecordFilters
              filters={filters}
              names={['siteId', 'agentId', 'teamId']}
            />
            {selection && <CoverButton />}
          </>
        }
        create={
          selection &&
          !selection.hasBar && {
            title: t('planning.assignment'),
            label: t('planning.new'),
            onPress: () =>
              navigation.navigate('AssignmentForm', { date, siteId, agentId }),
          }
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
            isSelected={selection?.selectedIds?.includes(visit.id)}
            onToggle={selection?.onToggle}
          />
        )}
        empty={getEmptyState(
          t,
          filters,
          span === 'day' && date === today ? 'today' : span,
        )}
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

const styles = StyleSheet.create({ spans: { flex: 1 } });
