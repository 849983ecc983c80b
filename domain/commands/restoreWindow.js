import { minutesBetween } from '../time/dates.js';

const VALIDITY_MINUTES = 7 * 24 * 60;

// The commands whose effect on the plan depends on which visits have ended.
const PLAN_COMMAND_NAMES = new Set([
  'createAssignment',
  'editAssignment',
  'createHandover',
  'askCover',
  'answerCover',
  'editSite',
]);

const toInstant = timestamp => new Date(timestamp).toISOString();

/**
 * Returns the instant that the rules of `command` take as the present. It is `now`, except
 * for a change of the plan whose `time` precedes a recent restore: that one runs at its
 * `time`, and never before the backup. Only the server knows `restoreWindow`.
 */
export const getExecutionTime = (command, { time, now, restoreWindow }) => {
  if (!restoreWindow || !PLAN_COMMAND_NAMES.has(command.name)) return now;

  const backedUpAt = toInstant(restoreWindow.backedUpAt);
  const restoredAt = toInstant(restoreWindow.restoredAt);
  const isValid =
    restoredAt <= now && minutesBetween(restoredAt, now) < VALIDITY_MINUTES;
  if (!isValid || time >= restoredAt) return now;
  return time > backedUpAt ? time : backedUpAt;
};
