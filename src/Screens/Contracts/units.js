// A unit converts between a stored whole number and the text of its field. Text
// that cannot be parsed is returned as it is, and the command refuses its field.

const HOURS_AND_MINUTES = /^(\d+)[:h]([0-5]\d)?$/i;
const DECIMAL = /^\d+([.,]\d{1,2})?$/;
const GROUP_SEPARATOR = /[.,](?=\d{3}([.,]|$))/g;

const removeSpaces = text => text.replace(/\s/g, '');

const parseDecimal = (text, factor) =>
  DECIMAL.test(text)
    ? Math.round(Number(text.replace(',', '.')) * factor)
    : text;

/** Minutes, typed as "17.5", "17,5", "17:30" or "17 h 30". */
export const HOURS = {
  parse: typed => {
    const text = removeSpaces(typed);
    const [, hours, minutes = 0] = HOURS_AND_MINUTES.exec(text) ?? [];
    return hours ? hours * 60 + Number(minutes) : parseDecimal(text, 60);
  },
  // Two decimals are enough to give the same minutes back.
  format: minutes => String(Number((minutes / 60).toFixed(2))),
};

export const MINUTES = {
  parse: text => (/^\s*\d+\s*$/.test(text) ? Number(text) : text),
  format: String,
};

/** Cents, typed as "2125", "2,125.50" or "2 125,50". */
export const MONEY = {
  parse: text =>
    parseDecimal(removeSpaces(text).replace(GROUP_SEPARATOR, ''), 100),
  format: cents => (cents / 100).toFixed(2),
};

/** The `toFields` and `toValues` of `useRecordForm`, for fields that have a unit. */
export const createConverters = unitsByField => {
  const createConverter = method => source => {
    const converted = { ...source };
    for (const [name, unit] of Object.entries(unitsByField)) {
      if (name in source) converted[name] = unit[method](source[name]);
    }
    return converted;
  };
  return {
    toFields: createConverter('parse'),
    toValues: createConverter('format'),
  };
};
