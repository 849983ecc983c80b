import { translatorFor } from '../translations/translator.js';

// `common.wholeSite` in every language, listed so that a phone loads only its own strings.
const WHOLE_SITE_NAMES = [
  'Whole site',
  'Tout le site',
  'Todo el centro',
  'Todo o local',
  'الموقع بأكمله',
];

/** The name of `sector`, translated to `locale` if it is still the one that the app gave it. */
export const getSectorName = ({ id, siteId, name }, locale) =>
  id === siteId && WHOLE_SITE_NAMES.includes(name)
    ? translatorFor(locale)('common.wholeSite')
    : name;
