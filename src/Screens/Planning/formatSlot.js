export const formatSlotEnd = ({ end, endsNextDay }) =>
  endsNextDay ? `${end}\u00a0+1` : end;

export const formatSlot = assignment =>
  `${assignment.start}–${formatSlotEnd(assignment)}`;

/** For running text, where a word joiner keeps the slot on one line. */
export const formatUnbrokenSlot = assignment =>
  formatSlot(assignment).replace('–', '–\u2060');
