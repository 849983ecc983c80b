// read-excel-file ignores number formats, so a cell that Excel displays as 007
// or 06 39 98 00 01 would be read as 7 or 639980001.

const FORMAT_LITERAL = /&quot;.*?&quot;|\\.|[ -]/g;
const NUMERIC_CELL = /(<c\b(?![^<>]*\st="(?!n"))[^<>]*>)<v>(\d+)<\/v>/g;

const getAttribute = (tag, name) =>
  new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];

const getMinDigitCount = (formatCode = '') => {
  const placeholders = formatCode.replace(FORMAT_LITERAL, '');
  return /^0[0#]{1,19}$/.test(placeholders) ? placeholders.length : 0;
};

/** Returns the minimum digit count of each cell style, by style index. */
const parseDigitCounts = stylesXml => {
  const formatCodes = new Map(
    stylesXml
      .match(/<numFmt\b[^<>]*>/g)
      ?.map(tag => [
        getAttribute(tag, 'numFmtId'),
        getAttribute(tag, 'formatCode'),
      ]),
  );
  const [, cellStylesXml = ''] = stylesXml.split(/<\/?cellXfs\b/);
  return (cellStylesXml.match(/<xf\b[^<>]*>/g) ?? []).map(tag =>
    getMinDigitCount(formatCodes.get(getAttribute(tag, 'numFmtId'))),
  );
};

/** Returns the workbook's XML `parts` with integers zero-padded as their formats display them. */
export const restoreLeadingZeros = parts => {
  const digitCounts = parseDigitCounts(String(parts['xl/styles.xml'] ?? ''));
  if (!digitCounts.some(Boolean)) return parts;

  const padCell = (cellXml, tag, digits) =>
    `${tag}<v>${digits.padStart(digitCounts[getAttribute(tag, 's')], '0')}</v>`;
  return Object.fromEntries(
    Object.entries(parts).map(([name, bytes]) => [
      name,
      name.startsWith('xl/worksheets/')
        ? Buffer.from(String(bytes).replace(NUMERIC_CELL, padCell))
        : bytes,
    ]),
  );
};

/** read-excel-file's `parseNumber` option: a zero-padded integer stays a string. */
export const parseNumber = text => (/^0\d+$/.test(text) ? text : Number(text));
