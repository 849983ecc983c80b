import { weakMapMemoize } from '@reduxjs/toolkit';
import { readSnapshot, withChanges } from '@tidyround/domain/records/snapshot';
import { getSectorName } from '@tidyround/domain/sites/sectorNames';

const localizeSectors = weakMapMemoize((sectors, locale) => {
  const changes = [];
  sectors?.forEach((sector, id) => {
    const name = getSectorName(sector, locale);
    if (name !== sector.name)
      changes.push({ entity: 'sectors', id, record: { ...sector, name } });
  });
  return withChanges({ sectors }, changes).sectors;
});

/** The records of `view`, with the text that the app wrote itself in `locale`. */
export const localizeRecords = weakMapMemoize(
  ({ snapshot, records }, locale) => {
    const sectors = localizeSectors(snapshot.sectors, locale);
    return sectors === snapshot.sectors
      ? records
      : readSnapshot({ ...snapshot, sectors });
  },
);
