import {
  buildTransitions,
  moveRequest,
} from '@tidyround/domain/requests/processing';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { TextField } from '../../../Controls/Forms/TextField.js';
import { FormSheet } from '../../../Controls/Sheets/FormSheet.js';
import { toast } from '../../../Controls/Toasts.js';
import { useForm } from '../../../Hooks/useForm.js';

/** Moves `request` to `targetState`, a status or an outcome, with an optional comment. */
export const TransitionSheet = ({ request, targetState, onClose }) => {
  const { t } = useTranslation();
  const { submitAll } = useUserSession();
  const form = useForm({
    values: { comment: '' },
    save: async ({ comment }) => {
      const updates = buildTransitions(request, targetState, comment);
      await submitAll(updates.map(fields => [moveRequest, fields]));
      toast(t(`notices.request.${targetState}.title`));
    },
  });

  return (
    <FormSheet
      form={form}
      title={request.subject}
      tone={targetState === 'refused' ? 'bad' : 'brand'}
      confirmTitle={t(`requests.moves.${targetState}`)}
      onClose={onClose}
    >
      <TextField
        name="comment"
        label={t('requests.optionalComment')}
        multiline
      />
    </FormSheet>
  );
};
