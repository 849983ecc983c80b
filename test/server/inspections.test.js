import { isEditedSinceSigning } from '@tidyround/domain/quality/signedVersion';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { completeWork, planRework } from '../support/complaints.js';
import { test } from '../support/fixtures.js';
import { csv, importFile } from '../support/imports.js';
import { readPdf } from '../support/pdf.js';
import { jpeg } from '../support/pictures.js';
import { inspect, rated } from '../support/quality.js';

const SIGNATURE = { name: 'Dana Whitlock', path: 'M10 40L60 10L90 45' };
const DECLINED_SIGNATURE = { name: 'Dana Whitlock', declined: true };

const scheduleInspections = ({ manager, site }) =>
  manager.edit('sites', site.id, { inspectEveryDays: 30 });

const readLastCheckDate = async ({ otherSupervisor, site }) =>
  (await otherSupervisor.read(`/site-inspections/${site.id}`)).lastCheckedOn;

const editCheck = ({ supervisor }, { id }, fields) =>
  supervisor.edit('quality-checks', id, fields);

test('every lead knows the date of a site’s last check, however old it is', async ({
  company,
}) => {
  await inspect(company, { date: '2026-09-01' });
  await scheduleInspections(company);
  expect(await readLastCheckDate(company)).toBe('2026-09-01');
});

test('an import that edits a site keeps the date of its last check', async ({
  company,
}) => {
  await scheduleInspections(company);
  await inspect(company, { date: '2027-02-01' });
  await importFile(
    company.manager,
    'sites',
    csv('site,client', 'Harbour Point,New Owner'),
  );
  expect(await readLastCheckDate(company)).toBe('2027-02-01');
});

test('voiding the last check makes the previous one the last', async ({
  company,
}) => {
  await scheduleInspections(company);
  await inspect(company, { date: '2027-02-01' });
  await editCheck(company, await inspect(company), {
    voided: true,
    voidReason: 'Entered twice',
  });
  expect(await readLastCheckDate(company)).toBe('2027-02-01');
});

test('a site whose only check moves elsewhere was never checked', async ({
  company,
}) => {
  await scheduleInspections(company);
  const { id } = await company.manager.create('sites', {
    name: 'Maple School',
  });
  await editCheck(company, await inspect(company), {
    siteId: id,
    sectorId: id,
  });
  expect(await readLastCheckDate(company)).toBe(null);
});

test('an edit keeps the signed version', async ({ company }) => {
  const signed = await inspect(company, { signature: SIGNATURE });
  const edited = await editCheck(company, signed, { items: rated(5, 5, 5) });

  expect(edited).toMatchObject({
    score: 100,
    signature: { ...SIGNATURE, version: { score: 80, items: rated(5, 3, 4) } },
  });
  expect([signed, edited].map(isEditedSinceSigning)).toEqual([false, true]);
});

test('a signature that arrives after an edit covers what the client saw', async ({
  company,
}) => {
  const check = await inspect(company);
  await editCheck(company, check, { items: rated(5, 5, 5) });
  const signed = await editCheck(company, check, {
    signature: SIGNATURE,
    base: { items: check.items },
  });
  expect(signed.signature.version.score).toBe(80);
});

test('signing an edited check again keeps the earlier signature', async ({
  company,
}) => {
  const check = await inspect(company, { signature: SIGNATURE });
  await editCheck(company, check, { items: rated(5, 5, 5) });
  expect(
    await editCheck(company, check, { signature: SIGNATURE }),
  ).toMatchObject({
    signature: { version: { score: 100 } },
    earlierSignatures: [{ version: { score: 80 } }],
  });
});

test('a client who declined can still sign', async ({ company }) => {
  const check = await inspect(company, { signature: DECLINED_SIGNATURE });
  const { signature } = await editCheck(company, check, {
    signature: SIGNATURE,
  });
  expect([signature.path, signature.declined]).toEqual([
    SIGNATURE.path,
    undefined,
  ]);
});

test.for([
  ['signing again', SIGNATURE],
  ['declining', DECLINED_SIGNATURE],
])(
  '%s does not replace the signature of an unedited check',
  async ([, signature], { company }) => {
    const { id } = await inspect(company, { signature: SIGNATURE });
    const response = await company.supervisor.patch(`/quality-checks/${id}`, {
      signature,
    });
    expect(response.status).toBe(409);
  },
);

test('an agent does not read the version that was signed about a colleague', async ({
  company,
}) => {
  const check = await inspect(company, { signature: SIGNATURE });
  await editCheck(company, check, { agentId: company.colleague.id });
  expect(
    (await company.colleague.read(`/quality-checks/${check.id}`)).signature,
  ).toBe(null);
});

test.for([
  ['an empty path', { path: '' }, 'not_drawn'],
  ['markup', { path: '<svg><path d="M0 0L9 9"/></svg>' }, 'not_a_drawing'],
  ['a truncated path', { path: 'M10 40L60' }, 'not_a_drawing'],
  ['a single point', { path: 'M10 40L10 40' }, 'not_a_drawing'],
  ['moves alone', { path: 'M10 40M60 10' }, 'not_a_drawing'],
  ['a huge coordinate', { path: 'M0 0L1e999 5' }, 'not_a_drawing'],
  ['an oversized path', { path: `M0 0${'l1 1'.repeat(5000)}` }, 'too_detailed'],
  ['a refusal too', { declined: true }, 'signed_and_declined'],
])(
  'a signature with %s is refused',
  async ([, fields, expected], { company }) => {
    const { id } = await inspect(company);
    const { body } = await company.supervisor.patch(`/quality-checks/${id}`, {
      signature: { ...SIGNATURE, ...fields },
    });
    expect(body.error.fields.signature).toBe(expected);
  },
);

const readCheckPdf = async ({ supervisor }, { id }) =>
  (await readPdf(await supervisor.read(`/quality-checks/${id}/pdf`))).text;

test('the PDF of an edited check gives the signed score', async ({
  company,
}) => {
  const check = await inspect(company, { signature: SIGNATURE });
  await editCheck(company, check, { items: rated(5, 5, 5) });
  expect(await readCheckPdf(company, check)).toMatch(
    /100 \/ 100.*Dana Whitlock.*Edited since signing.*Score 80 \/ 100/,
  );
});

test('an agent’s PDF omits the version that was signed about a colleague', async ({
  company,
}) => {
  const check = await inspect(company, { signature: SIGNATURE });
  await editCheck(company, check, { agentId: company.colleague.id });
  const bytes = await company.colleague.read(`/quality-checks/${check.id}/pdf`);
  expect((await readPdf(bytes)).text).not.toContain(SIGNATURE.name);
});

test('a check’s PDF includes its rework and re-check', async ({ company }) => {
  const check = await inspect(company);
  await completeWork(
    company.agent,
    await planRework(company, { checkId: check.id }),
  );
  await inspect(company, { recheckOf: check.id, items: rated(5, 5, 4) });
  expect(await readCheckPdf(company, check)).toMatch(
    /Rework 4 March 2027 .* Done Re-check 4 March 2027 93 \/ 100/,
  );
});

/** Creates a signed check with one uploaded photo, then removes that photo from it. */
const removeSignedPhoto = async company => {
  const photoId = randomUUID();
  const check = await inspect(company, {
    photoIds: [photoId],
    signature: SIGNATURE,
  });
  await company.supervisor.upload(
    '/photos',
    { id: photoId, ownerType: 'quality', ownerId: check.id },
    await jpeg(8, 8),
  );
  await editCheck(company, check, { photoIds: [] });
  return { check, photoId };
};

test('a signed photo is kept when it is removed from the check', async ({
  company,
}) => {
  const { photoId } = await removeSignedPhoto(company);

  const response = await company.supervisor.get(`/photos/${photoId}/file`);

  expect(response.status).toBe(200);
});

test('a removed signed photo can be listed again', async ({ company }) => {
  const { check, photoId } = await removeSignedPhoto(company);

  await editCheck(company, check, { photoIds: [photoId] });

  expect(await company.supervisor.list('photos')).toMatchObject([
    { id: photoId, status: 'uploaded' },
  ]);
});
