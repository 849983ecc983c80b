import { useRef } from 'react';
import { useUserSession } from '../../Context/Engine.js';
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
  const { submit } = useUserSession();
  const form = useForm({
    values,
    save: async typed => {
      await submit(command, { id, ...toFields(typed) });
      draft.clear();
      toast(savedMessage);
    },
  });
  const name = `appointments/${id}/${Object.keys(values)}`;
  const draft = useDraft(name, form, useRef(null));
  return form;
};
