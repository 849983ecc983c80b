// Home imports this module, so it must build no schema.
import { isLead } from '../people/roles.js';
import { findDueUserIds } from './siteCrew.js';

/** A translation stores the `original` text that it was made from. */
export const isOutdated = (translation, text) =>
  translation.original.trim() !== text.trim();

/**
 * Returns the `text` for a reader of `language`: their translation, or else the
 * original. An outdated translation is returned only as `outdatedText`, beside the original.
 */
export const getInstructionText = ({ text, translations }, language) => {
  const translation = translations.find(each => each.language === language);
  if (!translation) return { text };
  return isOutdated(translation, text)
    ? { text, outdatedText: translation.text }
    : { text: translation.text };
};

export const getInstructionReadId = (siteId, userId) => `${siteId}_${userId}`;

/** Whether someone else has changed `instructions` since `userId` last opened them. */
export const hasUnreadChange = (records, instructions, userId) => {
  const { siteId, revision, updatedBy } = instructions;
  const readId = getInstructionReadId(siteId, userId);
  const readRevision = records.get('instruction-reads', readId)?.revision ?? 0;
  return revision > readRevision && updatedBy !== userId;
};

/** On the device of `user`, whether they work at that site. An agent's device holds no others. */
export const isDueAtSite = (records, { siteId }, { user, today }) =>
  !isLead(user) || findDueUserIds(records, siteId, today).includes(user.id);
