import { z } from 'zod';
import { withPhotoRecords } from '../photos/attachments.js';
import { minutesBetween } from '../time/dates.js';
import { dateAt } from '../time/zone.js';
import { canRead } from '../records/audience.js';
import { addAuditFields } from '../records/auditFields.js';
import { anyInstant, parse } from '../records/fields.js';
import { buildPatch, mergeEdit } from '../records/mergeEdit.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { resolveCommand } from './routing.js';

const envelope = z.object({
  updatedAt: anyInstant.optional(),
  base: z.looseObject({}).optional(),
});

const NEVER_EDITED = [
  ...Object.keys(envelope.shape),
  ...['id', 'orgId', 'createdAt', 'updatedBy', 'authorId', 'score'],
];

// A wrong clock must not win every later conflict.
const capped = (updatedAt, now) =>
  new Date(
    Math.max(0, Math.min(Date.parse(updatedAt), Date.parse(now))),
  ).toISOString();

const YEAR_MINUTES = 365 * 24 * 60;

// Work dated by a clock that fell back to 1970 would drop out of every list.
const believable = (time, now) =>
  minutesBetween(time, now) > YEAR_MINUTES ? now : time;

const authorise = (command, context) => {
  if (!command.allows(context)) throw new Refusal('forbidden');
};

const create = (command, entity, context) => {
  const { records, input } = context;
  const existing = records.get(entity.name, input.id);
  authorise(command, context);
  if (!existing) return { id: input.id, ...command.apply(context) };

  refuseFields({ id: !canRead(entity, existing, context) && 'taken' });
  // The schema drops what a command added inside a field, such as a line's name.
  const { base } = buildPatch(existing, input);
  const sent = command.schema.safeParse({ ...input, ...base }).data ?? existing;
  const isRepeat = Object.keys(buildPatch(sent, input).base).length === 0;
  if (!isRepeat) throw new Refusal('changed', { current: existing });
  return { id: existing.id };
};

const change = (command, entity, context) => {
  const { records, id, input, base, claimedTime: time } = context;
  const record = command.target
    ? command.target(context)
    : records.get(entity.name, id);
  const found = { ...context, record };
  const isKnown =
    record && (canRead(entity, record, context) || command.admits?.(found));
  if (!isKnown) throw new Refusal('not_found');

  authorise(command, found);
  if (command.skipsConflictCheck) return { id, ...command.apply(found) };

  const { sets } = entity;
  const { merged, replaced } = mergeEdit({ record, input, base, time, sets });
  // Parsed again, because two merged lists can pass a limit together.
  const settled = { ...found, input: parse(command.schema, merged), replaced };
  return { id, replaced, ...command.apply(settled) };
};

// Dropping a misspelt field in silence would lose what it held.
const refuseStrayFields = (body, schema) =>
  refuseFields(
    Object.fromEntries(
      Object.keys(body)
        .filter(name => !NEVER_EDITED.includes(name))
        .filter(name => !Object.hasOwn(schema.shape, name))
        .slice(0, 20)
        .map(name => [name, 'not_editable']),
    ),
  );

/**
 * The one path of every write, on the phone and on the server. Gives
 * `{ entity, id, save, remove, notices, replaced }`, or throws a Refusal.
 * It changes nothing itself, so it is safe to run again.
 */
export const executeCommand = (write, { records, actor, timeZone, now }) => {
  const { entity, id, command } = resolveCommand(write);
  const { updatedAt = now, base } = parse(envelope, write.body);
  const claimedTime = capped(updatedAt, now);
  const context = {
    records,
    actor,
    timeZone,
    today: dateAt(now, timeZone),
    time: believable(claimedTime, now),
    claimedTime,
    key: write.key,
    id,
    base,
    input: parse(command.schema, write.body),
  };

  const outcome = (id ? change : create)(command, entity, context);
  if (id) refuseStrayFields(write.body, command.schema);
  return {
    entity: entity.name,
    ...addAuditFields(withPhotoRecords(outcome, context), context),
  };
};
