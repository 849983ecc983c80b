import { visitState } from '@tidyround/domain/planning/visitState';
import { inTimeOrder, visitTimes } from '@tidyround/domain/planning/visits';
import { date, parse } from '@tidyround/domain/records/fields';
import { Refusal, refuseFields } from '@tidyround/domain/records/refusal';
import { daysBetween } from '@tidyround/domain/time/dates';
import { Router } from 'express';
import { z } from 'zod';
import { loadVisits } from './loadVisits.js';

const LONGEST_DAYS = 366;
const MOST_VISITS = 100_000;

const period = z.object({ from: date, to: date });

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
    state: visitState(visit, context),
  };
};

export const planningRoutes = ({ store, clock }) =>
  Router().get('/visits', async ({ caller, query }, res) => {
    const { from, to } = parse(period, query);
    refuseFields({
      to:
        to < from
          ? 'before_first_day'
          : daysBetween(from, to) > LONGEST_DAYS && 'out_of_range',
    });

    const items = await store.read(caller, async reader => {
      const visits = await loadVisits(reader, from, to);
      if (visits.length > MOST_VISITS) {
        throw new Refusal('too_large', { fields: { to: 'too_many' } });
      }
      const { records, decide } = reader;
      const context = { records, now: clock.now(), timeZone: caller.timeZone };
      const sorted = inTimeOrder(visits);
      return decide(() => sorted.map(visit => itemOf(visit, context)));
    });
    res.json({ items });
  });
