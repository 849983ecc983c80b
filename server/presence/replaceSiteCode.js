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

/** Makes `code` the site's code from `validFrom`, and ends its previous one then. */
export const saveSiteCode = async (unitOfWork, site, { code, validFrom }) => {
  const { findRecords, saveRecord } = unitOfWork;
  const siteId = site.id;
  const [previous] = await findRecords('site-codes', {
    siteId,
    replacedAt: null,
  });
  if (previous)
    await saveRecord('site-codes', { ...previous, replacedAt: validFrom });
  else await saveRecord('sites', { ...site, hasCode: true });

  return saveRecord('site-codes', {
    id: randomUUID(),
    siteId,
    code,
    validFrom,
    replacedAt: null,
    firstScannedAt: null,
  });
};

/** Gives the site a new code and returns it. It is logged, because its label outlasts a restore. */
export const replaceSiteCode = async (
  { store, accountLog, log },
  caller,
  siteId,
) => {
  const { orgId, code, validFrom } = await store.transact(
    caller,
    async unitOfWork => {
      const site = await unitOfWork.getRecord('sites', siteId);
      if (!site) throw new Refusal('not_found');
      return saveSiteCode(unitOfWork, site, {
        code: generateCode(siteId),
        validFrom: unitOfWork.now,
      });
    },
  );
  await accountLog
    ?.append([{ at: validFrom, type: 'site_code', orgId, siteId, code }])
    .catch(err => log.error({ err }, 'logging a site code failed'));
  return code;
};
