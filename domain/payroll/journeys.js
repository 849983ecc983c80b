import { roundToMinutes } from '../interventions/intervals.js';

// Someone who pauses and stops later leaves at the stop. Someone who pauses to
// work elsewhere leaves at the pause.
const getDepartureMs = (previous, next) => {
  const stopMs = Date.parse(previous.time.endedAt);
  return previous.endMs < stopMs && stopMs <= next.startMs
    ? stopMs
    : previous.endMs;
};

/**
 * Lists the `{ date, gapMin }` between work at one site and the next work at
 * another, on the date of the latter. `spans` are one person's `{ time, startMs, endMs }`.
 */
export const listJourneys = spans => {
  const ordered = [...spans].sort((a, b) => a.startMs - b.startMs);
  const journeys = [];
  for (let index = 1; index < ordered.length; index += 1) {
    const [previous, next] = [ordered[index - 1], ordered[index]];
    if (previous.time.siteId === next.time.siteId) continue;
    const gapMs = next.startMs - getDepartureMs(previous, next);
    if (gapMs <= 0) continue;
    journeys.push({ date: next.time.date, gapMin: roundToMinutes(gapMs) });
  }
  return journeys;
};
