import { addDays, countDaysBetween } from '@tidyround/domain/time/dates';
import { getLastMonth, getMonthPeriod } from '@tidyround/domain/time/months';
import { dateAt, instantOf } from '@tidyround/domain/time/zone';
import { findZoneName } from '@tidyround/domain/time/zoneData';
import { randomUUID } from 'node:crypto';
import { createContext } from '../../server/createContext.js';
import { uploadPhoto } from '../../server/photos/upload.js';
import { drawPicture } from './pictures.js';

/** Park and Miller's generator: the same demo every time. */
export const seededRandom = seed => {
  let state = seed;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const between = (low, high) => low + Math.floor(next() * (high - low + 1));
  return {
    between,
    chance: odds => next() < odds,
    oneOf: items => items[between(0, items.length - 1)],
  };
};

export const MIN_HISTORY_DAYS = 56;

const MIN_CLOSED_MONTH_DAYS = 14;

/** The history covers last month, and at least the end of the month before, which gets closed. */
const countHistoryDays = today => {
  const { from } = getMonthPeriod(getLastMonth(today));
  return Math.max(
    MIN_HISTORY_DAYS,
    countDaysBetween(from, today) + MIN_CLOSED_MONTH_DAYS,
  );
};

/** Runs the real commands as any person at any past time, on a clock of its own. */
export const createStudio = async services => {
  const timeZone =
    findZoneName(Intl.DateTimeFormat().resolvedOptions().timeZone) ?? 'UTC';
  const now = services.clock?.now() ?? new Date().toISOString();
  const today = dateAt(now, timeZone);
  let time = now;
  const context = await createContext({
    ...services,
    clock: { now: () => time },
  });

  const callerOf = actor => ({ actor, reach: [actor.id], timeZone });
  const travelTo = instant => (time = instant < now ? instant : now);

  const write = async (actor, instant, method, path, body) => {
    travelTo(instant);
    const [result] = await context.store.write(callerOf(actor), [
      { method, path, body },
    ]);
    if (result.status >= 300) {
      throw new Error(
        `The demo's ${method} ${path} gave ${JSON.stringify(result.body)}`,
      );
    }
    return result.body;
  };

  return {
    context,
    timeZone,
    now,
    today,
    historyDays: countHistoryDays(today),
    travelTo,
    callerOf,
    random: seededRandom(20_270_104),

    /** The date `days` from today. */
    day: days => addDays(today, days),

    /** The instant `days` from today, at a time of day. */
    at: (days, timeOfDay) =>
      instantOf(addDays(today, days), timeOfDay, timeZone),

    list: (actor, entity, match) =>
      context.store.read(callerOf(actor), ({ findRecords }) =>
        findRecords(entity, match),
      ),

    create: (actor, instant, entity, fields) =>
      write(actor, instant, 'POST', `/${entity}`, fields),

    edit: (actor, instant, entity, id, fields) =>
      write(actor, instant, 'PATCH', `/${entity}/${id}`, fields),

    /** Calls `createOwner(photoIds)`, then uploads a drawing of each named scene. */
    withPictures: async (actor, ownerType, scenes, createOwner) => {
      const ids = scenes.map(() => randomUUID());
      const owner = await createOwner(ids);
      // An inspector reads a check through the agent whom it is about.
      const caller = { ...callerOf(actor), reach: [owner.agentId ?? actor.id] };
      for (const [index, id] of ids.entries()) {
        const body = { id, ownerType, ownerId: owner.id };
        const file = { buffer: await drawPicture(scenes[index]) };
        await uploadPhoto(context, { caller, body, file });
      }
      return owner;
    },
  };
};
