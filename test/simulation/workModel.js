// What the simulated crew really does, and the minutes that this is worth.
// It is the oracle for hours, so it imports nothing from the product.

const MINUTE_MS = 60_000;
const SLOT_MIN = 120;

/** The start of each two-hour visit of a day, as an hour on the wall clock. */
export const START_HOURS = [8, 11, 14];

const generateVisitActions = (random, startHour) => {
  const start = startHour * 60 + random.between(-10, 10);
  const end = startHour * 60 + SLOT_MIN + random.between(-10, 10);
  const actions = [{ type: 'work', minute: start }];
  if (random.chance(0.6)) {
    const breakStart = start + random.between(20, 60);
    actions.push(
      { type: 'break', minute: breakStart },
      { type: 'work', minute: breakStart + random.between(5, 15) },
    );
  }
  const isForgotten = random.chance(0.05);
  return [...actions, { type: 'leave', minute: end, isForgotten }];
};

/**
 * Returns one day's actions in time order, as
 * `{ userId, startHour, type, minute, isForgotten? }`. `minute` counts from
 * midnight, and a forgotten action happens without a tap.
 */
export const generateDay = (random, userIds) =>
  userIds
    .flatMap(userId =>
      START_HOURS.flatMap(startHour =>
        generateVisitActions(random, startHour).map(action => ({
          ...action,
          userId,
          startHour,
        })),
      ),
    )
    .sort((a, b) => a.minute - b.minute);

/**
 * Returns `{ userId, startHour, workedMin, isOrdinary }` per person and visit.
 * `actions` are those of one day, with the `timeMs` at which each happened, and
 * `hasWrongClock` where the device that was tapped showed another time.
 */
export const getExpectedEntries = actions =>
  actions
    .filter(({ type }) => type === 'leave')
    .map(({ userId, startHour }) => {
      const day = actions.filter(action => action.userId === userId);
      const visit = day.filter(action => action.startHour === startHour);
      let workedMs = 0;
      visit.forEach(({ type, timeMs }, index) => {
        if (type === 'work') workedMs += visit[index + 1].timeMs - timeMs;
      });
      return {
        userId,
        startHour,
        workedMin: workedMs / MINUTE_MS,
        isOrdinary: !day.some(
          ({ isForgotten, hasWrongClock }) => isForgotten || hasWrongClock,
        ),
      };
    });
