import { inferCommandName } from '@tidyround/domain/commands/inferCommandName';
import {
  upgradeIntervention,
  upgradeWorkTime,
} from '@tidyround/domain/interventions/upgrade';
import { DEFAULT_SETTINGS } from '@tidyround/domain/people/organizations';
import { addStaffNumberKey } from '@tidyround/domain/people/staffNumbers';
import {
  upgradeAssignments,
  upgradePartId,
} from '@tidyround/domain/planning/format1';
import { buildPath } from '@tidyround/domain/records/write';
import { upgradeRequest } from '@tidyround/domain/requests/format1';
import { CACHE, splitIntoChunks } from './keyValueStorage.js';

const mapRecords = upgradeRecord => records =>
  records.map(record => upgradeRecord(record));

/**
 * By entity, a function from the records that format 1 cached to today's. It is
 * built on use, so that an ordinary launch loads none of these modules.
 */
const getRecordUpgrades = () => ({
  appointments: mapRecords(record => ({ timeReply: null, ...record })),
  assignments: upgradeAssignments,
  interventions: mapRecords(upgradeIntervention),
  'quality-checks': mapRecords(check => ({
    voided: false,
    voidReason: null,
    signature: null,
    earlierSignatures: [],
    sharedWithClient: false,
    ...check,
  })),
  reports: mapRecords(report => ({
    history: [],
    siteId: null,
    visit: null,
    needsAction: false,
    handledAt: null,
    handledBy: null,
    sharedWithClient: false,
    ...report,
  })),
  requests: mapRecords(upgradeRequest),
  'site-instructions': mapRecords(instructions => ({
    photoIds: [],
    translations: [],
    revision: 0,
    ...instructions,
  })),
  sites: mapRecords(site => ({
    inspectEveryDays: null,
    closedOnHolidays: false,
    closedOnHolidaysSince: null,
    closedOnHolidaysUntil: null,
    hasCode: false,
    ...site,
  })),
  teams: mapRecords(team => ({ active: true, ...team })),
  users: mapRecords(user =>
    addStaffNumberKey({ formerTeams: [], lastDay: null, ...user }),
  ),
  'work-times': mapRecords(upgradeWorkTime),
  organizations: mapRecords(record => ({ ...DEFAULT_SETTINGS, ...record })),
});

const upgradeRecords = entries => {
  const upgrades = getRecordUpgrades();
  const recordsByEntity = {};
  entries.forEach(({ entity, record }) =>
    (recordsByEntity[entity] ??= []).push(record),
  );
  return Object.entries(recordsByEntity).flatMap(([entity, records]) =>
    (upgrades[entity]?.(records) ?? records).map(record => ({
      entity,
      id: record.id,
      record,
    })),
  );
};

const listAssignmentIds = (cache, writes) => [
  ...(cache.buildSnapshot().assignments?.keys() ?? []),
  ...writes
    .filter(
      ({ method, entity }) => method === 'POST' && entity === 'assignments',
    )
    .map(({ body }) => body.id),
];

/** Replaces the ids of series parts that an earlier queued write creates. */
const upgradePartIds = (write, assignmentIds) => {
  const { method, entity, path, recordId, body } = write;
  const upgradeId = id => upgradePartId(id, assignmentIds);
  if (method === 'PATCH' && entity === 'assignments') {
    return {
      ...write,
      path: buildPath(entity, upgradeId(path.split('/').at(-1))),
      recordId: upgradeId(recordId),
    };
  }
  if (!body.assignmentId) return write;
  return {
    ...write,
    body: { ...body, assignmentId: upgradeId(body.assignmentId) },
  };
};

const upgradeWrite = (write, assignmentIds) => ({
  ...upgradePartIds(write, assignmentIds),
  command: inferCommandName(write),
  queuedAt: write.body.updatedAt,
});

/** Moves format 1's cache into `cache`, in memory, and returns the keys that held it. */
const importCache = async ({ keyValueStorage, keyOf }, cache) => {
  const indexKey = keyOf(CACHE, 'index');
  const index = await keyValueStorage.get(indexKey);
  if (!index) return [];

  const keys = [keyOf(CACHE, 'syncedAt')];
  for (let number = 0; number < index.count; number++) {
    keys.push(keyOf(CACHE, `bucket ${number}`));
  }
  const [syncedAt = null, ...buckets] = await keyValueStorage.getMany(keys);
  if (!cache.getRevision() && buckets.every(Boolean)) {
    cache.applyPage({
      changes: upgradeRecords(buckets.flat()),
      reset: true,
      more: false,
      cursor: index.cursor,
      serverTime: syncedAt,
    });
  }
  // The index goes last, so that an interrupted removal is repeated.
  return [...keys, indexKey];
};

/**
 * Converts one user's cache and queue from storage format 1, and returns the queue.
 * Photos, drafts and settings have the same shape in both formats. If the result
 * cannot be stored, it is used from memory and the next launch converts it again.
 */
export const migrateFormat1 = async (context, cache, storedWrites) => {
  const { keyValueStorage, keyOf, reportError } = context;
  const oldCacheKeys = await importCache(context, cache);
  const oldWrites = storedWrites.filter(({ command }) => !command);
  if (oldCacheKeys.length + oldWrites.length === 0) return storedWrites;

  const assignmentIds = listAssignmentIds(cache, storedWrites);
  const upgradedWrites = oldWrites.map(write =>
    upgradeWrite(write, assignmentIds),
  );
  try {
    for (const writes of splitIntoChunks(upgradedWrites)) {
      await keyValueStorage.set(
        writes.map(write => [keyOf('write', write.id), write]),
      );
    }
    if (oldCacheKeys.length > 0) {
      await cache.save();
      await keyValueStorage.remove(oldCacheKeys);
    }
  } catch (error) {
    reportError(error);
  }
  return storedWrites.filter(({ command }) => command).concat(upgradedWrites);
};
