import { isEmptyPatch } from '@tidyround/domain/records/mergeEdit';
import { useRef } from 'react';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { toast } from '../../Controls/Toasts.js';
import { useDraft } from '../../Hooks/useDraft.js';
import { useForm } from '../../Hooks/useForm.js';

/** A sheet's form for an appointment. It keeps a draft, since one stray tap closes a sheet. */
export const useNoteForm = ({
  id,
  values,
  command,
  toFields,
  savedMessage,
}) => {
  const { t } = useTranslation();
  const { submit } = useUserSession();
  const form = useForm({
    values,
    save: async typed => {
      const fields = toFields(typed);
      const isUnchanged = isEmptyPatch(fields);
      if (!isUnchanged)
        await submit(command, { id, ...fields }, { draftName: draft.name });
      draft.clear();
      toast(isUnchanged ? t('common.nothingChanged') : savedMessage);
    },
  });
  const name = `appointments/${id}/${Object.keys(values)}`;
  const draft = useDraft(name, form, useRef(null));
  return form;
};
