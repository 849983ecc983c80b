import { nameKey } from '@tidyround/domain/imports/matching';
import { createHash } from 'node:crypto';

// A digest, because the first row of a file without headings is personal data.
const getDigest = ({ row }) =>
  createHash('sha256').update(row.cells.map(nameKey).join('\n')).digest();

export const loadSavedMappings = async (db, kind) => {
  const { rows } = await db.query(
    'select headings_digest as digest, mapping from import_mappings where kind = $1',
    [kind],
  );
  return rows;
};

/** Returns the mapping last saved for the headings of `header`, or undefined. */
export const findSavedMapping = (savedMappings, header) => {
  const headerDigest = getDigest(header);
  return savedMappings.find(({ digest }) => digest.equals(headerDigest))
    ?.mapping;
};

export const saveMapping = (db, { caller, kind, header, options }) =>
  db.query(
    `insert into import_mappings (org_id, kind, headings_digest, mapping)
     values ($1, $2, $3, $4)
     on conflict (org_id, kind, headings_digest) do update set mapping = excluded.mapping`,
    [caller.actor.orgId, kind, getDigest(header), options.mapping],
  );
