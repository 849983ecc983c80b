import { inTimeOrder, visitTimes } from '@tidyround/domain/planning/visits';
import {
  getVisibleAttendance,
  getVisitState,
} from '@tidyround/domain/planning/visitState';
import { parsePeriod } from '@tidyround/domain/time/period';
import { loadAttendanceRecords } from './loadAttendanceRecords.js';
import { loadVisits } from './loadVisits.js';

const buildItem = (visit, context) => {
  const { id, start, end, siteId, sectorId, agentIds } = visit.assignment;
  return {
    id: visit.id,
    assignmentId: id,
    date: visit.date,
    start,
    end,
    ...visitTimes(visit, context.timeZone),
    siteId,
    sectorId,
    agentIds,
    state: getVisitState(visit, context),
    attendance: getVisibleAttendance(visit, context),
  };
};

export default async ({ store, clock }, { caller, query }) => {
  const { from, to } = parsePeriod(query);
  const { actor, timeZone } = caller;
  const items = await store.read(caller, async reader => {
    const visits = await loadVisits(reader, from, to);
    const records = await loadAttendanceRecords(reader, actor, {
      from,
      to,
    });
    const context = { records, actor, now: clock.now(), timeZone };
    return inTimeOrder(visits).map(visit => buildItem(visit, context));
  });
  return { json: { items } };
};
