import { joinList } from '../text/joinList.js';
import { formatDate } from '../translations/formats.js';
import { translatorFor } from '../translations/translator.js';
import { TOP_RATING } from './score.js';

export const wordRating = ({ rating }) => `${rating}/${TOP_RATING}`;

/** "3/5 (Limescale on the taps)". */
export const wordResult = item =>
  item.note ? `${wordRating(item)} (${item.note})` : wordRating(item);

/** A history entry's changes, as one sentence each. */
export const wordChanges = (changes, { records, locale }) => {
  const t = translatorFor(locale);
  const line = (name, from, to) =>
    t('quality.change', { name, from: from || '–', to: to || '–' });

  const value = (field, nameKey, word) => {
    const change = changes[field];
    return change && line(t(nameKey), word(change.from), word(change.to));
  };
  const nameIn = entity => id => {
    const record = records.get(entity, id);
    return record?.name ?? record?.displayName;
  };

  const itemLines = ({ from, to }) => {
    const labels = new Set([...from, ...to].map(({ label }) => label));
    if (labels.size === 0) return t('quality.itemsReordered');
    return [...labels].map(label => {
      const resultIn = items =>
        joinList(items.filter(item => item.label === label).map(wordResult));
      return line(label, resultIn(from), resultIn(to));
    });
  };
  const photoLines = ({ from, to }) => [
    to.length > 0 && t('quality.photosAdded', { count: to.length }),
    from.length > 0 && t('quality.photosRemoved', { count: from.length }),
  ];

  return [
    value('agentId', 'fieldNames.agentId', nameIn('users')),
    value('siteId', 'fieldNames.siteId', nameIn('sites')),
    value('sectorId', 'fieldNames.sectorId', nameIn('sectors')),
    value('date', 'fieldNames.date', date => formatDate(date, locale, 'full')),
    value('score', 'quality.score', String),
    changes.items && itemLines(changes.items),
    value(
      'comment',
      'fieldNames.comment',
      text => text && t('quality.quoted', { text }),
    ),
    changes.photoIds && photoLines(changes.photoIds),
    changes.voided && t('quality.voided'),
  ]
    .flat()
    .filter(Boolean);
};
