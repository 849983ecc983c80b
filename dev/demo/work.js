import { expandVisits, visitTimes } from '@tidyround/domain/planning/visits';
import { addMinutes } from '@tidyround/domain/time/dates';
import { getMonth } from '@tidyround/domain/time/months';
import { addExtraJobs } from './work/extraJobs.js';
import { addIncidents } from './work/incidents.js';
import { planAroundNow } from './work/rightNow.js';
import { addSiteCodes } from './work/siteCodes.js';
import { buildOrdinaryTaps, sendTaps } from './work/taps.js';

const MISSED_ODDS = 0.015;

const listOpenVisits = ({ day, timeZone, isClosed }, assignments, from) =>
  expandVisits(assignments, from, day(1))
    .filter(visit => !isClosed(visit))
    .map(visit => ({ ...visit, ...visitTimes(visit, timeZone) }));

// Its running clock would prevent the close of last month.
const isStillRunningFromLastMonth = ({ date, endsAt }, { now, today }) =>
  getMonth(date) < getMonth(today) && addMinutes(endsAt, 60) > now;

/** Works the rounds from the start of the history up to this minute, and returns their `interventions`. */
export const addWork = async demo => {
  const { list, people, random, day, today, now, historyDays } = demo;
  const getScannedCode = await addSiteCodes(demo);
  const rounds = listOpenVisits(demo, demo.assignments, day(-historyDays));
  const { extraAssignments, unstarted } = await planAroundNow(demo, rounds);
  const incidents = await addIncidents(demo, rounds);
  const workedVisits = [
    ...rounds,
    ...listOpenVisits(demo, extraAssignments, day(-1)),
  ].filter(
    visit =>
      addMinutes(visit.startsAt, -10) < now &&
      ![...unstarted, ...incidents].includes(visit) &&
      !isStillRunningFromLastMonth(visit, demo) &&
      !(visit.date < day(-1) && random.chance(MISSED_ODDS)),
  );

  const sectors = await list(people.elise, 'sectors');
  const absences = await list(people.elise, 'requests', {
    outcome: 'accepted',
  });
  const getTasks = ({ assignment }) =>
    sectors.find(({ id }) => id === assignment.sectorId).tasks;
  const isOnDuty = ({ id }, { assignment, date }) =>
    assignment.agentIds.includes(id) &&
    !absences.some(
      ({ authorId, firstDay, lastDay }) =>
        authorId === id && firstDay <= date && date <= lastDay,
    );
  for (const person of Object.values(people)) {
    const taps = workedVisits
      .filter(visit => isOnDuty(person, visit))
      .flatMap(visit =>
        buildOrdinaryTaps(visit, getTasks(visit), {
          random,
          today,
          getScannedCode,
        }),
      );
    await sendTaps(demo, person, taps);
  }
  await addExtraJobs(demo);

  const interventions = await list(people.elise, 'interventions');
  interventions.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  return { interventions };
};
