import { useNavigation } from '@react-navigation/native';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { memo } from 'react';
import { useToday } from '../../../Context/Clock.js';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { IconCircle } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { SyncMark } from '../../../Controls/Sync/SyncMark.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { useRuleContext } from '../../../Hooks/useRuleContext.js';
import { InterventionStatus } from '../Controls/InterventionStatus.js';
import { getDisplayStatus, selectInterventionRow } from '../selectors.js';
import { useWhen } from '../useWhen.js';

/** Returns the `row` that the parts below take, or undefined once the record is gone. */
export const useInterventionRow = id =>
  useRecordSelector(selectInterventionRow, id, useRuleContext());

export const WorkedTime = ({ row: { workedMin }, variant }) => {
  const { t } = useTranslation();
  return (
    workedMin !== null && (
      <Text variant={variant}>{formatMinutes(workedMin, t)}</Text>
    )
  );
};

export const Marks = ({ row: { intervention, needsReview } }) => {
  const { t } = useTranslation();
  const status = getDisplayStatus(intervention);
  const isOverdue = intervention.date < useToday() && status === 'planned';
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
      {needsReview && (
        <StatusChip
          icon="flag-outline"
          tone="warning"
          label={t('hours.toReview')}
        />
      )}
      <SyncMark id={intervention.id} />
    </>
  );
};

export const Place = ({ row: { intervention, siteName, sectorName } }) => {
  const { adHoc, siteId, sectorId, description } = intervention;
  const isWholeSite = sectorId === siteId;
  return (
    <Line fill gap={10}>
      <IconCircle icon={adHoc ? 'lightning-bolt-outline' : 'broom'} />
      <Column fill>
        <Text variant="title" numberOfLines={2}>
          {siteName}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {joinLabels(!(description && isWholeSite) && sectorName, description)}
        </Text>
      </Column>
    </Line>
  );
};

export const InterventionItem = memo(function InterventionItem({ id }) {
  const navigation = useNavigation();
  const formatSchedule = useWhen();
  const myId = useUserSession().account.user.id;
  const row = useInterventionRow(id);
  if (!row) return null;

  const isMineAlone = row.intervention.agentIds.join() === myId;
  return (
    <Card onPress={() => navigation.navigate('Intervention', { id })}>
      <Line>
        <Place row={row} />
        <WorkedTime row={row} variant="title" />
      </Line>
      <Line spread wrap gap={6}>
        <Column style={{ flexShrink: 1 }}>
          <Text variant="secondary" tone="text">
            {formatSchedule(row.intervention)}
          </Text>
          {!isMineAlone && (
            <Text variant="secondary" numberOfLines={1}>
              {row.crewNames}
            </Text>
          )}
        </Column>
        <Line wrap gap={6} style={{ flexShrink: 1 }}>
          <Marks row={row} />
        </Line>
      </Line>
    </Card>
  );
});
