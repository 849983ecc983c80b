import { findOverlappingVisit } from '../planning/overlaps.js';
import { isOneOff } from '../planning/parts.js';
import { isRepeating } from '../planning/visits.js';

/** A row with nobody on it matches any crew: its series may have been staffed since. */
const sharesAgent = ({ agentIds }, part) =>
  agentIds.length === 0 ||
  agentIds.some(
    id => part.agentIds.includes(id) || part.formerAgentIds.includes(id),
  );

const wasNeverStaffed = ({ agentIds, formerAgentIds }) =>
  agentIds.length + formerAgentIds.length === 0;

const isOverlapping = (plan, version) =>
  plan.sectorId === version.sectorId &&
  findOverlappingVisit(plan, { ...version, skippedDates: [] });

/** Returns `part` with each combination of the slots and schedules that it has had. */
export const listVersions = part =>
  [{}, ...part.formerSlots].flatMap(slot =>
    [{}, ...part.formerSchedules].map(schedule => ({
      ...part,
      ...slot,
      ...schedule,
    })),
  );

const getDayKey = ({ sectorId, date }) => `${sectorId} ${date}`;

const ANY_CREW = 'any';
const NO_CREW = 'none';

/** Finds the assignments that a planning row may describe. */
export const createSeriesIndex = records => {
  const seriesIdsByKey = new Map();

  // Indexed by agent, and one-offs by date, so that a long roster is not compared pairwise.
  const add = part => {
    const crewKeys = wasNeverStaffed(part)
      ? [NO_CREW]
      : [...part.agentIds, ...part.formerAgentIds];
    for (const version of listVersions(part)) {
      const sectorKey = isOneOff(part) ? getDayKey(version) : version.sectorId;
      for (const crewKey of [ANY_CREW, ...crewKeys]) {
        const key = `${sectorKey} ${crewKey}`;
        if (!seriesIdsByKey.has(key)) seriesIdsByKey.set(key, new Set());
        seriesIdsByKey.get(key).add(part.seriesId);
      }
    }
  };
  records.all('assignments').forEach(add);

  /** Returns one part of each series of the same agents that overlaps `plan`, or once did. */
  const findOverlapping = plan => {
    const crewKeys =
      plan.agentIds.length > 0 ? [...plan.agentIds, NO_CREW] : [ANY_CREW];
    const seriesIds = [plan.sectorId, getDayKey(plan)]
      .flatMap(sectorKey => crewKeys.map(crewKey => `${sectorKey} ${crewKey}`))
      .flatMap(key => [...(seriesIdsByKey.get(key) ?? [])]);
    const parts = [...new Set(seriesIds)]
      .flatMap(seriesId => records.where('assignments', { seriesId }))
      .filter(part => isRepeating(part) || isOneOff(part));
    const ownParts = parts.filter(part => sharesAgent(plan, part));
    const matches =
      [
        ownParts.filter(part =>
          listVersions(part).some(version => isOverlapping(plan, version)),
        ),
        parts.filter(
          part => wasNeverStaffed(part) && isOverlapping(plan, part),
        ),
      ].find(found => found.length > 0) ?? [];
    return [...new Map(matches.map(part => [part.seriesId, part])).values()];
  };

  return { add, findOverlapping };
};
