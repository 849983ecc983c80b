import { expandVisits, visitTimes } from '@tidyround/domain/planning/visits';
import { addMinutes } from '@tidyround/domain/time/dates';
import { HISTORY_DAYS } from './rounds.js';
import { addExtraJobs } from './work/extraJobs.js';
import { addIncidents } from './work/incidents.js';
import { planAroundNow } from './work/rightNow.js';
import { addSiteLabel } from './work/siteLabel.js';
import { ordinaryTaps, sendTaps } from './work/taps.js';

const MISSED_ODDS = 0.015;

/** Works the rounds from 8 weeks ago up to this minute, and gives their `interventions`. */
export const addWork = async demo => {
  const { context, callerOf, people, random, day, today, now, timeZone } = demo;
  const read = entity =>
    context.store.read(callerOf(people.elise), ({ findRecords }) =>
      findRecords(entity),
    );
  const visitsOf = (assignments, from) =>
    expandVisits(assignments, from, day(1)).map(visit => ({
      ...visit,
      ...visitTimes(visit, timeZone),
    }));

  const rounds = visitsOf(demo.assignments, day(-HISTORY_DAYS));
  const { extraAssignments, unstarted } = await planAroundNow(demo, rounds);
  const incidents = await addIncidents(demo, rounds);
  const worked = [...rounds, ...visitsOf(extraAssignments, day(-1))].filter(
    visit =>
      addMinutes(visit.startsAt, -10) < now &&
      ![...unstarted, ...incidents].includes(visit) &&
      !(visit.date < day(-1) && random.chance(MISSED_ODDS)),
  );

  const label = await addSiteLabel(demo);
  const sectors = await read('sectors');
  const tasksOf = ({ assignment }) =>
    sectors.find(({ id }) => id === assignment.sectorId).tasks;
  for (const person of Object.values(people)) {
    const taps = worked
      .filter(({ assignment }) => assignment.agentIds.includes(person.id))
      .flatMap(visit =>
        ordinaryTaps(visit, tasksOf(visit), { random, today, label }),
      );
    await sendTaps(demo, person, taps);
  }
  await addExtraJobs(demo);

  const interventions = await read('interventions');
  interventions.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  return { interventions };
};
