// Crockford's base 32, which has no I, L, O or U.
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const RANDOM_CHARACTER_COUNT = 9;

const LABEL_PATTERN = /^tidyround:site:([0-9a-f-]{36}):(\w{10})$/;

/**
 * Returns the Luhn mod 32 check character, which detects any single wrong
 * character. It also covers `siteId`, so another site's code rarely passes.
 */
const getCheckCharacter = (characters, siteId) => {
  const base = CODE_ALPHABET.length;
  const digits = [...(siteId.replaceAll('-', '').toUpperCase() + characters)];
  const sum = digits.reverse().reduce((total, digit, index) => {
    const addend = CODE_ALPHABET.indexOf(digit) * (index % 2 === 0 ? 2 : 1);
    return total + Math.floor(addend / base) + (addend % base);
  }, 0);
  return CODE_ALPHABET[(base - (sum % base)) % base];
};

export const appendCheckCharacter = (characters, siteId) =>
  characters + getCheckCharacter(characters, siteId);

export const hasValidChecksum = (code, siteId) =>
  [...code].every(character => CODE_ALPHABET.includes(character)) &&
  code === appendCheckCharacter(code.slice(0, -1), siteId) &&
  code.length === RANDOM_CHARACTER_COUNT + 1;

export const formatCode = code => `${code.slice(0, 5)}-${code.slice(5)}`;

/** Returns the text of a label's QR code. */
export const buildLabelText = ({ siteId, code }) =>
  `tidyround:site:${siteId}:${code}`;

/** Returns `{ siteId, code }`, or null if `text` is not from a site's label. */
export const parseLabelText = text => {
  const [, siteId, code] = LABEL_PATTERN.exec(text) ?? [];
  return code ? { siteId, code } : null;
};

/** Returns the code in `text`, which was scanned or typed. */
export const normalizeCode = text =>
  (parseLabelText(text)?.code ?? text)
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
