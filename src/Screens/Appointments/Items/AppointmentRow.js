import { useToday } from '../../../Context/Clock.js';
import { Row } from '../../../Controls/Row.js';
import { SyncMark, useSyncState } from '../../../Controls/Sync/SyncMark.js';
import { joinLabels } from '../../../Controls/Text.js';
import { ConfirmButton, useCanConfirm } from '../Controls/ConfirmButton.js';
import { DueChip, StateChip, toneOfDueDate } from '../Controls/StateChips.js';
import { TYPE_ICONS, useDescribe } from '../useDescribe.js';

const PREVIEW_LENGTH = 80;

const previewOf = text => {
  const letters = [...(text ?? '').replace(/\s+/g, ' ')];
  const ending = letters.length > PREVIEW_LENGTH ? '…' : '';
  return letters.slice(0, PREVIEW_LENGTH).join('') + ending;
};

/** An agent who has yet to answer gets "Confirm" in place of the state. */
export const AppointmentRow = ({ appointment, showsDay, onPress }) => {
  const describe = useDescribe();
  const isSynced = useSyncState(appointment.id) === 'synced';
  const awaitsMe = useCanConfirm(appointment) && !appointment.timeRequest;
  const when = (showsDay ? describe.start : describe.slot)(appointment);
  const row = {
    icon: TYPE_ICONS[appointment.type],
    title: describe.title(appointment),
    subtitle: joinLabels(when, previewOf(appointment.place)),
    onPress,
  };

  if (awaitsMe) {
    const confirm = (
      <ConfirmButton small kind="outline" appointment={appointment} />
    );
    return <Row {...row} action={confirm} />;
  }
  const chip = isSynced ? (
    <StateChip appointment={appointment} />
  ) : (
    <SyncMark id={appointment.id} />
  );
  return <Row {...row} status={chip} />;
};

export const FollowUpRow = ({ appointment, onPress }) => {
  const describe = useDescribe();
  const today = useToday();
  const { followUp, followUpDue } = appointment;
  return (
    <Row
      icon="flag-outline"
      tone={toneOfDueDate(followUpDue, today)}
      title={describe.title(appointment)}
      subtitle={previewOf(followUp)}
      status={<DueChip date={followUpDue} />}
      onPress={onPress}
    />
  );
};
