import { commentOnRequest } from '@tidyround/domain/requests/processing';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Section } from '../../../Controls/Card.js';
import { Form, FormFailure } from '../../../Controls/Forms/Field.js';
import { TextField } from '../../../Controls/Forms/TextField.js';
import { Timeline } from '../../../Controls/Timeline.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordForm } from '../../../Hooks/useRecordForm.js';
import { useLookup } from '../../../Hooks/useRecords.js';
import { STATE_LOOKS } from '../looks.js';

const useEntries = ({ history, authorId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const getUser = useLookup('users');
  const nameOf = id => getUser(id)?.displayName ?? t('requests.nobodyYet');

  return history.map((entry, at) => {
    const hasMoved = entry.status !== history[at - 1]?.status;
    const state = entry.outcome ?? (hasMoved && entry.status);
    const person = nameOf(entry.by);
    const lines = [
      at === 0 &&
        entry.by !== authorId &&
        t('requests.filedFor', { name: nameOf(authorId) }),
      'assigneeId' in entry &&
        t('requests.assignedTo', { name: nameOf(entry.assigneeId) }),
      entry.absenceKind &&
        t('requests.newKind', {
          kind: t(`requests.absenceKinds.${entry.absenceKind}`),
        }),
      entry.firstDay &&
        t('requests.newFirstDay', { day: format.date(entry.firstDay, 'day') }),
      entry.lastDay &&
        t('requests.newLastDay', { day: format.date(entry.lastDay, 'day') }),
      entry.complainant && t('complaints.from', { name: entry.complainant }),
      entry.dueOn &&
        t('interventions.due', { day: format.date(entry.dueOn, 'day') }),
      entry.previousText &&
        t('complaints.previousText', { text: entry.previousText.subject }),
      entry.previousText?.description,
      entry.comment,
    ];
    return {
      id: at,
      time: format.dayAndTime(entry.at),
      text: lines.filter(Boolean).join('\n'),
      ...(state
        ? {
            ...STATE_LOOKS[state],
            title: t(`requests.states.${state}`),
            detail: person,
          }
        : {
            icon: entry.comment ? 'comment-text-outline' : 'pencil-outline',
            title: person,
          }),
    };
  });
};

const CommentForm = ({ request }) => {
  const { t } = useTranslation();
  const form = useRecordForm({
    edit: commentOnRequest,
    record: request,
    blank: { comment: '' },
    savedMessage: t('requests.commented'),
    onSaved: () => form.reset({ comment: '' }),
  });
  const label = t('requests.writeComment');

  return (
    <Form form={form}>
      <TextField
        name="comment"
        label={label}
        placeholder={label}
        hidesLabel
        multiline
      />
      <FormFailure />
      <Button
        small
        kind="outline"
        icon="send-outline"
        title={t('requests.addComment')}
        disabled={!form.watch('comment')}
        onPress={form.submit}
      />
    </Form>
  );
};

export const RequestHistory = ({ request }) => {
  const { t } = useTranslation();
  return (
    <Section icon="history" title={t('requests.history')}>
      <Timeline entries={useEntries(request)} />
      <CommentForm request={request} />
    </Section>
  );
};
