import { useNavigation } from '@react-navigation/native';
import { needsReview } from '@tidyround/domain/hours/hours';
import { getCountedTime } from '@tidyround/domain/interventions/countedTime';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { useMinute, useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { IconCircle } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { SyncMark } from '../../../Controls/Sync/SyncMark.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useMe, useRecord, useWhere } from '../../../Hooks/useRecords.js';
import { selectRecords } from '../../../Redux/selectors.js';
import { InterventionStatus } from '../Controls/InterventionStatus.js';
import { useWhen } from '../useWhen.js';

const useCountedTimes = ({ id }) => {
  const now = useMinute();
  return useWhere('work-times', { interventionId: id }).map(time =>
    getCountedTime(time, now),
  );
};

export const CrewNames = ({ intervention: { agentIds }, ...text }) => {
  const names = useSelector(state =>
    agentIds
      .map(id => selectRecords(state).get('users', id)?.displayName)
      .join(', '),
  );
  return <Text {...text}>{names}</Text>;
};

export const WorkedTime = ({ intervention, variant }) => {
  const times = useCountedTimes(intervention);
  const totalMinutes = times.reduce((sum, { workedMin }) => sum + workedMin, 0);
  // A clock that was left running counts as zero, so the total would mislead.
  const isTotalUnknown = times.some(
    ({ flags, correction }) => flags.includes('left_running') && !correction,
  );
  if (times.length === 0 || isTotalUnknown) return null;
  return <Text variant={variant}>{formatMinutes(totalMinutes)}</Text>;
};

export const Marks = memo(function Marks({ intervention }) {
  const { t } = useTranslation();
  const { id, status, date } = intervention;
  const isOverdue = date < useToday() && status === 'planned';
  return (
    <>
      <InterventionStatus status={status} />
      {isOverdue && (
        <StatusChip
          icon="clock-alert-outline"
          tone="bad"
          label={t('interventions.overdue')}
        />
      )}
      {useCountedTimes(intervention).some(needsReview) && (
        <StatusChip
          icon="flag-outline"
          tone="warning"
          label={t('hours.toReview')}
        />
      )}
      <SyncMark id={id} />
    </>
  );
});

export const Place = memo(function Place({ intervention }) {
  const { adHoc, siteId, sectorId, description } = intervention;
  const site = useRecord('sites', siteId);
  const sector = useRecord('sectors', sectorId);
  const isWholeSite = sectorId === siteId;
  return (
    <Line fill gap={10}>
      <IconCircle icon={adHoc ? 'lightning-bolt-outline' : 'broom'} />
      <Column fill>
        <Text variant="title" numberOfLines={2}>
          {site?.name}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {joinLabels(
            !(description && isWholeSite) && sector?.name,
            description,
          )}
        </Text>
      </Column>
    </Line>
  );
});

export const InterventionItem = memo(function InterventionItem({
  intervention,
}) {
  const navigation = useNavigation();
  const formatSchedule = useWhen();
  const isMineAlone = intervention.agentIds.join() === useMe().id;
  return (
    <Card
      onPress={() =>
        navigation.navigate('Intervention', { id: intervention.id })
      }
    >
      <Line>
        <Place intervention={intervention} />
        <WorkedTime intervention={intervention} variant="title" />
      </Line>
      <Line spread wrap gap={6}>
        <Column style={{ flexShrink: 1 }}>
          <Text variant="secondary" tone="text">
            {formatSchedule(intervention)}
          </Text>
          {!isMineAlone && (
            <CrewNames
              intervention={intervention}
              variant="secondary"
              numberOfLines={1}
            />
          )}
        </Column>
        <Line wrap gap={6} style={{ flexShrink: 1 }}>
          <Marks intervention={intervention} />
        </Line>
      </Line>
    </Card>
  );
});
