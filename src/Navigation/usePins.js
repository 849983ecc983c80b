import {
  subjectOf,
  withPinToggled,
} from '@tidyround/domain/preferences/layout';
import { usePreferences } from '../Hooks/usePreferences.js';
import { useMe } from '../Hooks/useRecords.js';
import { MORE, openTo } from './menu.js';

/** The sidebar's `items` for this user, those that are `pinned`, and `toggle(name)`. */
export const usePins = () => {
  const [{ sidebarPins }, change] = usePreferences();
  const subjects = sidebarPins.map(subjectOf);
  const items = openTo(useMe(), MORE).map(({ name, icon }) => ({
    name,
    icon,
    isPinned: subjects.includes(subjectOf(name)),
  }));
  return {
    items,
    pinned: items.filter(({ isPinned }) => isPinned),
    toggle: name => change({ sidebarPins: withPinToggled(sidebarPins, name) }),
  };
};
