export const endText = ({ end, endsNextDay }) =>
  endsNextDay ? `${end}\u00a0+1` : end;

export const slotText = assignment =>
  `${assignment.start}–${endText(assignment)}`;

/** For running text, where a word joiner keeps the slot on one line. */
export const formatUnbrokenSlot = assignment =>
  slotText(assignment).replace('–', '–\u2060');
