import { getVisitState } from '@tidyround/domain/planning/visitState';
import { inTimeOrder, visitTimes } from '@tidyround/domain/planning/visits';
import { createOverlay } from '@tidyround/domain/records/overlay';
import { parsePeriod, periodFields } from '@tidyround/domain/time/period';
import { loadVisits } from './loadVisits.js';

// A period can hold tens of thousands, and a visit's state needs only `status`.
const INTERVENTION_STATUSES = `
  select id, status from interventions where org_id = $1 and date between $2 and $3`;

const itemOf = (visit, context) => {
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
  };
};

export const planningRoutes = ({ store, clock }) => {
  const listVisits = async ({ caller, query }, res) => {
    const { from, to } = parsePeriod(query);
    const items = await store.read(caller, async reader => {
      const visits = await loadVisits(reader, from, to);
      const { db, decide } = reader;
      const { rows } = await db.query(INTERVENTION_STATUSES, [
        caller.actor.orgId,
        from,
        to,
      ]);
      const { records, stage } = createOverlay(reader.records);
      stage({ save: { interventions: rows } });

      const context = { records, now: clock.now(), timeZone: caller.timeZone };
      const sorted = inTimeOrder(visits);
      return decide(() => sorted.map(visit => itemOf(visit, context)));
    });
    res.json({ items });
  };

  return [
    { method: 'GET', path: '/visits', query: periodFields, handle: listVisits },
  ];
};
