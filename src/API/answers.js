import { z } from 'zod';

// A later server may add fields, so a record is known by its id alone.
export const recordAnswer = z.custom(value => typeof value?.id === 'string');

export const emptyAnswer = z.literal(['', null, undefined]);

export const refusalAnswer = z.object({
  error: z.object({
    code: z.string(),
    reason: z.string().optional(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
  current: recordAnswer.optional(),
});

export const healthAnswer = z.object({ status: z.literal('ok') });

export const signInAnswer = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  deliveryToken: z.string().optional(),
  epoch: z.string().optional(),
  user: recordAnswer,
  timeZone: z.string(),
  serverTime: z.iso.datetime(),
});

export const recoveryAnswer = z.object({ sendsCodes: z.boolean() });

export const batchAnswer = z.object({
  results: z.array(z.object({ status: z.int(), body: z.any() })).min(1),
});

export const deliveryAnswer = z.object({
  statuses: z.array(z.int().nullable()).min(1),
});

export const syncAnswer = z.object({
  changes: z.record(z.string(), z.array(recordAnswer)),
  removed: z.record(z.string(), z.array(z.string())),
  cursor: z.string(),
  more: z.boolean(),
  reset: z.boolean(),
  serverTime: z.iso.datetime(),
});

export const listAnswer = z.object({
  items: z.array(recordAnswer),
  updatedSince: z.string(),
  more: z.boolean(),
});

export const itemsAnswer = z.looseObject({ items: z.array(z.looseObject({})) });
