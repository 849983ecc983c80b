import { byName } from '@tidyround/domain/text/sorting';

export const getRecordName = record => record.name ?? record.displayName;

/** Named records as a picker's options. An archived one shows only while it is `chosen`. */
export const optionsOf = (records, { chosen, subtitleOf } = {}) =>
  byName(
    records.filter(
      ({ id, active }) => active !== false || [chosen].flat().includes(id),
    ),
  ).map(record => ({
    value: record.id,
    title: getRecordName(record),
    subtitle: subtitleOf?.(record),
  }));
