import { hasValidChecksum, normalizeCode } from './codeFormat.js';

/**
 * `{ siteId, code, validFrom, replacedAt, firstScannedAt }`. The audience is empty,
 * so only the server's write transactions read these records.
 */
export const siteCodes = {
  name: 'site-codes',
  readers: 'owner',
  audience: () => [],
};

/** Returns the code that was in force at `instant`. On a device it is always undefined. */
export const findSiteCode = (records, siteId, instant) =>
  records.get('sites', siteId)?.hasCode
    ? records
        .where('site-codes', { siteId })
        .find(
          ({ validFrom, replacedAt }) =>
            validFrom <= instant && (!replacedAt || instant < replacedAt),
        )
    : undefined;

/**
 * Whether `input.siteCode` proves presence at `siteId` at the time of the tap. A
 * device holds no codes, so it goes by the checksum until the server has decided.
 */
export const isValidScan = (siteId, { records, input, time }) => {
  if (!input.siteCode || !records.get('sites', siteId)?.hasCode) return false;
  const code = normalizeCode(input.siteCode);
  return records.where('site-codes', { siteId }).length > 0
    ? findSiteCode(records, siteId, time)?.code === code
    : hasValidChecksum(code, siteId);
};
