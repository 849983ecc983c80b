import { createAssignment } from '@tidyround/domain/planning/assignments';
import { editAssignment } from '@tidyround/domain/planning/editAssignment';
import { useServices } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Section } from '../../Controls/Card.js';
import { DateField } from '../../Controls/Forms/DateTimeField.js';
import { FormScreen } from '../../Controls/Forms/FormScreen.js';
import { Note } from '../../Controls/Note.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import { PlaceAndCrewFields } from './Form/PlaceAndCrewFields.js';
import { PlanWarnings } from './Form/PlanWarnings.js';
import { RepeatFields } from './Form/RepeatFields.js';
import { SlotFields } from './Form/SlotFields.js';
import { useFormSubject } from './Form/useFormSubject.js';

const toFields = values => {
  const { weekdays, everyWeeks, repeatUntil, ...oneDay } = values;
  if (values.monthlyRepeat) return { ...oneDay, repeatUntil };
  return values.weeklyRepeat ? values : oneDay;
};

const AssignmentForm = ({ record: named, route }) => {
  const { t } = useTranslation();
  const { newId } = useServices();
  const format = useFormat();
  const { scope, on, visit, ...subject } = useFormSubject(named, route);
  const form = useRecordForm({
    create: createAssignment,
    edit: editAssignment,
    toFields,
    savedMessage: t('planning.saved'),
    ...subject,
  });
  const edited = scope === 'following' ? { series: subject.record } : { visit };

  return (
    <FormScreen
      form={form}
      title={t(named ? 'planning.edit' : 'planning.new')}
      saveTitle={t('planning.save')}
      onSave={() => form.submit(scope && { scope, on, newId: newId() })}
    >
      {scope && (
        <Note>
          {t(`planning.scopeNotes.${scope}`, {
            day: format.date(on, 'weekday'),
          })}
        </Note>
      )}
      <PlaceAndCrewFields edited={edited} />
      <Section icon="clock-outline" title={t('planning.when')}>
        {!edited.series && (
          <DateField name="date" label={t('fieldNames.date')} />
        )}
        <SlotFields />
      </Section>
      {scope !== 'day' && <RepeatFields edited={edited} />}
      <PlanWarnings edited={edited} />
    </FormScreen>
  );
};

export const AssignmentFormScreen = withRecord(
  'assignments',
  'planning.edit',
  AssignmentForm,
);
