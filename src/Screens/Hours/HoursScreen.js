import { entryFilter } from '@tidyround/domain/hours/hours';
import { isLead } from '@tidyround/domain/people/roles';
import { periodOr, weekOf } from '@tidyround/domain/time/period';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { PeriodBand } from '../../Controls/PeriodBand.js';
import { LoadFailure, Loading } from '../../Controls/States.js';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { useMe, useRecords } from '../../Hooks/useRecords.js';
import { useCorrection } from './Controls/Correction.js';
import { ExportSheet } from './Controls/ExportSheet.js';
import { HoursChips, VIEWS } from './Controls/HoursChips.js';
import { ReviewNote } from './Controls/ReviewNote.js';
import { useEntryList } from './Items/useEntryList.js';
import { useTotalsList } from './Items/useTotalsList.js';
import { Overview } from './Pages/Overview.js';
import { useHours } from './useHours.js';

export const HoursScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const records = useRecords();
  const isWide = useIsWide();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const params = route.params ?? {};
  const { userId, siteId, teamId } = params;
  const period = periodOr(weekOf(useToday()), params);
  const usualView = isLead(useMe()) && !userId ? 'people' : 'visits';
  const view = VIEWS.includes(params.view) ? params.view : usualView;

  const hours = useHours(period);
  const entries = useMemo(
    () =>
      hours.entries?.filter(entryFilter(records, { userId, siteId, teamId })) ??
      [],
    [hours.entries, records, userId, siteId, teamId],
  );
  const correction = useCorrection();
  const entryList = useEntryList(entries, correction.open);
  const totalsList = useTotalsList(entries, view, period);

  const exportAction = {
    icon: 'tray-arrow-down',
    label: t('hours.export'),
    onPress: () => setIsExportOpen(true),
  };
  const showVisits = () => {
    setIsExportOpen(false);
    navigation.setParams({ view: 'visits' });
  };

  return (
    <>
      <ListScreen
        title={t('menu.Hours')}
        frame={{
          action: !isWide && exportAction,
          band: <PeriodBand period={period} onChange={navigation.setParams} />,
        }}
        chips={
          <>
            <HoursChips
              {...{ view, userId, siteId, teamId }}
              onChange={navigation.setParams}
            />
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
          entries.length > 0 && (
            <Overview
              entries={entries}
              partialFrom={hours.partialFrom}
              onReview={view !== 'visits' && showVisits}
            />
          )
        }
        isFiltered={Boolean(userId || siteId || teamId)}
        empty={{
          icon: 'clock-check-outline',
          message: t('hours.none'),
          hint: t('hours.noneHint'),
        }}
        {...(view === 'visits' ? entryList : totalsList)}
      >
        {!hours.entries &&
          (hours.error ? (
            <LoadFailure error={hours.error} onRetry={hours.reload} />
          ) : (
            <Loading />
          ))}
      </ListScreen>
      {correction.sheet}
      {isExportOpen && (
        <ExportSheet
          query={{ ...period, userId, siteId, teamId }}
          onClose={() => setIsExportOpen(false)}
        >
          <ReviewNote entries={entries} onReview={showVisits} />
        </ExportSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  exportButton: { marginStart: 'auto' },
});
