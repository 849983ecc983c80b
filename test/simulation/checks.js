import { isResendable } from '@tidyround/domain/commands/durability';
import { reaches } from '@tidyround/domain/people/roles';
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { BATCH_LIMIT } from '../../server/records/store.js';
import { selectMe, selectRecords } from '../../src/Redux/selectors.js';
import { getExpectedEntries } from './workModel.js';

const freshPull = async person => {
  const found = {};
  for (let page = { more: true, cursor: '' }; page.more;) {
    page = await person.read(`/sync?cursor=${page.cursor}`);
    for (const [entity, records] of Object.entries(page.changes)) {
      records.forEach(record => (found[`${entity}/${record.id}`] = record));
    }
  }
  return found;
};

const cacheOf = user =>
  Object.fromEntries(
    Object.entries(user.state().records.snapshot).flatMap(([entity, rows]) =>
      [...rows].map(([id, record]) => [`${entity}/${id}`, record]),
    ),
  );

export const checkCache = async user => {
  const [cached, fresh] = [cacheOf(user), await freshPull(user.person)];
  for (const name of Object.keys({ ...cached, ...fresh })) {
    assert.deepEqual(
      cached[name],
      fresh[name],
      `A cache differs from a fresh pull, in ${name}`,
    );
  }
};

// A restore undoes team moves for good, and an incident can be withdrawn before its rework is resent.
const isStillPlannable = ({ agentIds = [], requestId }, state) => {
  const records = selectRecords(state);
  return (
    agentIds.every(agentId => reaches(records, selectMe(state), agentId)) &&
    (!requestId || Boolean(records.get('requests', requestId)))
  );
};

// Work that lacks no other device's record, and so can meet no conflict.
const isIndependentWork = ({ command, body }, state) =>
  (command === 'createAdHoc' && isStillPlannable(body, state)) ||
  (command === 'createReport' && !body.interventionId);

/**
 * What a restore undid must be accepted again: all of the crew's taps, and all independent
 * field work. Another write may instead be refused, if its device shows that. Returns the
 * number that were accepted again.
 */
export const checkResends = ({ witness, person, state, outbox }, { crew }) => {
  let resentCount = 0;
  for (const [key, write] of witness.undoneWrites) {
    const [status] = witness.verdicts.get(key)?.statuses ?? [];
    const mustBeAccepted =
      (crew.people.includes(person) && write.body.deviceId) ||
      isIndependentWork(write, state());
    if (mustBeAccepted && !(status < 300)) {
      const { refused, deferred } = outbox();
      const details = JSON.stringify({ write, status, refused, deferred });
      assert.fail(`A restore lost an acknowledged write: ${details}`);
    }
    if (status < 300) resentCount++;
  }
  return resentCount;
};

const ANSWER_COMMANDS = ['confirmAppointment', 'askAnotherTime'];

/** Whether a later answer replaces the refused `write`, or a refused creation holds its fields. */
const isSuperseded = (write, savedWrites, refusedWrites) => {
  const isSameRecord = ({ recordId }) => recordId === write.recordId;
  const laterWrites = savedWrites
    .slice(savedWrites.indexOf(write) + 1)
    .filter(isSameRecord);
  if (ANSWER_COMMANDS.includes(write.command))
    return laterWrites.some(({ command }) => command === write.command);

  const creation = refusedWrites
    .filter(isSameRecord)
    .find(({ method }) => method === 'POST');
  const { base, updatedAt, ...fields } = write.body;
  return (
    write.method === 'PATCH' &&
    Boolean(creation) &&
    Object.entries(fields).every(
      ([name, value]) =>
        isDeepStrictEqual(creation.body[name], value) ||
        laterWrites.some(({ body }) => name in body),
    )
  );
};

/** Whether the server accepted `write` under another key, with at most its `requestId` cleared. */
const wasSentWithoutSource = ({ path, body }, verdicts) =>
  [...verdicts.values()].some(
    ({ write, statuses }) =>
      [...statuses][0] < 300 &&
      write.path === path &&
      isDeepStrictEqual(
        { ...write.body, requestId: null },
        { ...body, requestId: null },
      ),
  );

export const checkWrites = user => {
  const {
    savedWrites,
    verdicts,
    unstoredRefusals,
    undoneWrites,
    serverErrors,
  } = user.witness;
  const { refused, deferred } = user.outbox();
  const rejectedIds = new Set([...refused, ...deferred].map(({ id }) => id));
  assert.deepEqual(serverErrors, [], 'The server failed');

  for (const [key, write] of savedWrites) {
    if (undoneWrites.has(key) && !isResendable(undoneWrites.get(key))) continue;
    const statuses = [...(verdicts.get(key)?.statuses ?? [])];
    assert.ok(
      statuses.length > 0 || unstoredRefusals.has(key),
      'A saved write never reached the server',
    );
    assert.ok(statuses.length <= 1, 'A repeated write was run again');
    const isRefused = statuses.length === 0 || statuses[0] >= 300;
    if (isRefused && wasSentWithoutSource(write, verdicts)) continue;
    if (isRefused && isSuperseded(write, [...savedWrites.values()], refused))
      continue;
    assert.equal(
      rejectedIds.has(write.id),
      isRefused,
      '"Not sent" differs from what was refused',
    );
  }
};

/** Sends every write once more, long after its time. Nothing may change. */
export const checkRepeats = async (user, { server, company }) => {
  const clock = async () =>
    (
      await server.pool.query('select stamp from clocks where org_id = $1', [
        company.orgId,
      ])
    ).rows;
  const writes = [...user.witness.verdicts.values()]
    .map(({ write }) => write)
    .slice(-BATCH_LIMIT);
  const before = await clock();
  assert.equal((await user.person.post('/batch', { writes })).status, 200);
  assert.deepEqual(await clock(), before, 'A repeated write was run again');
};

/** Gives the number of photos, all of which have arrived. */
export const checkPhotos = async ({ server, company }) => {
  const photos = await company.manager.list('photos');
  for (const { status, objectKey } of photos) {
    assert.equal(status, 'uploaded', 'A photo never arrived');
    assert.ok((await server.photoStore.get(objectKey)).length > 0);
  }
  return photos.length;
};

/**
 * Each of the crew's entries must equal the real work or be flagged, and an
 * ordinary one must have no flag. Returns the number of ordinary entries.
 */
export const checkHours = async (workDay, { company, crew }) => {
  const { date, assignmentIds, pastActions } = workDay;
  const { items } = await company.manager.read(
    `/hours?from=${date}&to=${date}&siteId=${crew.siteId}`,
  );
  const expectedEntries = getExpectedEntries(pastActions);
  assert.equal(items.length, expectedEntries.length);

  for (const expected of expectedEntries) {
    const entry = items.find(
      ({ userId, interventionId }) =>
        userId === expected.userId &&
        interventionId.startsWith(assignmentIds.get(expected.startHour)),
    );
    const details = JSON.stringify({ expected, entry });
    const isEqual = Math.abs(entry.workedMin - expected.workedMin) <= 1;
    const isFlagged = entry.flags.length > 0;
    assert.ok(
      expected.isOrdinary ? isEqual && !isFlagged : isEqual || isFlagged,
      `Hours differ from the real work: ${details}`,
    );
  }
  return expectedEntries.filter(({ isOrdinary }) => isOrdinary).length;
};
