/**
 * Returns the values of a stored `draft`. `presets` are the values that the user chose
 * before opening the form: those that changed since the draft was made take precedence.
 */
export const restoreDraftValues = (draft, presets = {}) => {
  const newPresets = Object.entries(presets).filter(
    ([name, value]) => value !== draft.origin?.presets?.[name],
  );
  return { ...draft.values, ...Object.fromEntries(newPresets) };
};
