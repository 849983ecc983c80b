import {
  CODE_ALPHABET,
  RANDOM_CHARACTER_COUNT,
  appendCheckCharacter,
} from '@tidyround/domain/presence/codeFormat';
import { Refusal } from '@tidyround/domain/records/refusal';
import { randomInt, randomUUID } from 'node:crypto';

const generateCode = siteId => {
  const characters = Array.from(
    { length: RANDOM_CHARACTER_COUNT },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  return appendCheckCharacter(characters.join(''), siteId);
};

/** Gives the site a new code, ends its previous one, and returns the new code. */
export const replaceSiteCode = ({ store }, caller, siteId) =>
  store.transact(
    caller,
    async ({ now, getRecord, findRecords, saveRecord }) => {
      const site = await getRecord('sites', siteId);
      if (!site) throw new Refusal('not_found');
      if (!site.hasCode) await saveRecord('sites', { ...site, hasCode: true });

      const [previous] = await findRecords('site-codes', {
        siteId,
        replacedAt: null,
      });
      if (previous)
        await saveRecord('site-codes', { ...previous, replacedAt: now });

      const { code } = await saveRecord('site-codes', {
        id: randomUUID(),
        siteId,
        code: generateCode(siteId),
        validFrom: now,
        replacedAt: null,
        firstScannedAt: null,
      });
      return code;
    },
  );
