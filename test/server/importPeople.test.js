import iconv from 'iconv-lite';
import { expect } from 'vitest';
import { request } from '../support/client.js';
import { createCompany } from '../support/company.js';
import { test } from '../support/fixtures.js';
import {
  actionsOf,
  csv,
  errorsOf,
  importFile,
  sendFile,
  workbook,
} from '../support/imports.js';
import { readPdf } from '../support/pdf.js';

const STAFF = csv(
  'name,role,team,phone,staff number',
  'Zoé Bœuf,supervisor,Est,06 39 98 10 01,001',
  'João Simões,agent,Est,,007',
  'Begoña Peña,,,06 39 98 10 03,',
);

const userNamed = async (manager, name) =>
  (await manager.list('users')).find(({ displayName }) => displayName === name);

test('a preview saves nothing; a commit makes people, their team and slips that sign in', async ({
  server,
  company: { manager },
}) => {
  const preview = await importFile(manager, 'people', STAFF, '');
  expect(preview).toMatchObject({
    errors: [],
    saved: false,
    added: { users: 3, teams: 1 },
  });
  expect(await userNamed(manager, 'Zoé Bœuf')).toBeUndefined();

  const { slips } = await importFile(manager, 'people', STAFF);
  const team = (await manager.list('teams')).find(({ name }) => name === 'Est');
  expect(slips.map(({ login }) => login)).toEqual([
    'z.boeuf',
    'j.simoes',
    'b.pena',
  ]);
  expect(team.supervisorId).toBe(slips[0].id);
  expect(await userNamed(manager, 'Begoña Peña')).toMatchObject({
    role: 'agent',
    teamId: null,
  });

  const { login, temporaryPassword: password } = slips[1];
  const { body } = await request(server, 'POST', '/auth/login', {
    login,
    password,
  });
  expect(body.user).toMatchObject({
    staffNumber: '007',
    teamId: team.id,
    mustChangePassword: true,
  });
});

test('the same list, saved by a French Excel, adds and changes nothing', async ({
  company: { manager },
}) => {
  await importFile(manager, 'people', STAFF);
  const again = [
    'Personnel – 2027;;;;;',
    ';;;;;',
    'NOM ;Prénom;Rôle;Équipe;Matricule;Taille',
    'BŒUF;Zoé;Superviseuse;EST ;1;M',
    ';;;;;',
    'SIMOES;João;AGENT;est;7;L',
    'PEÑA;Begoña;agente;-;;S',
  ];
  const answer = await importFile(
    manager,
    'people',
    iconv.encode(again.join('\r\n'), 'windows-1252'),
  );
  expect(actionsOf(answer)).toEqual(['unchanged', 'unchanged', 'unchanged']);
  expect(answer).toMatchObject({ slips: [], ignoredColumns: ['Taille'] });
});

test('every error names its line and column, and nothing is saved', async ({
  server,
  company: { manager },
}) => {
  const stranger = (await createCompany(server)).agent;
  const answer = await importFile(
    manager,
    'people',
    csv(
      'name,role,team,email,login',
      'Ana Lima,agent,Ouest,,',
      ',boss,,,',
      '',
      'Bo Kim,,,bo@,',
      `Cy Roy,,,,${stranger.login}`,
      'Li,Dee,agent,,,li',
    ),
  );
  expect(errorsOf(answer)).toEqual([
    '3 role unknown_role',
    '3 name required',
    '5 email not_an_email',
    '6 login taken',
    '7 null extra_cells',
  ]);
  expect(await manager.list('users')).toHaveLength(6);
  expect(await manager.list('teams')).toHaveLength(2);
});

test('people match on staff number, then login, then name, and empty cells erase nothing', async ({
  company,
}) => {
  const { manager, agent, colleague, outsider, south } = company;
  await manager.edit('users', agent.id, { staffNumber: 'A1' });
  const answer = await importFile(
    manager,
    'people',
    csv(
      'staff number,login,name,team',
      'a1,,Awa Martin,',
      `,${colleague.login},Joanna Okafor,south TEAM`,
      'T9,,BAKER Tom,',
      'A2,,Awa Diallo,',
    ),
  );
  expect(actionsOf(answer)).toEqual(['update', 'update', 'update', 'create']);
  expect(answer.rows[0].replaces).toEqual({ name: 'Awa Diallo' });
  expect(answer.rows[1].replaces.team).toBe('North team');
  expect(await userNamed(manager, 'Awa Martin')).toMatchObject({
    id: agent.id,
    teamId: agent.teamId,
  });
  expect(await userNamed(manager, 'Joanna Okafor')).toMatchObject({
    id: colleague.id,
    teamId: south.id,
  });
  expect(await userNamed(manager, 'Tom Baker')).toMatchObject({
    id: outsider.id,
    staffNumber: 'T9',
  });
});

test('a row that could be either of two people is an error', async ({
  company: { manager },
}) => {
  await manager.create('users', {
    login: `tom.${manager.id}`,
    displayName: 'Tom Baker',
  });
  const answer = await importFile(
    manager,
    'people',
    csv(
      'name,phone,staff number,role,team',
      'Tom Baker',
      'Ana Lima,01',
      'Ana Lima,02',
      'Bo Kim,,5',
      'Cy Roy,,5',
      'Di Fox,,,supervisor,Est',
      'Ed Poe,,,supervisor,Est',
    ),
  );
  expect(errorsOf(answer)).toEqual([
    '2 name ambiguous',
    '4 name person_twice',
    '6 name person_twice',
    '8 team two_supervisors',
  ]);
});

test('the slips come as one PDF, each in its owner’s language', async ({
  company: { manager },
}) => {
  const names = [
    'Łucja Nowak,fr',
    ...[...'ABCDEF'].map(letter => `${letter} Silva,`),
  ];
  const { slips } = await importFile(
    manager,
    'people',
    csv('name,language', ...names),
  );
  const { body } = await manager.post('/login-slips', {
    slips,
    address: 'https://clean.example',
  });

  const { pages, text } = await readPdf(body);
  expect(pages).toHaveLength(2);
  expect(text).toContain(
    `Łucja Nowak Adresse clean.example Identifiant l.nowak Mot de passe provisoire ${slips[0].temporaryPassword}`,
  );
  expect(text).toContain(
    `Username f.silva Temporary password ${slips[6].temporaryPassword}`,
  );
});

test('only a manager imports or prints slips', async ({
  company: { supervisor },
}) => {
  expect((await sendFile(supervisor, 'people', STAFF)).status).toBe(403);
  expect((await supervisor.get('/imports/people/template')).status).toBe(403);
  expect((await supervisor.post('/login-slips', { slips: [] })).status).toBe(
    403,
  );
});

test('two surname columns both join the name', async ({
  company: { manager },
}) => {
  const file = csv(
    'Nombre;Primer apellido;Segundo apellido',
    'Ana;García;López',
  );
  const { rows } = await importFile(manager, 'people', file, '');
  expect(rows[0].values).toEqual({ name: 'Ana García López' });
});

test('number cells keep the leading zeros that their format displays', async ({
  company: { manager },
}) => {
  const file = await workbook([
    ['Name', 'Staff number', 'Phone'],
    [
      'Ana Paz',
      { value: 7, format: '000' },
      { value: 639980001, format: '0#" "##" "##" "##" "##' },
    ],
    ['Bo Kim', 8, null],
  ]);
  const { rows } = await importFile(manager, 'people', file, '');
  expect(rows.map(({ values }) => values)).toEqual([
    { name: 'Ana Paz', staffNumber: '007', phone: '06 39 98 00 01' },
    { name: 'Bo Kim', staffNumber: '8' },
  ]);
});
