import {
  UNAVAILABILITY_NOTE_LENGTH,
  createUnavailability,
} from '@tidyround/domain/planning/unavailabilities';
import { useTranslation } from '../../Context/Language.js';
import { Avatar } from '../../Controls/Avatar.js';
import { Card, Section } from '../../Controls/Card.js';
import { useField } from '../../Controls/Forms/Field.js';
import { FormScreen } from '../../Controls/Forms/FormScreen.js';
import { SwitchField } from '../../Controls/Forms/SwitchField.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { Row } from '../../Controls/Row.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import { SlotFields } from '../Planning/Form/SlotFields.js';
import { WeekdaysField } from '../Planning/Form/WeekdaysField.js';
import { withPlannedUser } from './withPlannedUser.js';

const WHOLE_DAY = { start: null, end: null, endsNextDay: false };

// With both times null the command would mean the whole day, so blank ones are sent as missing text.
const toFields = ({ isAllDay, ...values }) =>
  isAllDay
    ? { ...values, ...WHOLE_DAY }
    : { ...values, start: values.start ?? '', end: values.end ?? '' };

const TimeFields = () => !useField('isAllDay').value && <SlotFields />;

const UnavailabilityForm = ({ user }) => {
  const { t } = useTranslation();
  const form = useRecordForm({
    create: createUnavailability,
    blank: {
      userId: user.id,
      weekdays: [],
      isAllDay: true,
      ...WHOLE_DAY,
      note: '',
    },
    toFields,
    draftName: user.id,
    savedMessage: t('admin.saved'),
  });
  return (
    <FormScreen
      form={form}
      title={t('availability.title')}
      saveTitle={t('common.save')}
    >
      <Card>
        <Row
          leading={<Avatar name={user.displayName} size={38} />}
          title={user.displayName}
          subtitle={t('availability.privacy')}
        />
      </Card>
      <Section icon="clock-outline" title={t('planning.when')}>
        <WeekdaysField />
        <SwitchField name="isAllDay" title={t('availability.allDay')} />
        <TimeFields />
      </Section>
      <TextField
        name="note"
        icon="text"
        label={t('fieldNames.note')}
        placeholder={t('availability.noteExample')}
        limit={UNAVAILABILITY_NOTE_LENGTH}
      />
    </FormScreen>
  );
};

export const UnavailabilityFormScreen = withPlannedUser(
  'availability.title',
  UnavailabilityForm,
);
