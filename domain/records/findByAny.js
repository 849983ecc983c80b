/** Returns the records in which any of `fields` holds one of `values`, each once. */
export const findByAny = (records, entity, fields, values) => {
  const matches = fields.flatMap(field =>
    values.flatMap(value => records.where(entity, { [field]: value })),
  );
  return [...new Map(matches.map(record => [record.id, record])).values()];
};
