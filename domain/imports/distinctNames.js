import { groupBy } from '../records/groupBy.js';
import { createOverlay } from '../records/overlay.js';
import { createDeduplicator } from '../text/deduplicator.js';
import { sortBy } from '../text/sorting.js';
import { nameKey } from './matching.js';

const NAMED_ENTITIES = ['teams', 'sites', 'sectors', 'catalogue-items'];

const numberRepeats = siblings => {
  const deduplicate = createDeduplicator(nameKey);
  return sortBy(siblings, ({ createdAt, id }) => createdAt + id).map(
    record => ({ ...record, name: deduplicate(record.name) }),
  );
};

/** Returns a view of `storedRecords` that numbers the names which an import could not tell apart. */
export const numberRepeatedNames = storedRecords => {
  const { records, stage } = createOverlay(storedRecords);
  for (const entity of NAMED_ENTITIES) {
    const groups = groupBy(
      storedRecords.where(entity, { active: true }),
      ({ siteId }) => [siteId],
    );
    stage({ save: { [entity]: [...groups.values()].flatMap(numberRepeats) } });
  }
  return records;
};
