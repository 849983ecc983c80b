import { useRef, useState } from 'react';
import { useForm as useHookForm } from 'react-hook-form';
import { useWordFailure } from './useFailure.js';

/**
 * react-hook-form, judged by `save`: a Refusal's codes land under their fields,
 * and any other failure in `failure`. The values stay either way.
 */
export const useForm = ({ values, save }) => {
  const form = useHookForm({ defaultValues: values });
  const wordFailure = useWordFailure();
  const [failure, setFailure] = useState(null);
  const [fieldCodes, setFieldCodes] = useState({});
  const fieldViews = useRef(new Map()).current;
  const isSaving = useRef(false);

  /** Gives true once saved. Its arguments reach `save` after the values. */
  const submit = async (...extras) => {
    if (isSaving.current) return false;
    isSaving.current = true;
    form.clearErrors();
    setFailure(null);
    try {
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

  return { ...form, submit, failure, fieldCodes, fieldViews };
};
