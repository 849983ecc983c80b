const TYPED_TIME = /^(\d{1,2}?)\s*[:h.,]?\s*(\d{2})?\s*(?:([ap])m?)?$/i;

/** Parses "9", "930", "9:30", "9h30" or "9:30 pm" to `HH:mm`. Returns null for other `text`. */
export const parseTypedTime = text => {
  const match = TYPED_TIME.exec(text.trim());
  if (!match) return null;
  const [, hoursText, minutes = '00', meridiem] = match;
  const typedHours = Number(hoursText);
  if (typedHours > (meridiem ? 12 : 23) || Number(minutes) > 59) return null;

  const hours = meridiem
    ? (typedHours % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0)
    : typedHours;
  return `${String(hours).padStart(2, '0')}:${minutes}`;
};
