import { readSnapshot } from '@tidyround/domain/records/snapshot';
import { LANGUAGES } from '@tidyround/domain/translations/languages';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { expect, test } from 'vitest';
import { selectRecords } from '../../src/Redux/selectors.js';

/** The name that a French reader sees for a site's first sector, stored as `name`. */
const getFrenchSectorName = name => {
  const snapshot = {
    sectors: new Map([['site', { id: 'site', siteId: 'site', name }]]),
  };
  const state = {
    view: { snapshot, records: readSnapshot(snapshot) },
    session: { account: { user: { id: 'awa', locale: 'fr' } } },
  };
  return selectRecords(state).get('sectors', 'site').name;
};

test.each(LANGUAGES)(
  '"Whole site" written in %s shows in the reader’s language',
  language => {
    expect(
      getFrenchSectorName(translatorFor(language)('common.wholeSite')),
    ).toBe('Tout le site');
  },
);

test('a name that a manager typed is not translated', () => {
  expect(getFrenchSectorName('Main building')).toBe('Main building');
});
