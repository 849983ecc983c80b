import { startTransition, useEffect, useState } from 'react';
import { useServices, useUserSession } from '../Context/Engine.js';
import { restoreDraftValues } from './restoreDraftValues.js';

/**
 * Keeps a form's values on disk as they change, and brings them back. `origin`
 * is a ref to whatever else the draft must remember. With no name it does nothing.
 */
export const useDraft = (name, form, origin) => {
  const { watch, reset, getValues, pickerResults } = form;
  const { drafts } = useUserSession();
  const { reportError } = useServices();
  const [pristine] = useState(() => ({
    values: getValues(),
    origin: origin.current,
  }));
  const [isKept, setIsKept] = useState(false);
  const [wasRestored, setWasRestored] = useState(false);

  useEffect(() => {
    if (!name) return undefined;
    let isUntouched = true;

    drafts.read(name).then(draft => {
      if (!draft || !isUntouched) return;
      const presets = pristine.origin?.presets;
      origin.current = { ...draft.origin, presets };
      reset({ ...pristine.values, ...restoreDraftValues(draft, presets) });
      setWasRestored(true);
      setIsKept(true);
    }, reportError);

    const { unsubscribe } = watch((values, change) => {
      // A reset names no field.
      if (!change.name) return;
      isUntouched = false;
      drafts.keep(name, { values, origin: origin.current }).then(
        // This redraws the whole form, which must not hold up the tap behind it.
        () => startTransition(() => setIsKept(true)),
        () => setIsKept(false),
      );
    });
    return () => {
      isUntouched = false;
      // A shared phone can lock while the camera is open. Its photo still joins the draft.
      Promise.all(pickerResults).then(unsubscribe);
    };
  }, [
    name,
    drafts,
    origin,
    pickerResults,
    pristine,
    reportError,
    reset,
    watch,
  ]);

  return {
    name,
    isKept,
    wasRestored,
    clear: () => name && drafts.clear(name).catch(reportError),
    discard: async () => {
      await drafts.discard(name);
      origin.current = pristine.origin;
      reset(pristine.values);
      setWasRestored(false);
      setIsKept(false);
    },
  };
};
