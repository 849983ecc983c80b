import { useNavigation } from '@react-navigation/native';
import {
  getClockState,
  getWorkedMs,
} from '@tidyround/domain/interventions/clock';
import { roundToMinutes } from '@tidyround/domain/interventions/intervals';
import { getUserWorkTime } from '@tidyround/domain/interventions/workTimes';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { useMinute } from '../../../Context/Clock.js';
import { Line } from '../../../Controls/Layout.js';
import { Row } from '../../../Controls/Row.js';
import { Caption, Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';
import { InterventionStatus } from '../../Interventions/Controls/InterventionStatus.js';
import { WorkActions } from '../../Interventions/Controls/WorkActions.js';
import { useWhen } from '../../Interventions/useWhen.js';
import { selectIntervention, selectPlace } from '../selectors.js';
import { NextVisit } from './NextVisit.js';

const ActiveIntervention = ({ intervention }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const place = useRecordSelector(selectPlace, intervention);
  const formatSchedule = useWhen();
  const now = useMinute();
  const { id, adHoc } = intervention;
  const workTime = useRecordSelector(getUserWorkTime, intervention, useMe().id);
  const workedMin = roundToMinutes(getWorkedMs(workTime, now));
  // In a crew, the user's clock can differ from the intervention's status.
  const status =
    getClockState(workTime) === 'paused' ? 'paused' : 'in_progress';

  return (
    <>
      <Line spread wrap gap={4}>
        <Caption>{formatSchedule(intervention)}</Caption>
        <InterventionStatus status={status} />
      </Line>
      <Row
        icon={adHoc ? 'lightning-bolt-outline' : 'office-building-outline'}
        title={place.siteName}
        subtitle={place.sectorName}
        aside={<Text variant="title">{formatMinutes(workedMin, t)}</Text>}
        onPress={() => navigation.navigate('Intervention', { id })}
      />
    </>
  );
};

const selectCurrentIntervention = (
  records,
  { activeIntervention, nextVisit },
  timeZone,
) => activeIntervention ?? selectIntervention(records, nextVisit, timeZone);

/** Renders `activeIntervention` or else `nextVisit`. */
export const CurrentWork = ({ activeIntervention, nextVisit }) => {
  const { timeZone } = useFormat();
  const intervention = useRecordSelector(
    selectCurrentIntervention,
    { activeIntervention, nextVisit },
    timeZone,
  );
  return (
    <>
      {activeIntervention ? (
        <ActiveIntervention intervention={activeIntervention} />
      ) : (
        <NextVisit visit={nextVisit} />
      )}
      <WorkActions intervention={intervention} />
    </>
  );
};
