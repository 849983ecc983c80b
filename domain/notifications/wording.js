import { addBidiMarks } from '../text/bidi.js';
import { dateAt, timeAt } from '../time/zone.js';
import { formatDate } from '../translations/formats.js';
import { getDirection } from '../translations/languages.js';
import { translatorFor } from '../translations/translator.js';

/**
 * A notification stores a code and ids, never names, so it reads in the
 * reader's language of today and an erased person leaves no trace in it.
 * `siteId` gives {{site}}, `userId` {{person}}, `date` {{day}}, `previousDate`
 * {{previousDay}}, and `at` {{day}} and {{time}}. Other parameters pass as they are.
 */
export const formatNotification = (
  { code, params },
  { records, locale, timeZone },
) => {
  const t = translatorFor(locale);
  const date = params.at ? dateAt(params.at, timeZone) : params.date;
  const formatDay = day => day && formatDate(day, locale, 'weekday');
  const values = {
    site: records.get('sites', params.siteId)?.name,
    person: records.get('users', params.userId)?.displayName,
    day: formatDay(date),
    previousDay: formatDay(params.previousDate),
    time: params.at && timeAt(params.at, timeZone),
    ...params,
  };
  const title = t(`notices.${code}.title`, values);
  const body = t(`notices.${code}.body`, values);
  // The system's notifications do not go through the app's Text.
  return getDirection(locale) === 'rtl'
    ? { title: addBidiMarks(title), body: addBidiMarks(body) }
    : { title, body };
};
