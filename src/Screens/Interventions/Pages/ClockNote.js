import { isClosed } from '@tidyround/domain/interventions/interventions';
import { useTranslation } from '../../../Context/Language.js';
import { Note } from '../../../Controls/Note.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import {
  useMe,
  useRecord,
  useRecordSelector,
} from '../../../Hooks/useRecords.js';
import { selectClockControl, selectColleagueNames } from '../selectors.js';

/** Explains the offered `steps` when someone else's tap is the reason for them. */
export const ClockNote = ({ intervention, steps }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const { leadInterruption } = useRecordSelector(
    selectClockControl,
    intervention,
    me,
  );
  const lead = useRecord('users', leadInterruption?.by);
  const names = useRecordSelector(selectColleagueNames, intervention, me.id, [
    'running',
    'paused',
  ]);

  if (leadInterruption) {
    return (
      <Note tone="warning" icon="account-clock-outline">
        {t(`interventions.leadInterruptions.${leadInterruption.type}`, {
          name: lead?.displayName,
          when: format.dayAndTime(leadInterruption.at),
        })}
      </Note>
    );
  }
  if (steps.includes('finish'))
    return <Note>{t('interventions.finishHint')}</Note>;
  if (steps.includes('stopClocks'))
    return <Note>{t('interventions.othersGoOn', { names })}</Note>;
  if (steps.includes('start') && isClosed(intervention))
    return <Note>{t('interventions.lateStartHint')}</Note>;
  return null;
};
