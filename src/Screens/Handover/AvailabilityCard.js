import { useNavigation } from '@react-navigation/native';
import {
  createUnavailability,
  deleteUnavailability,
} from '@tidyround/domain/planning/unavailabilities';
import { sortBy } from '@tidyround/domain/text/sorting';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Section } from '../../Controls/Card.js';
import { Row } from '../../Controls/Row.js';
import { SyncMark } from '../../Controls/Sync/SyncMark.js';
import { Text, joinLabels } from '../../Controls/Text.js';
import { useCan } from '../../Hooks/useCommands.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useWhere } from '../../Hooks/useRecords.js';
import { DeleteButton } from '../Closures/DeleteButton.js';
import { formatWeekdays } from '../Planning/formatRhythm.js';
import { formatSlot } from '../Planning/formatSlot.js';

const UnavailabilityRow = ({ record }) => {
  const { t } = useTranslation();
  const days = capitalise(
    formatWeekdays(record.weekdays, { t, format: useFormat() }),
  );
  const times = record.start ? formatSlot(record) : t('availability.allDay');
  return (
    <Row
      title={days}
      subtitle={joinLabels(times, record.note)}
      aside={<SyncMark id={record.id} />}
      action={
        <DeleteButton
          command={deleteUnavailability}
          record={record}
          name={joinLabels(days, times)}
          question={t('availability.deleteQuestion')}
          doneMessage={t('closures.deleted')}
        />
      }
    />
  );
};

/** When `user` is never available. Someone who may not edit it sees it only if there is any. */
export const AvailabilityCard = ({ user }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const userId = user.id;
  const records = useWhere('unavailabilities', { userId });
  const canAdd =
    useCan(createUnavailability, undefined, { userId }) && user.active;
  if (!canAdd && records.length === 0) return null;
  return (
    <Section icon="clock-remove-outline" title={t('availability.title')}>
      {sortBy(records, ({ weekdays }) => Math.min(...weekdays)).map(record => (
        <UnavailabilityRow key={record.id} record={record} />
      ))}
      {records.length === 0 && (
        <Text tone="muted">{t('availability.none')}</Text>
      )}
      {canAdd && (
        <Button
          small
          kind="outline"
          icon="plus"
          title={t('availability.add')}
          onPress={() => navigate('UnavailabilityForm', { userId })}
        />
      )}
    </Section>
  );
};
