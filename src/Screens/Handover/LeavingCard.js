import { useNavigation } from '@react-navigation/native';
import { hasLeftBy } from '@tidyround/domain/people/leaving';
import { editUser } from '@tidyround/domain/people/users';
import { addDays } from '@tidyround/domain/time/dates';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useState } from 'react';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Card } from '../../Controls/Card.js';
import { DateField } from '../../Controls/Forms/DateTimeField.js';
import { FormWarning } from '../../Controls/Forms/FormWarnings.js';
import { Note } from '../../Controls/Note.js';
import { Row } from '../../Controls/Row.js';
import { FormSheet } from '../../Controls/Sheets/FormSheet.js';
import { useCan } from '../../Hooks/useCommands.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { useRuleContext } from '../../Hooks/useRuleContext.js';
import { selectWork } from './selectors.js';

const LeavingSheet = ({ user, onClose }) => {
  const { t } = useTranslation();
  const today = useToday();
  const form = useRecordForm({
    edit: editUser,
    record: user,
    blank: { lastDay: null },
    draftName: null,
    savedMessage: t('admin.saved'),
    onSaved: onClose,
  });
  const isPast = hasLeftBy({ lastDay: form.watch('lastDay') }, today);
  return (
    <FormSheet
      form={form}
      title={t('handovers.leavingDate')}
      confirmTitle={t('common.save')}
      onClose={onClose}
    >
      <DateField
        isClearable
        name="lastDay"
        label={t('fieldNames.lastDay')}
        hint={t('handovers.leavingHint')}
      />
      {isPast && user.active && (
        <FormWarning text={t('handovers.leavingPast')} />
      )}
    </FormSheet>
  );
};

const selectLaterWorkCount = (records, { id, lastDay }, context) => {
  if (!lastDay) return 0;
  const from = lastDay < context.today ? context.today : addDays(lastDay, 1);
  return selectWork(records, id, from, context).length;
};

/** The leaving date of `user`, and the work that is still theirs after it. */
export const LeavingCard = ({ user }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  const canEdit = useCan(editUser, user, { lastDay: null });
  const count = useRecordSelector(selectLaterWorkCount, user, useRuleContext());
  if (!canEdit && !user.lastDay) return null;
  return (
    <Card>
      <Row
        icon="exit-run"
        title={t('handovers.leavingDate')}
        subtitle={
          user.lastDay
            ? capitalise(format.date(user.lastDay, 'weekday'))
            : t('handovers.noLeavingDate')
        }
        onPress={canEdit ? () => setIsEditing(true) : undefined}
      />
      {count > 0 && (
        <Note
          tone="warning"
          action={
            <Button
              small
              kind="plain"
              title={t('cover.showLater')}
              onPress={() => navigate('Handover', { userId: user.id })}
            />
          }
        >
          {t('handovers.laterCount', { count })}
        </Note>
      )}
      {isEditing && (
        <LeavingSheet user={user} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
};
