import { isLead } from '@tidyround/domain/people/roles';
import { periodOr, weekOf } from '@tidyround/domain/time/period';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Column } from '../../Controls/Layout.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { PeriodBand } from '../../Controls/PeriodBand.js';
import { SegmentedControl } from '../../Controls/SegmentedControl.js';
import { LoadState } from '../../Controls/States.js';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { useMe } from '../../Hooks/useRecords.js';
import { MonthClose } from '../Payroll/MonthClose.js';
import { OwnMonth } from '../Payroll/OwnMonth.js';
import { useCorrection } from './Controls/Correction.js';
import { ExportSheet } from './Controls/ExportSheet.js';
import { GapNote } from './Controls/GapNote.js';
import { HoursFilters } from './Controls/HoursFilters.js';
import { ReviewNote } from './Controls/ReviewNote.js';
import { useEntryList } from './Items/useEntryList.js';
import { useTotalsList } from './Items/useTotalsList.js';
import { Overview } from './Pages/Overview.js';
import { useHours, useReviewEntries } from './useHours.js';

const AGENT_VIEWS = ['visits', 'sites', 'weeks', 'month'];
const LEAD_VIEWS = ['people', ...AGENT_VIEWS];
const NO_ENTRIES = [];

const PeriodHours = ({ navigation, params, view, viewControl }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { userId, siteId, teamId } = params;
  const period = periodOr(weekOf(useToday()), params);
  const query = { ...period, userId, siteId, teamId };

  const hours = useHours(query);
  const entries = hours.entries ?? NO_ENTRIES;
  const reviewEntries = useReviewEntries();
  const correction = useCorrection();
  const entryList = useEntryList(
    view === 'visits' ? entries : NO_ENTRIES,
    correction,
  );
  const totalsList = useTotalsList(entries, view, period);

  const exportAction = {
    icon: 'tray-arrow-down',
    label: t('hours.export'),
    onPress: () => setIsExportOpen(true),
  };
  const openReview = () => {
    setIsExportOpen(false);
    navigation.navigate('HoursReview');
  };

  return (
    <>
      <ListScreen
        title={t('menu.Hours')}
        frame={{
          action: !isWide && exportAction,
          band: <PeriodBand period={period} onChange={navigation.setParams} />,
        }}
        views={viewControl}
        chips={
          <>
            <HoursFilters query={query} onChange={navigation.setParams} />
            {isWide && (
              <Button
                small
                title={exportAction.label}
                style={styles.exportButton}
                {...exportAction}
              />
            )}
          </>
        }
        header={
          <Column gap={10}>
            {hours.gap && <GapNote gap={hours.gap} />}
            <ReviewNote entries={reviewEntries} onReview={openReview} />
            {entries.length > 0 && <Overview entries={entries} />}
          </Column>
        }
        listKey={view}
        isFiltered={Boolean(userId || siteId || teamId)}
        empty={{
          icon: 'clock-check-outline',
          message: t('hours.none'),
          hint: t('hours.noneHint'),
        }}
        {...(view === 'visits' ? entryList : totalsList)}
      >
        {!hours.entries && (
          <LoadState error={hours.error} onRetry={hours.reload} />
        )}
      </ListScreen>
      {correction.sheet}
      {isExportOpen && (
        <ExportSheet query={query} onClose={() => setIsExportOpen(false)}>
          <ReviewNote
            entries={entries.filter(({ needsReview }) => needsReview)}
            onReview={reviewEntries.length > 0 && openReview}
          />
        </ExportSheet>
      )}
    </>
  );
};

export const HoursScreen = ({ navigation, route: { params = {} } }) => {
  const { t } = useTranslation();
  const me = useMe();
  const views = isLead(me) ? LEAD_VIEWS : AGENT_VIEWS;
  const defaultView = params.userId ? 'visits' : views[0];
  const view = views.includes(params.view) ? params.view : defaultView;
  const monthLabel = t(isLead(me) ? 'payroll.monthClose' : 'fieldNames.month');
  const viewControl = (
    <SegmentedControl
      label={t('hours.viewsLabel')}
      options={views.map(value => ({
        value,
        label: value === 'month' ? monthLabel : t(`hours.views.${value}`),
      }))}
      value={view}
      onChange={value => navigation.setParams({ view: value })}
    />
  );

  const props = { navigation, params, viewControl };
  if (view !== 'month') return <PeriodHours view={view} {...props} />;
  return isLead(me) ? <MonthClose {...props} /> : <OwnMonth {...props} />;
};

const styles = StyleSheet.create({
  exportButton: { marginStart: 'auto' },
});
