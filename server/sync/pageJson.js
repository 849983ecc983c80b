const appendList = (parts, texts) => {
  parts.push('[');
  texts.forEach((text, index) => {
    if (index > 0) parts.push(',');
    parts.push(text);
  });
  parts.push(']');
};

const appendLists = (parts, textsByName) => {
  parts.push('{');
  Object.entries(textsByName).forEach(([name, texts], index) => {
    if (index > 0) parts.push(',');
    parts.push(`${JSON.stringify(name)}:`);
    appendList(parts, texts);
  });
  parts.push('}');
};

// Joining `parts` first would copy megabytes, and double them for one character outside Latin-1.
const encodeParts = parts => {
  const buffer = Buffer.allocUnsafe(
    parts.reduce((byteCount, part) => byteCount + Buffer.byteLength(part), 0),
  );
  let offset = 0;
  for (const part of parts) offset += buffer.write(part, offset);
  return buffer;
};

/**
 * Returns the JSON of `{ [recordsField]: records, ...fields }`, as a UTF-8 Buffer.
 * `records` is a list of JSON texts, or such lists by entity. They stay as PostgreSQL
 * wrote them, because parsing them doubles the cost of a page.
 */
export const stringifyPage = (recordsField, records, fields) => {
  const parts = [`{${JSON.stringify(recordsField)}:`];
  if (Array.isArray(records)) appendList(parts, records);
  else appendLists(parts, records);
  for (const [name, value] of Object.entries(fields)) {
    parts.push(`,${JSON.stringify(name)}:${JSON.stringify(value)}`);
  }
  parts.push('}');
  return encodeParts(parts);
};
