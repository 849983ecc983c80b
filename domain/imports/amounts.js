const HOURS_AND_MINUTES = /^(\d+)[:h]([0-5]\d)(?::00)?$/;
// Three decimals are refused: 1,250 may be a thousand or about one.
const DECIMAL_HOURS = /^(\d+(?:[.,](?:\d\d?|\d{4,}))?)(?:h|hrs?)?$/;
const MONEY = /^(\d+|\d{1,3}(?:[.,]\d{3})+)(?:[.,](\d\d?)(?:00)?)?$/;

const normalizeAmount = text => text.toLowerCase().replace(/\s/g, '');

/** Returns the minutes in 35, 17,5, 17:30 or 17h30, or undefined. */
export const readDuration = text => {
  const [, hours, minutes] =
    HOURS_AND_MINUTES.exec(normalizeAmount(text)) ?? [];
  if (hours) return Number(hours) * 60 + Number(minutes);
  const [, decimal] = DECIMAL_HOURS.exec(normalizeAmount(text)) ?? [];
  return decimal && Math.round(Number(decimal.replace(',', '.')) * 60);
};

/** Returns the cents in 1250, 1 250,50 € or £1,250.50, or undefined. */
export const readCents = text => {
  const digits = normalizeAmount(text).replace(
    /\p{Sc}|^[a-z]{3}|[a-z]{3}$/gu,
    '',
  );
  const [, units, cents = ''] = MONEY.exec(digits) ?? [];
  return units && Number(units.replace(/\D/g, '') + cents.padEnd(2, '0'));
};
