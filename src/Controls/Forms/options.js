import { byName } from '@tidyround/domain/text/sorting';

/** Named records as a picker's options. An archived one shows only while it is `chosen`. */
export const optionsOf = (records, { chosen, subtitleOf } = {}) =>
  byName(
    records.filter(
      ({ id, active }) => active !== false || [chosen].flat().includes(id),
    ),
  ).map(record => ({
    value: record.id,
    title: record.name ?? record.displayName,
    subtitle: subtitleOf?.(record),
  }));
