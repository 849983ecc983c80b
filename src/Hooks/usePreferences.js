import {
  defaultPreferences,
  editPreferences,
} from '@tidyround/domain/preferences/preferences';
import { buildPatch } from '@tidyround/domain/records/mergeEdit';
import { useSelector } from 'react-redux';
import { selectPreferences } from '../Redux/selectors.js';
import { useRun } from './useCommands.js';
import { useMe } from './useRecords.js';

/** The user's preferences, and a function that changes some of their fields. */
export const usePreferences = () => {
  const me = useMe();
  const run = useRun();
  const preferences = useSelector(selectPreferences) ?? defaultPreferences(me);
  const change = fields =>
    run(editPreferences, { id: me.id, ...buildPatch(preferences, fields) });
  return [preferences, change];
};
