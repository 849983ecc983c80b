import { useRef, useState } from 'react';
import { useForm as useHookForm } from 'react-hook-form';
import { useWordFailure } from './useFailure.js';

/**
 * react-hook-form, judged by `save`: a Refusal's codes land under their fields,
 * and any other failure in `failure`. The values stay either way.
 * A field adds a promise to `pendingUpdates` to delay `save` until its value is set,
 * and one to `pickerResults` if its value may arrive after the form has unmounted.
 */
export const useForm = ({ values, save }) => {
  const form = useHookForm({ defaultValues: values });
  const wordFailure = useWordFailure();
  const [failure, setFailure] = useState(null);
  const [fieldCodes, setFieldCodes] = useState({});
  const fieldViews = useRef(new Map()).current;
  const pendingUpdates = useRef([]).current;
  const pickerResults = useRef([]).current;
  const isSaving = useRef(false);

  /** Calls `save(values, ...extras)` and returns whether it succeeded. */
  const submit = async (...extras) => {
    if (isSaving.current) return false;
    isSaving.current = true;
    // Clearing re-renders every field, so it is skipped unless a save has failed.
    if (Object.keys(fieldCodes).length > 0) form.clearErrors();
    setFailure(null);
    try {
      await Promise.all(pendingUpdates);
      await save(form.getValues(), ...extras);
      return true;
    } catch (error) {
      const shown = Object.entries(error.fields ?? {}).filter(([name]) =>
        fieldViews.has(name),
      );
      shown.forEach(([name, type]) => form.setError(name, { type }));
      setFieldCodes(error.fields ?? {});
      if (shown.length === 0) setFailure(wordFailure(error));
      return false;
    } finally {
      isSaving.current = false;
    }
  };

  return {
    ...form,
    submit,
    failure,
    fieldCodes,
    fieldViews,
    pendingUpdates,
    pickerResults,
  };
};
