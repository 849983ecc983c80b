import { useNavigation } from '@react-navigation/native';
import { getClockState } from '@tidyround/domain/interventions/clock';
import { getCountedTime } from '@tidyround/domain/interventions/countedTime';
import { interventionOf } from '@tidyround/domain/interventions/startVisit';
import { workTimeOf } from '@tidyround/domain/interventions/workTimes';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useMinute } from '../../../Context/Clock.js';
import { Line } from '../../../Controls/Layout.js';
import { Row } from '../../../Controls/Row.js';
import { Caption, Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecords } from '../../../Hooks/useRecords.js';
import { InterventionStatus } from '../../Interventions/Controls/InterventionStatus.js';
import { WorkActions } from '../../Interventions/Controls/WorkActions.js';
import { useWhen } from '../../Interventions/useWhen.js';
import { usePlanWords } from '../usePlanWords.js';
import { NextVisit } from './NextVisit.js';

const ActiveIntervention = ({ intervention }) => {
  const navigation = useNavigation();
  const labels = usePlanWords();
  const formatSchedule = useWhen();
  const now = useMinute();
  const { id, adHoc } = intervention;
  const workTime = workTimeOf(useRecords(), intervention, useMe().id);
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
        title={labels.site(intervention)}
        subtitle={labels.sector(intervention)}
        aside={
          <Text variant="title">
            {formatMinutes(getCountedTime(workTime, now).workedMin)}
          </Text>
        }
        onPress={() => navigation.navigate('Intervention', { id })}
      />
    </>
  );
};

/**
 * Renders `activeIntervention` or else `nextVisit`. Both share one WorkActions
 * instance, so its double-tap guard survives the switch between them.
 */
export const CurrentWork = ({ activeIntervention, nextVisit }) => {
  const records = useRecords();
  const { timeZone } = useFormat();
  const intervention =
    activeIntervention ?? interventionOf(nextVisit, { records, timeZone });
  return (
    <>
      {activeIntervention ? (
        <ActiveIntervention intervention={activeIntervention} />
      ) : (
        <NextVisit visit={nextVisit} />
      )}
      <WorkActions intervention={intervention} visit={nextVisit} />
    </>
  );
};
