import { addPhotoRecords } from '../photos/attachments.js';
import { addLaterStarts } from '../planning/laterStarts.js';
import { canRead } from '../records/audience.js';
import { addAuditFields } from '../records/auditFields.js';
import { parse } from '../records/fields.js';
import { parseBody } from '../records/input.js';
import { checkListLimits } from '../records/listLimit.js';
import { buildPatch, mergeEdit } from '../records/mergeEdit.js';
import { authorize } from '../records/permissions.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { minutesBetween } from '../time/dates.js';
import { dateAt } from '../time/zone.js';
import { getExecutionTime } from './restoreWindow.js';
import { resolveCommand } from './routing.js';

const YEAR_MINUTES = 365 * 24 * 60;

// A device whose clock is ahead must not win every later conflict.
const clampToNow = (updatedAt, now) =>
  new Date(
    Math.max(0, Math.min(Date.parse(updatedAt), Date.parse(now))),
  ).toISOString();

// Work dated by a clock that was reset to 1970 would drop out of every list.
const getPlausibleTime = (time, now) =>
  minutesBetween(time, now) > YEAR_MINUTES ? now : time;

const requireRecord = (command, entity, context) => {
  const record = context.records.get(entity.name, context.id);
  const isVisible =
    record &&
    (canRead(entity, record, context) ||
      command.admits?.({ ...context, record }));
  if (!isVisible) throw new Refusal('not_found');
  return record;
};

const isSameInput = (command, existing, input) => {
  // The schema drops what the command added inside a field, such as a line's name.
  const storedFields = { ...input, ...buildPatch(existing, input).base };
  const storedInput = command.schema.safeParse(storedFields).data ?? existing;
  return Object.keys(buildPatch(storedInput, input).base).length === 0;
};

const applyCreate = (command, entity, context) => {
  const { records, input } = context;
  const existing = records.get(entity.name, input.id);
  if (!existing) return { id: input.id, ...command.apply(context) };

  refuseFields({ id: !canRead(entity, existing, context) && 'taken' });
  if (!isSameInput(command, existing, input)) {
    throw new Refusal('changed', { current: existing });
  }
  return { id: existing.id };
};

const applyChange = (command, { sets }, context) => {
  const { id, record, input, base, claimedTime: time } = context;
  if (command.skipsConflictCheck) return { id, ...command.apply(context) };

  const { merged, replaced } = mergeEdit({ record, input, base, time, sets });
  // Parsed again, because two merged lists can exceed a limit together.
  const mergedInput = parse(command.schema, merged);
  const effects = command.apply({ ...context, input: mergedInput, replaced });
  return { id, replaced, ...effects };
};

/**
 * The path of every write, on a device and on the server: parse, authorise,
 * merge, apply. It has no side effects, and throws a Refusal for a refused write.
 *
 * @param {import('../records/types.js').Write} write
 * @returns {import('../records/types.js').Outcome}
 */
export const executeCommand = (
  write,
  { records, actor, timeZone, now, figures, restoreWindow },
) => {
  const { entity, id, command } = resolveCommand(write);
  const {
    updatedAt = now,
    base,
    input,
    unknownFields,
  } = parseBody(command, write.body);
  const claimedTime = clampToNow(updatedAt, now);
  const time = getPlausibleTime(claimedTime, now);
  const executionTime = getExecutionTime(command, { time, now, restoreWindow });
  const context = {
    records,
    actor,
    timeZone,
    now: executionTime,
    today: dateAt(executionTime, timeZone),
    isRewound: executionTime !== now,
    time,
    claimedTime,
    deviceTime: updatedAt,
    key: write.key,
    id,
    base,
    input,
    figures,
  };

  const isCreate = command.method === 'POST';
  if (!isCreate) context.record = requireRecord(command, entity, context);
  authorize(command, context);
  refuseFields(unknownFields);
  const commandEffects = isCreate
    ? applyCreate(command, entity, context)
    : applyChange(command, entity, context);
  const effects = context.isRewound
    ? addLaterStarts(commandEffects, context, dateAt(now, timeZone))
    : commandEffects;
  checkListLimits(effects, context);

  return {
    command: command.name,
    entity: entity.name,
    ...addAuditFields(addPhotoRecords(effects, context), context),
  };
};
