import { reaches } from '../people/roles.js';
import { fold, getSearchWords } from './search.js';
import { byName, sortBy } from './sorting.js';

const createEntry = (entity, record, name, details) => ({
  entity,
  record,
  foldedName: fold(name),
  foldedText: fold([name, ...details].join(' ')),
});

/** Returns the searchable entries: every site, and the people whom `actor` reaches. */
export const buildDirectory = (records, actor) => [
  ...byName(records.all('users'))
    .filter(({ id, erasedAt }) => !erasedAt && reaches(records, actor, id))
    .map(user =>
      createEntry('users', user, user.displayName, [user.staffNumber]),
    ),
  ...byName(records.all('sites')).map(site =>
    createEntry('sites', site, site.name, [site.clientName, site.addressText]),
  ),
];

/**
 * Returns the entries of `directory` that hold every word of `query`. Active ones
 * come first: names with a word that starts with the query's first, then the others.
 */
export const searchDirectory = (directory, query) => {
  const words = getSearchWords(query);
  if (words.length === 0) return [];
  const matches = directory.filter(({ foldedText }) =>
    words.every(word => foldedText.includes(word)),
  );
  const isNameMatch = ({ foldedName }) =>
    ` ${foldedName}`.includes(` ${words[0]}`);
  return sortBy(
    sortBy(matches, entry => !isNameMatch(entry)),
    ({ record }) => !record.active,
  );
};
