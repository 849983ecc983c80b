import { getRecordedStart, hasWorked } from '../interventions/clock.js';
import { setFlags } from '../interventions/flags.js';
import { addDays, datesBetween } from '../time/dates.js';
import { findSiteCode } from './siteCodes.js';

const hasScanned = ({ events }) => events.some(({ isScanned }) => isScanned);

/** Returns 'scanned', 'declared', 'entered', or null without attendance. */
export const getPresence = workTime => {
  if (!hasWorked(workTime)) return null;
  if (hasScanned(workTime)) return 'scanned';
  return getRecordedStart(workTime) ? 'declared' : 'entered';
};

// A label that nobody has scanned yet may not be on the wall yet.
const isScanExpected = ({ firstScannedAt, replacedAt }, startedAt) =>
  Boolean(firstScannedAt && startedAt) &&
  firstScannedAt <= startedAt &&
  (!replacedAt || startedAt < replacedAt);

/** Returns `workTime` with its `not_scanned` flag. A device can clear it, but never raises it. */
export const applyScanFlag = (workTime, records) => {
  const startedAt = getRecordedStart(workTime);
  if (!startedAt) return workTime;
  if (hasScanned(workTime)) return setFlags(workTime, { not_scanned: false });

  const siteCode = findSiteCode(records, workTime.siteId, startedAt);
  if (!siteCode) return workTime;
  return setFlags(workTime, {
    not_scanned: isScanExpected(siteCode, startedAt),
  });
};

const listWorkTimes = (records, siteId, firstInstant, lastInstant) =>
  // A work time's date can differ from its start's UTC date by a night shift and a time zone.
  datesBetween(
    addDays(firstInstant.slice(0, 10), -2),
    addDays(lastInstant.slice(0, 10), 2),
  ).flatMap(date => records.where('work-times', { siteId, date }));

/**
 * Returns `save`, from a valid scan at `siteId`, with what follows if that scan is
 * the label's earliest: later starts that arrived before it gain their flag.
 */
export const addFirstScan = (save, siteId, { records, time, now }) => {
  const stored = findSiteCode(records, siteId, time);
  if (!stored || isScanExpected(stored, time)) return save;

  const siteCode = { ...stored, firstScannedAt: time };
  const saved = new Map(save['work-times'].map(each => [each.id, each]));
  const until = stored.firstScannedAt ?? now;
  for (const storedTime of listWorkTimes(records, siteId, time, until)) {
    const workTime = saved.get(storedTime.id) ?? storedTime;
    if (hasScanned(workTime)) continue;
    if (isScanExpected(siteCode, getRecordedStart(workTime))) {
      saved.set(workTime.id, setFlags(workTime, { not_scanned: true }));
    }
  }
  return {
    ...save,
    'work-times': [...saved.values()],
    'site-codes': [siteCode],
  };
};
