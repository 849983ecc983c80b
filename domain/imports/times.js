const DAY_MINUTES = 24 * 60;

const CLOCK =
  /^(\d\d?)(?:[:h.,]?(\d\d)(?::\d\d(?:\.\d+)?)?)?(?:h|hrs?|min|m)?(am|pm)?$/;

const clockTime = minutes =>
  new Date(minutes * 60_000).toISOString().slice(11, 16);

// A time that lost its format in a spreadsheet: 0.75 is 18:00, but 0.30 is 00:30.
const minutesInFraction = text => {
  if (!/^0[.,]\d*[1-9]$/.test(text)) return undefined;
  const minutes = Math.round(Number(text.replace(',', '.')) * DAY_MINUTES);
  return text.length > 4 || minutes % 5 === 0 ? minutes : undefined;
};

/** `HH:mm` from 6:30, 6h30, 6.30, 0630, 18h, 6:30 PM and the like, or undefined. */
export const readTime = text => {
  const fraction = minutesInFraction(text);
  if (fraction !== undefined) return clockTime(fraction);

  const spelt = text
    .toLowerCase()
    .replace(/^\d{1,4}[-/.]\d\d?[-/.]\d{1,4}[t ]/, '')
    .replace(/\s/g, '')
    .replace(/([ap])\.m\.?$/, '$1m');
  const [, hourText, minuteText = '0', half] = CLOCK.exec(spelt) ?? [];
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (!hourText || minute > 59 || (half && hour > 12)) return undefined;

  const fullHour = half ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour;
  const minutes = fullHour * 60 + minute;
  return minutes > DAY_MINUTES ? undefined : clockTime(minutes);
};
