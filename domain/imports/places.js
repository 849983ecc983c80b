import { lookupBy, onlyMatch } from './matching.js';
import { dictionaryOf } from './vocabulary.js';

const isWholeSite = dictionaryOf([[true, 'common.wholeSite']]);

/** Finds sites and their sectors by name. */
export const createPlaces = records => {
  const sites = lookupBy(records.all('sites'), 'name');
  const sectorsBySite = new Map();

  const sectorsOf = siteId => {
    if (!sectorsBySite.has(siteId)) {
      sectorsBySite.set(
        siteId,
        lookupBy(records.where('sectors', { siteId }), 'name'),
      );
    }
    return sectorsBySite.get(siteId);
  };

  return {
    addSite: sites.add,
    addSector: sector => sectorsOf(sector.siteId).add(sector),
    siteNamed: name =>
      records.get('sites', onlyMatch(sites.find(name), 'site')?.id),

    /** No name means the whole site. */
    sectorNamed: (site, name) =>
      records.get(
        'sectors',
        !name || isWholeSite(name)
          ? site.id
          : onlyMatch(sectorsOf(site.id).find(name), 'sector')?.id,
      ),
  };
};
