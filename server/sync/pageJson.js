const joinList = texts => `[${texts.join()}]`;

const joinObject = entries =>
  `{${entries.map(([name, text]) => `${JSON.stringify(name)}:${text}`).join()}}`;

const joinRecords = records =>
  Array.isArray(records)
    ? joinList(records)
    : joinObject(
        Object.entries(records).map(([name, texts]) => [name, joinList(texts)]),
      );

/**
 * Returns the JSON of `{ [recordsField]: records, ...fields }`. `records` is a list
 * of JSON texts, or such lists by entity. They stay as PostgreSQL wrote them,
 * because parsing them doubles the cost of a page.
 */
export const stringifyPage = (recordsField, records, fields) =>
  joinObject([
    [recordsField, joinRecords(records)],
    ...Object.entries(fields).map(([name, value]) => [
      name,
      JSON.stringify(value),
    ]),
  ]);
