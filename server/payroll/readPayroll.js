import { isManager } from '@tidyround/domain/people/roles';
import { fold } from '@tidyround/domain/text/search';
import { sortBy } from '@tidyround/domain/text/sorting';
import { serverCaller } from '../records/store.js';
import { countMonth } from './countMonth.js';
import {
  loadFrozenLines,
  loadReferenceRecords,
  loadSnapshot,
} from './queries.js';

const readMonth = async (reader, caller, options) => {
  const { orgId } = caller.actor;
  const { month, userId } = options;
  const records = await loadReferenceRecords(reader, orgId);
  const reach = isManager(caller.actor)
    ? records.all('users').map(({ id }) => id)
    : [...new Set(caller.reach)];
  const request = {
    ...options,
    caller,
    userIds: reach.filter(id => !userId || id === userId),
    isEveryone: isManager(caller.actor) && !userId,
  };

  const [period] = records.where('payroll-periods', { month });
  if (period?.status === 'closed') {
    return {
      status: 'closed',
      closedAt: period.closedAt,
      ...(await loadSnapshot(reader.db, orgId, month)),
      lines: await loadFrozenLines(reader.db, orgId, request),
    };
  }
  const figures = await countMonth(reader, request, records);
  const lines = figures.lines.filter(line => line.isListed || userId);
  return { status: 'open', closedAt: null, ...figures, lines };
};

/**
 * The month of the people whom `caller` reaches, frozen if it is closed, with its
 * `lines` in name order. `options` are `{ month, userId?, includesDays? }`.
 */
export const readPayroll = async ({ store, clock }, caller, options) => {
  // An absence counts visits that the person was taken off, and can no longer read.
  const organization = { id: caller.actor.orgId, timeZone: caller.timeZone };
  const payroll = await store.read(serverCaller(organization), reader =>
    readMonth(reader, caller, { ...options, now: clock.now() }),
  );
  const getSortKey = line => `${fold(line.displayName)} ${line.userId}`;
  return {
    ...payroll,
    month: options.month,
    lines: sortBy(payroll.lines, getSortKey),
  };
};
