import { markAbsent } from '@tidyround/domain/requests/filing';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Button } from '../../../Controls/Button.js';
import { Card } from '../../../Controls/Card.js';
import { Form, FormFailure } from '../../../Controls/Forms/Field.js';
import {
  FormWarningsProvider,
  PinnedWarnings,
} from '../../../Controls/Forms/FormWarnings.js';
import { Row } from '../../../Controls/Row.js';
import { useRecordForm } from '../../../Hooks/useRecordForm.js';
import { AbsenceDays } from '../Controls/AbsenceDays.js';
import { AbsenceKindField } from '../Controls/AbsenceKindField.js';
import { OverlapWarnings } from '../Controls/OverlapWarnings.js';

/** `onSaved` is given the absence's days, as `{ from, to }`. */
export const MarkAbsentCard = ({ agentId, name, day, onSaved }) => {
  const { t } = useTranslation();
  const form = useRecordForm({
    create: markAbsent,
    blank: { firstDay: day, lastDay: day, absenceKind: 'other' },
    toFields: values => ({
      ...values,
      type: 'absence',
      outcome: 'accepted',
      subject: t('requests.timeOff'),
      onBehalfOf: agentId,
    }),
    draftName: null,
    savedMessage: t('notices.request.markedAbsent.title'),
    onSaved: () =>
      onSaved({
        from: form.getValues('firstDay'),
        to: form.getValues('lastDay'),
      }),
  });

  return (
    <Card>
      <Row
        leading={<Avatar name={name} size={38} />}
        title={name}
        subtitle={t('cover.markHint')}
      />
      <Form form={form}>
        <AbsenceDays />
        <AbsenceKindField />
        <FormWarningsProvider>
          <OverlapWarnings authorId={agentId} />
          <PinnedWarnings />
        </FormWarningsProvider>
        <FormFailure />
      </Form>
      <Button
        icon="calendar-remove-outline"
        title={t('cover.mark')}
        onPress={form.submit}
      />
    </Card>
  );
};
