import writeExcelFile from 'write-excel-file/node';

export const csv = (...lines) => Buffer.from(`${lines.join('\n')}\n`);

/** A workbook with one sheet per list of rows. */
export const workbook = (...sheets) =>
  writeExcelFile(
    sheets.map((data, index) => ({ sheet: `Sheet ${index + 1}`, data })),
  ).toBuffer();

export const sendFile = (person, kind, bytes, query = 'commit=true') =>
  person.upload(`/imports/${kind}?${query}`, {}, bytes);

export const importFile = async (...args) => (await sendFile(...args)).body;

/** Commits `bytes` with a manager's corrections. */
export const importWithOptions = async (person, kind, bytes, options) => {
  const fields = { options: JSON.stringify(options) };
  return (await person.upload(`/imports/${kind}?commit=true`, fields, bytes))
    .body;
};

/** Each row's action, or the reason for which it is skipped. */
export const listOutcomes = ({ rows }) =>
  rows.map(({ action, reason }) => reason ?? action);

/** An answer's errors as "line column code". */
export const errorsOf = ({ errors }) =>
  errors.map(({ line, column, code }) => `${line} ${column} ${code}`);

export const actionsOf = ({ rows }) => rows.map(({ action }) => action);
