import { expect } from '@playwright/test';
import { logComplaint, planRework } from '../support/complaints.js';
import { readPdf } from '../support/pdf.js';
import { inspect } from '../support/quality.js';
import { TODAY } from '../support/server.js';
import {
  addPhotos,
  button,
  downloadFile,
  goOffline,
  goOnline,
  shown,
  test,
  textbox,
} from './support.js';

test('rework completed offline with a photo becomes a complaint’s proof', async ({
  company,
  deviceOf,
}) => {
  const { agent, supervisor } = company;
  const complaint = await logComplaint(company);
  const rework = await planRework(company, { requestId: complaint.id });
  await agent.edit('interventions', rework.id, { status: 'in_progress' });

  const phone = await deviceOf(agent);
  await goOffline(phone);
  await button(phone, 'Complete').click();
  await button(phone, 'Gallery').waitFor();
  await button(phone, 'Complete').click();
  await expect(shown(phone, /or say below why there is none/)).toBeVisible();
  await addPhotos(phone, 1);
  await expect(shown(phone, '1 / 10')).toBeVisible();
  await button(phone, 'Complete').click();
  await goOnline(phone);
  await expect
    .poll(() => supervisor.list('photos'))
    .toMatchObject([{ status: 'uploaded' }]);

  const page = await deviceOf(supervisor);
  await page.goto(`/app/requests/${complaint.id}`);
  await expect(shown(page, 'Before and after')).toBeVisible();
  await button(page, 'Mark resolved').click();
  await button(page, 'Share proof').click();

  const { text, pictureSizes } = await readPdf(
    await downloadFile(page, 'Share PDF'),
  );
  expect(text).toContain('Resolved on');
  expect(pictureSizes).toHaveLength(1);
});

test('a client signs a check offline', async ({ company, deviceOf }) => {
  const { supervisor } = company;
  const { id } = await inspect(company);
  const page = await deviceOf(supervisor);
  await page.goto(`/app/quality/${id}`);
  await button(page, 'Ask the client to sign').waitFor();
  await goOffline(page);
  await button(page, 'Ask the client to sign').click();
  await textbox(page, 'Client’s name').fill('Dana Whitlock');

  const pad = page.getByRole('img', { name: 'Sign with a finger' });
  await pad.hover({ position: { x: 40, y: 100 } });
  await page.mouse.down();
  await pad.hover({ position: { x: 90, y: 40 } });
  await pad.hover({ position: { x: 160, y: 110 } });
  await page.mouse.up();
  await button(page, 'Sign').click();
  await expect(shown(page, 'Signed')).toBeVisible();

  await goOnline(page);
  await expect
    .poll(() => supervisor.read(`/quality-checks/${id}`))
    .toMatchObject({
      signature: {
        name: 'Dana Whitlock',
        path: expect.stringMatching(/^M40 100L.*L160 110$/),
      },
    });
});

test('an agent who cannot get in reports it and cancels the visit in one save', async ({
  company,
  deviceOf,
}) => {
  const { agent, supervisor, site, plan } = company;
  const { id } = await plan();
  const page = await deviceOf(agent);
  await page.goto(`/app/planning/${id}?date=${TODAY}`);
  await button(page, 'I can’t get in').click();
  await button(page, 'Save report').click();

  await expect
    .poll(() => supervisor.list('interventions'))
    .toMatchObject([
      { status: 'cancelled', cancelReason: 'No access', startedAt: null },
    ]);
  expect(await supervisor.list('reports')).toMatchObject([
    { title: 'No access', siteId: site.id, needsAction: true },
  ]);
});
