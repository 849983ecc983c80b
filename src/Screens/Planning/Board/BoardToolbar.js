import { useNavigation } from '@react-navigation/native';
import { isLead, isManager } from '@tidyround/domain/people/roles';
import { weekOf } from '@tidyround/domain/time/period';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button, IconButton } from '../../../Controls/Button.js';
import { Chip } from '../../../Controls/Chips.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { SearchPill } from '../../../Controls/Lists/SearchPill.js';
import { SegmentedControl } from '../../../Controls/SegmentedControl.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe } from '../../../Hooks/useRecords.js';
import { TARGET } from '../../../Themes/metrics.js';
import { DateSheet } from '../Controls/DateSheet.js';
import {
  AttentionFilter,
  CoverButton,
  RecordFilters,
} from '../Controls/PlanningFilters.js';
import { WeekArrows } from '../Controls/WeekArrows.js';
import { formatWeek } from '../formatWeek.js';

const GROUPINGS = ['agent', 'site'];

const WeekSelector = ({ date, onChange }) => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const weekName = formatWeek(weekOf(date), useFormat());
  return (
    <Line gap={0} style={styles.week}>
      <WeekArrows date={date} onChange={onChange} tone="text">
        <Touchable
          label={joinLabels(weekName, t('planning.jump'))}
          onPress={() => setIsSheetOpen(true)}
          style={styles.weekName}
        >
          <Text variant="heading" center>
            {weekName}
          </Text>
        </Touchable>
      </WeekArrows>
      {isSheetOpen && (
        <DateSheet
          date={date}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Line>
  );
};

/** One row of controls. The rarer filters take a second row only while they are open or in use. */
export const BoardToolbar = ({ view, onSearch, onPlan }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const me = useMe();
  const { date, by, filters, visits, selectDate } = view;
  const [isExpanded, setIsExpanded] = useState(false);
  const showsAllFilters = Boolean(
    isExpanded || filters.query || filters.siteId || filters.agentId,
  );

  const toggleFilters = () => {
    setIsExpanded(!showsAllFilters);
    onSearch('');
    navigation.setParams({ siteId: undefined, agentId: undefined });
  };

  return (
    <Column gap={8}>
      <Line style={styles.top}>
        <Line fill wrap>
          <WeekSelector date={date} onChange={selectDate} />
          <Chip title={t('planning.today')} onPress={() => selectDate(today)} />
          <SegmentedControl
            label={t('common.view')}
            options={GROUPINGS.map(value => ({
              value,
              label: t(`planning.by.${value}`),
            }))}
            value={by}
            onChange={value => navigation.setParams({ by: value })}
            style={styles.groupings}
          />
          <AttentionFilter filters={filters} visits={visits} />
          <RecordFilters filters={filters} names={['teamId']} />
          <IconButton
            icon={showsAllFilters ? 'filter-variant-remove' : 'filter-variant'}
            label={t('board.moreFilters')}
            aria-expanded={showsAllFilters}
            onPress={toggleFilters}
          />
        </Line>
        {isLead(me) && !isManager(me) && <CoverButton />}
        {isManager(me) && (
          <Button
            small
            kind="outline"
            icon="lock-outline"
            title={t('board.closure')}
            onPress={() =>
              navigation.navigate('ClosureForm', { siteId: filters.siteId })
            }
          />
        )}
        {isLead(me) && (
          <Button
            small
            icon="plus"
            title={t('planning.assignment')}
            label={t('planning.new')}
            onPress={onPlan}
          />
        )}
      </Line>
      {showsAllFilters && (
        <Line wrap>
          <SearchPill
            value={filters.query}
            onChange={onSearch}
            placeholder={t('planning.search')}
            style={styles.search}
          />
          <RecordFilters filters={filters} names={['siteId', 'agentId']} />
          {isManager(me) && <CoverButton />}
        </Line>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  week: { marginStart: -12, flexShrink: 1 },
  // Wide enough that the arrows stay put from one week to the next.
  weekName: {
    minWidth: 204,
    minHeight: TARGET,
    flexShrink: 1,
    justifyContent: 'center',
  },
  groupings: { minWidth: 156 },
  search: { width: 280 },
});
