import { buildAdjustment } from '@tidyround/domain/payroll/adjustments';
import { listNonZeroAmounts } from '@tidyround/domain/payroll/amounts';
import { getLatestClosedMonth } from '@tidyround/domain/payroll/closingOrder';
import { buildRules } from '@tidyround/domain/payroll/rules';
import { buildStatement } from '@tidyround/domain/payroll/statements';
import { hasLeftBy } from '@tidyround/domain/people/leaving';
import { getMonthPeriod, shiftMonth } from '@tidyround/domain/time/months';
import { hash } from 'node:crypto';
import { splitIntoChunks } from '../limits/chunks.js';
import { mapInSlices } from '../limits/eventLoop.js';
import { loadWork } from './loadWork.js';
import {
  loadApprovedFingerprints,
  loadChangedMonths,
  loadSettledAmounts,
  loadSnapshot,
} from './queries.js';

// A `request` is `{ caller, now, month, userIds, isEveryone }`. Its reader must
// see the whole organisation, so that every caller gets the same figures.
// With a `batchSize`, the work of that many people is loaded at a time.

const splitRequest = request => {
  const { userIds, batchSize = Infinity } = request;
  if (userIds.length <= batchSize) return [request];
  return splitIntoChunks(userIds, batchSize).map(batchIds => ({
    ...request,
    userIds: batchIds,
    isEveryone: false,
  }));
};

const countStatements = async (reader, request, rules) => {
  const { caller, month } = request;
  const { orgId } = caller.actor;
  const { from } = getMonthPeriod(month);
  // The first week's days in a closed month keep the travel that was paid for them.
  const previous = await loadSnapshot(reader.db, orgId, shiftMonth(month, -1));
  const getRules = date => (previous && date < from ? previous.rules : rules);
  const context = { month, getRules, timeZone: caller.timeZone };

  const countPerson = ([userId, work]) => ({
    userId,
    work,
    ...buildStatement(work, context),
  });
  const statements = [];
  for (const batch of splitRequest(request)) {
    const workByUser = await loadWork(reader, batch, rules);
    statements.push(...(await mapInSlices(workByUser, countPerson)));
  }
  return statements;
};

/**
 * Counts the changed closed months again, as `{ userId, adjustment, unsettledEntries }`
 * for each person and month. Only the month after the latest closed one carries them.
 */
const recountClosedMonths = async (reader, request, periods) => {
  const { db } = reader;
  const { caller, now, month, userIds, batchSize } = request;
  const { orgId } = caller.actor;
  const latest = getLatestClosedMonth(periods);
  if (latest !== shiftMonth(month, -1)) return [];

  const recounts = [];
  for (const change of await loadChangedMonths(db, orgId, latest, userIds)) {
    const { rules } = await loadSnapshot(db, orgId, change.month);
    const settled = await loadSettledAmounts(db, orgId, change);
    const statements = await countStatements(
      reader,
      { caller, now, batchSize, ...change },
      rules,
    );
    for (const { userId, amounts, work } of statements) {
      const frozenLines = settled.filter(line => line.userId === userId);
      recounts.push({
        userId,
        adjustment: buildAdjustment(change.month, amounts, frozenLines),
        unsettledEntries: work.unsettledEntries,
      });
    }
  }
  return recounts;
};

const getFingerprint = ({ amounts, days }, adjustments) => {
  const shifts = days.map(day => [day.date, day.shifts]);
  const text = JSON.stringify([amounts, adjustments, shifts]);
  return hash('sha256', text, 'base64url');
};

const isUnderContract = (user, { contractsByMonday }) =>
  user.active &&
  Object.entries(contractsByMonday).some(
    ([monday, minutesByUser]) =>
      minutesByUser[user.id] > 0 && !hasLeftBy(user, monday),
  );

const hasFigures = ({ amounts, days, work }) =>
  days.length + work.unworkedEntries.length > 0 ||
  listNonZeroAmounts(amounts).length > 0;

/**
 * Counts an open month from the stored work, as `{ organizationName, rules,
 * lines }`. There is a line for each of `request.userIds`, and `isListed`
 * says whether it belongs on the payroll. `records` is from `loadReferenceRecords`.
 */
export const countMonth = async (reader, request, records) => {
  const { caller, month } = request;
  const { orgId } = caller.actor;
  const rules = buildRules(records, month);
  const statements = await countStatements(reader, request, rules);
  const periods = records.all('payroll-periods');
  const recounts = await recountClosedMonths(reader, request, periods);
  const approvals = await loadApprovedFingerprints(reader.db, orgId, month);

  const buildLine = statement => {
    const user = records.get('users', statement.userId);
    const carried = recounts.filter(({ userId }) => userId === user.id);
    const adjustments = carried.flatMap(({ adjustment }) => adjustment ?? []);
    // Late work is paid with this month, so it is reviewed with it.
    const unsettledEntries = [...carried, statement.work].flatMap(
      each => each.unsettledEntries,
    );
    const fingerprint = getFingerprint(statement, adjustments);
    return {
      ...statement,
      displayName: user.displayName,
      staffNumber: user.staffNumber,
      isActive: user.active,
      adjustments,
      unsettledEntries,
      fingerprint,
      approved: approvals.get(user.id) === fingerprint,
      wasApproved: approvals.has(user.id),
      isListed:
        hasFigures(statement) ||
        adjustments.length + unsettledEntries.length > 0 ||
        approvals.has(user.id) ||
        isUnderContract(user, rules),
    };
  };

  return {
    organizationName: records.get('organizations', orgId).name,
    rules,
    lines: await mapInSlices(statements, buildLine),
  };
};
