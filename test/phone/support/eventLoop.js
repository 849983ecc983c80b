// The app runs on fake timers, and its native calls run one at a time. Time advances
// only when nothing else can happen, so no outcome depends on the machine's speed.

const { setImmediate } = globalThis;

const TIME_STEP_MS = 50;
const WAIT_TIMEOUT_MS = 5000;
const MAX_BUSY_TURNS = 1000;

let lastTask = Promise.resolve();
let scheduledCount = 0;
let monotonicOffsetMs = 0;

/** Runs `task` after every earlier task, and returns its result. */
export const enqueueTask = task => {
  scheduledCount += 1;
  const result = lastTask.then(() => new Promise(setImmediate)).then(task);
  lastTask = result.catch(() => {});
  return result;
};

Object.assign(globalThis, {
  // React schedules its renders with this.
  setImmediate: (...args) => {
    scheduledCount += 1;
    return setImmediate(...args);
  },
  // React Native's mock has no delay, so an animation would never let the time advance.
  requestAnimationFrame: callback =>
    setTimeout(() => callback(performance.now()), TIME_STEP_MS),
  // React Native's mock reads the real clock, by which React would slice its renders.
  performance: { now: () => Date.now() + monotonicOffsetMs },
});

/** Discards every pending timer, and sets the clock to `now`. */
export const resetTimers = now => {
  monotonicOffsetMs += Date.now() - now;
  jest.useFakeTimers({ now });
};

/** Resolves once no native call, render or due timer is left. */
export const waitForIdle = async () => {
  for (let turn = 0; turn < MAX_BUSY_TURNS; turn += 1) {
    const previousCount = scheduledCount;
    await lastTask;
    await new Promise(setImmediate);
    jest.advanceTimersByTime(0);
    await new Promise(setImmediate);
    if (scheduledCount === previousCount) return;
  }
  throw new Error(`The app is still busy after ${MAX_BUSY_TURNS} turns`);
};

export const advanceTime = async durationMs => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    jest.advanceTimersByTime(TIME_STEP_MS);
    await waitForIdle();
  }
};

/** Advances the time until `assertion` passes, and returns its result. */
export const waitFor = async assertion => {
  await waitForIdle();
  for (let elapsedMs = 0; ; elapsedMs += TIME_STEP_MS) {
    try {
      return await assertion();
    } catch (error) {
      if (elapsedMs >= WAIT_TIMEOUT_MS) throw error;
    }
    await advanceTime(TIME_STEP_MS);
  }
};
