import { useRoute } from '@react-navigation/native';
import { buildPatch, isEmptyPatch } from '@tidyround/domain/records/mergeEdit';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices, useUserSession } from '../Context/Engine.js';
import { useTranslation } from '../Context/Language.js';
import { rebaseFields } from '../Controllers/Sync/rejectedWrites.js';
import { toast } from '../Controls/Toasts.js';
import { useDraft } from './useDraft.js';
import { useForm } from './useForm.js';
import { useGoBack } from './useGoBack.js';

const pick = (source = {}, names) =>
  Object.fromEntries(
    names
      .filter(name => source[name] !== undefined)
      .map(name => [name, source[name]]),
  );

/**
 * A form with a draft, that queues `create`, or `edit` with the changed fields
 * when it has a `record`. `blank` names its fields and their starting values.
 * `toFields` and `toValues` convert where the form's shape is not the record's.
 * The route's `rejectedWriteId` opens a write from "Not sent" instead.
 * `submitCommand` replaces the user session's `submit`.
 * `form.submit(extraFields)` adds fields that the form does not hold.
 */
export const useRecordForm = ({
  create,
  edit,
  record,
  blank,
  toFields = values => values,
  toValues = fields => fields,
  draftName = record?.id ?? 'new',
  savedMessage,
  onSaved,
  submitCommand,
}) => {
  const { t } = useTranslation();
  const userSession = useUserSession();
  const { newId } = useServices();
  const goBack = useGoBack();
  const { params = {} } = useRoute();
  const { rejectedWriteId } = params;
  const rejectedWrite = useSelector(state =>
    state.outbox.writes.find(({ id }) => id === rejectedWriteId),
  );

  const [start] = useState(() => {
    const names = Object.keys(blank);
    const stored = { ...blank, ...pick(record && toValues(record), names) };
    const unsent =
      rejectedWrite && toValues(rebaseFields(rejectedWrite, record));
    return {
      values: { ...stored, ...pick(unsent, names) },
      // Drafts store these names. `seen` is the base of the patch, fixed when the form opens.
      origin: {
        id: record?.id ?? rejectedWrite?.body.id ?? newId(),
        seen: record && toFields(stored),
        presets: record ? {} : pick(stored, Object.keys(pick(params, names))),
      },
    };
  });
  const origin = useRef(start.origin);

  const submitFields = async fields => {
    const { id, seen } = origin.current;
    try {
      return await (submitCommand ?? userSession.submit)(
        seen ? edit : create,
        { id, ...fields },
        { replacesId: rejectedWriteId, draftName: draft.name },
      );
    } catch (error) {
      // Another tab may have saved this draft, with other values, under the same id.
      const isIdTaken = !seen && !rejectedWriteId && error.current?.id === id;
      if (!isIdTaken) throw error;
      origin.current = { id: newId() };
      return submitFields(fields);
    }
  };

  const save = async (values, extraFields) => {
    const { id, seen } = origin.current;
    const fields = {
      ...(seen ? buildPatch(seen, toFields(values)) : toFields(values)),
      ...extraFields,
    };
    const isUnchanged = isEmptyPatch(fields);
    const savedId = isUnchanged ? id : await submitFields(fields);
    if (isUnchanged && rejectedWriteId)
      await userSession.rejectedWrites.discard(rejectedWriteId);
    draft.clear();
    toast(isUnchanged ? t('common.nothingChanged') : savedMessage);
    (onSaved ?? goBack)(savedId);
  };

  const form = useForm({ values: start.values, save });
  const name = `${(create ?? edit).entity}/${rejectedWriteId ?? draftName}`;
  const draft = useDraft(draftName && name, form, origin);
  return { ...form, draft };
};
