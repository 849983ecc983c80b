import { createAssignment } from '@tidyround/domain/planning/assignments';
import { editAssignment } from '@tidyround/domain/planning/editAssignment';
import { useServices } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { CrewField } from '../../Controls/Forms/CrewField.js';
import { FormScreen } from '../../Controls/Forms/FormScreen.js';
import { PlaceFields } from '../../Controls/Forms/PlaceFields.js';
import { Note } from '../../Controls/Note.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import { ClashWarning } from './Form/ClashWarning.js';
import { RepeatFields } from './Form/RepeatFields.js';
import { SlotFields } from './Form/SlotFields.js';
import { useFormSubject } from './Form/useFormSubject.js';

const toFields = values => {
  const { weekdays, everyWeeks, repeatUntil, ...oneDay } = values;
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
      <PlaceFields />
      <CrewField isRequired />
      <SlotFields hasDate={scope !== 'following'}>
        <ClashWarning
          visit={visit}
          series={scope === 'following' && subject.record}
        />
      </SlotFields>
      {scope !== 'day' && <RepeatFields hasSwitch={!scope} />}
    </FormScreen>
  );
};

export const AssignmentFormScreen = withRecord(
  'assignments',
  'planning.edit',
  AssignmentForm,
);
