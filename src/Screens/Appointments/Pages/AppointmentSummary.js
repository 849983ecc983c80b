import {
  capitalise,
  formatMinutes,
} from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Icon, IconCircle } from '../../../Controls/Icon.js';
import { Column, Divider, Line } from '../../../Controls/Layout.js';
import { PersonRow } from '../../../Controls/PersonRow.js';
import { SyncMark } from '../../../Controls/Sync/SyncMark.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecord } from '../../../Hooks/useRecords.js';
import { StateChip } from '../Controls/StateChips.js';
import { TYPE_ICONS, useDescribe } from '../useDescribe.js';

const Fact = ({ icon, children }) => (
  <Line gap={10} style={{ alignItems: 'flex-start' }}>
    <Icon name={icon} size={20} tone="muted" />
    <Text selectable>{children}</Text>
  </Line>
);

export const AppointmentSummary = ({ appointment }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const describe = useDescribe();
  const { id, type, at, durationMin, place } = appointment;
  const me = useMe();
  const organiser = useRecord('users', appointment.organiserId);

  return (
    <Card>
      <Line gap={12}>
        <IconCircle icon={TYPE_ICONS[type]} size={52} />
        <Column fill gap={4}>
          <Text variant="heading">{describe.title(appointment)}</Text>
          <Line wrap gap={6}>
            <StateChip appointment={appointment} />
            <SyncMark id={id} />
          </Line>
        </Column>
      </Line>
      <Divider />
      <Fact icon="calendar-outline">
        {capitalise(describe.day(format.dateOf(at)))}
      </Fact>
      <Fact icon="clock-outline">
        {joinLabels(describe.slot(appointment), formatMinutes(durationMin, t))}
      </Fact>
      {place && <Fact icon="map-marker-outline">{place}</Fact>}
      <Fact icon="account-tie-outline">
        {t('appointments.with', { person: organiser?.displayName })}
      </Fact>
      {appointment.agentId !== me.id && (
        <>
          <Divider />
          <PersonRow userId={appointment.agentId} />
        </>
      )}
    </Card>
  );
};
