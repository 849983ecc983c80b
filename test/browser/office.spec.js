import { expect } from '@playwright/test';
import { csv } from '../support/imports.js';
import { readPdf } from '../support/pdf.js';
import { admin } from '../support/processes.js';
import { START } from '../support/server.js';
import {
  DESK,
  button,
  chooseFile,
  downloadFile,
  goOffline,
  goOnline,
  shown,
  signIn,
  test,
  textbox,
} from './support.js';

const runCreateOrg = async server => {
  const args =
    'create-org --name Clearview --time-zone Europe/Paris --login owner --display-name Olga --json';
  const { stdout } = await admin(server, ...args.split(' '));
  const slip = JSON.parse(stdout);
  // The CLI sets the password's expiry by the real clock, not the test server's.
  await server.pool.query(
    `update accounts set temporary_until = '2099-01-01' where user_id = $1`,
    [slip.userId],
  );
  return slip;
};

const signInWithSlip = async (page, slip) => {
  await signIn(page, slip, slip.temporaryPassword);
  await textbox(page, 'New password').fill('my own password');
  await button(page, 'Save password').click();
};

const uploadCsv = (page, ...lines) =>
  chooseFile(page, 'list.csv', csv(...lines));

test('a new organisation goes from its spreadsheets to a first visit and its hours', async ({
  server,
  deviceOf,
}) => {
  const ownerSlip = await runCreateOrg(server);
  server.clock.set(START);
  const managerPage = await deviceOf(null, DESK);
  await signInWithSlip(managerPage, ownerSlip);

  await button(managerPage, /^Add your people/).click();
  await uploadCsv(managerPage, 'Nom;Rôle;Matricule', 'Zoé Bœuf;patronne;007');
  await expect(
    shown(managerPage, 'Write agent, supervisor or manager.'),
  ).toBeVisible();
  await uploadCsv(managerPage, 'Nom;Rôle;Matricule', 'Zoé Bœuf;agente;007');
  await button(managerPage, 'Import 1 row').click();
  const slipPdf = await readPdf(
    await downloadFile(managerPage, 'Print or share the slip'),
  );
  await button(managerPage, 'Done').click();

  await button(managerPage, /^Add your sites/).click();
  await uploadCsv(managerPage, 'Site', 'Town hall');
  await button(managerPage, 'Import 1 row').click();
  await button(managerPage, 'Done').click();

  await button(managerPage, /^Plan the first week/).click();
  await uploadCsv(
    managerPage,
    'Site;Agent;Date;Début;Fin',
    'town hall;007;04/03/2027;8h;10h',
  );
  await button(managerPage, '4 March 2027').click();
  await button(managerPage, 'Import 1 row').click();
  await button(managerPage, 'Done').click();
  await expect(shown(managerPage, 'Set up your organisation')).toBeHidden();

  const [, login, temporaryPassword] =
    /Username (\S+) Temporary password (\S+)/.exec(slipPdf.text);
  const agentPage = await deviceOf();
  await signInWithSlip(agentPage, { login, temporaryPassword });
  await button(agentPage, 'Start intervention').click();
  await button(agentPage, 'Complete').click();
  await button(agentPage, 'Yes, complete').click();
  const queryStatuses = () =>
    server.pool.query('select status from interventions where org_id = $1', [
      ownerSlip.orgId,
    ]);
  await expect
    .poll(async () => (await queryStatuses()).rows)
    .toEqual([{ status: 'done' }]);

  await button(managerPage.getByRole('navigation'), 'Hours').click();
  await button(managerPage, 'Export').click();
  expect(String(await downloadFile(managerPage, /^CSV/))).toMatch(
    /^2027-03-04,007,Zoé Bœuf,,Town hall,\d\d:\d\d,\d\d:\d\d,120,/m,
  );
});

test('a site that was set up offline reaches the server whole', async ({
  company: { manager },
  deviceOf,
}) => {
  const page = await deviceOf(manager);
  const saveForm = async valuesByLabel => {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await textbox(page, label).fill(value);
    }
    await button(page, 'Save').click();
  };
  await page.goto('/app/admin/sites');
  await button(page, 'New site').click();
  await goOffline(page);

  await saveForm({ Name: 'Corn Exchange' });
  await button(page, 'New sector').click();
  await saveForm({ Name: 'Lobby', 'Task list': 'Mop\n\n Dust ' });
  await button(page, /^Site instructions/).click();
  await saveForm({ 'Site instructions': 'Code 4471' });
  await button(page, /^Checklist/).click();
  await saveForm({ 'Checklist items': 'Marble\nBrass' });
  await goOnline(page);

  await expect
    .poll(() => manager.list('checklist-templates'))
    .toMatchObject([{ labels: ['Marble', 'Brass'] }]);
  expect(await manager.list('sectors')).toContainEqual(
    expect.objectContaining({ name: 'Lobby', tasks: ['Mop', 'Dust'] }),
  );
  expect(await manager.list('site-instructions')).toMatchObject([
    { text: 'Code 4471' },
  ]);
});

test('an invitation that failed offline gives its slip on retry', async ({
  company: { manager },
  deviceOf,
}) => {
  const page = await deviceOf(manager);
  await page.goto('/app/admin/people/form');
  await textbox(page, 'Full name').fill('Nadia Haddad');
  await goOffline(page);
  await button(page, 'Invite').click();
  await expect(shown(page, /^The server cannot be reached/)).toBeVisible();

  await goOnline(page);
  await button(page, 'Invite').click();

  await expect(shown(page.getByRole('dialog'), 'n.haddad')).toBeVisible();
});

test('completing an agent’s deletion request signs their phone out', async ({
  company: { manager, agent },
  deviceOf,
}) => {
  const agentPage = await deviceOf(agent);
  await agentPage.goto('/app/settings/my-data');
  await button(agentPage, 'Request data deletion').click();
  await button(agentPage, 'Send request').click();
  await expect(shown(agentPage, 'Waiting for a manager')).toBeVisible();

  const managerPage = await deviceOf(manager, DESK);
  await managerPage.goto('/app/admin/deletions');
  await button(managerPage, /Awa Diallo/).click();
  await expect(
    shown(managerPage, 'The text and photos of requests'),
  ).toBeVisible();
  await button(managerPage, 'Erase for good').click();

  await expect(shown(managerPage, 'No request is waiting')).toBeVisible();
  await expect(button(agentPage, 'Sign in')).toBeVisible();
});
