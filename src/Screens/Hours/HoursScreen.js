import { entryFilter } from '@tidyround/domain/hours/hours';
import { isLead } from '@tidyround/domain/people/roles';
import { periodOr, weekOf } from '@tidyround/domain/time/period';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../Context/Clock.js';
import { useWorkspace } from '../../Context/Engine.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { PeriodBand } from '../../Controls/PeriodBand.js';
import { LoadFailure, Loading } from '../../Controls/States.js';
import { useMe, useRecords } from '../../Hooks/useRecords.js';
import { useCorrection } from './Controls/Correction.js';
import { useExportMenu } from './Controls/ExportMenu.js';
import { HoursChips, VIEWS } from './Controls/HoursChips.js';
import { useEntryList } from './Items/useEntryList.js';
import { useTotalsList } from './Items/useTotalsList.js';
import { Overview } from './Pages/Overview.js';
import { useHours } from './useHours.js';

export const HoursScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { syncNow } = useWorkspace();
  const records = useRecords();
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
  const correction = useCorrection(() => syncNow().then(hours.reload));
  const exportMenu = useExportMenu({ ...period, userId, siteId, teamId });
  const entryList = useEntryList(entries, correction.open);
  const totalsList = useTotalsList(entries, view, period);

  return (
    <>
      <ListScreen
        title={t('menu.Hours')}
        frame={{
          action: exportMenu.action,
          band: <PeriodBand period={period} onChange={navigation.setParams} />,
        }}
        chips={
          <HoursChips
            {...{ view, userId, siteId, teamId }}
            onChange={navigation.setParams}
          />
        }
        header={
          entries.length > 0 && (
            <Overview
              entries={entries}
              partialFrom={hours.partialFrom}
              onReview={
                view !== 'visits' &&
                (() => navigation.setParams({ view: 'visits' }))
              }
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
      {exportMenu.sheet}
    </>
  );
};
