import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import {
  actionsOf,
  csv,
  errorsOf,
  importFile,
  workbook,
} from '../support/imports.js';

const day = date => ({
  value: new Date(date),
  type: Date,
  format: 'dd/mm/yyyy',
});
const time = hours => ({ value: hours / 24, type: Number, format: 'hh:mm' });

const FILES = {
  English: () =>
    csv(
      'site,sector,agents,date,start,end,days,until,ends next day',
      'Harbour Point,Floor 2 offices,"Awa Diallo, Jo Okafor",2027-03-08,06:20,08:30,Mon Wed,2027-03-15,',
      'Harbour Point,,Awa Diallo,2027-03-13,22:00,02:00,,,yes',
    ),
  Spanish: () =>
    csv(
      'Centro;Sector;Agentes;Fecha;Inicio;Fin;Días;Hasta;Termina al día siguiente',
      'HARBOUR POINT;floor 2 offices;Diallo Awa y Jo Okafor;08/03/2027;6.20;8.30;lunes y miércoles;15/03/2027;no',
      'harbour point;Todo el centro;Diallo, Awa;13 de marzo de 2027;22h;2h;;;sí',
    ),
  workbook: () =>
    workbook(
      [['Read me first']],
      [
        ['Planning de mars'],
        [
          'Site',
          'Secteur',
          'Agents',
          'Date',
          'Début',
          'Fin',
          'Jours',
          'Jusqu’au',
          'Finit le lendemain',
        ],
        [
          'Harbour Point',
          'Floor 2 offices',
          'Awa Diallo\nJo Okafor',
          day('2027-03-08'),
          time(19 / 3),
          time(8.5),
          'lun, mer',
          day('2027-03-15'),
          false,
        ],
        [
          'Harbour Point',
          null,
          'Awa Diallo',
          day('2027-03-13'),
          time(22),
          time(2),
          null,
          null,
          true,
        ],
      ],
    ),
};

test.for(Object.keys(FILES))(
  'the %s file plans the same visits, once',
  async (name, { company }) => {
    const { manager, agent, site } = company;
    expect(
      errorsOf(await importFile(manager, 'planning', await FILES[name]())),
    ).toEqual([]);
    expect(
      actionsOf(await importFile(manager, 'planning', FILES.English())),
    ).toEqual(['unchanged', 'unchanged']);

    const { items } = await manager.read(
      '/visits?from=2027-03-01&to=2027-03-31',
    );
    expect(
      items.map(visit => [
        visit.startsAt,
        visit.endsAt,
        visit.agentIds.length,
        visit.sectorId === site.id,
      ]),
    ).toEqual([
      ['2027-03-08T05:20:00.000Z', '2027-03-08T07:30:00.000Z', 2, false],
      ['2027-03-10T05:20:00.000Z', '2027-03-10T07:30:00.000Z', 2, false],
      ['2027-03-13T21:00:00.000Z', '2027-03-14T01:00:00.000Z', 1, true],
      ['2027-03-15T05:20:00.000Z', '2027-03-15T07:30:00.000Z', 2, false],
    ]);
    expect(await agent.list('notifications')).toMatchObject([
      { category: 'assignment' },
    ]);
  },
);

test('a day and month that could be swapped are asked about', async ({
  company: { manager },
}) => {
  const file = csv(
    'site,agent,date,start,end',
    'Harbour Point,Awa Diallo,04/05/2027,8,10',
  );
  expect(errorsOf(await importFile(manager, 'planning', file))).toEqual([
    '2 date ambiguous_date',
  ]);
  await importFile(manager, 'planning', file, 'commit=true&dateOrder=mdy');
  expect(await manager.list('assignments')).toMatchObject([
    { date: '2027-04-05' },
  ]);
});

test('importing again does not bring back someone who was taken off', async ({
  company: { manager, colleague },
}) => {
  const file = csv(
    'site,agent,date,start,end',
    'Harbour Point,Awa Diallo,2027-03-09,8,10',
  );
  await importFile(manager, 'planning', file);
  const [{ id }] = await manager.list('assignments');
  await manager.edit('assignments', id, { agentIds: [colleague.id] });
  expect(actionsOf(await importFile(manager, 'planning', file))).toEqual([
    'unchanged',
  ]);
});

test('the planning rules judge each row, and a night is never inferred', async ({
  company: { manager },
}) => {
  const file = csv(
    'site,sector,agents,date,start,end,until',
    'Harbour Point,,Awa Diallo,2027-03-09,22:00,02:00,',
    'Harbour Point,Roof,Awa Diallo & Nobody,2027-03-09,8,10,',
    'Nowhere,,Awa Diallo,2027-03-09,8,10,',
    'Harbour Point,,Awa Diallo,2027-02-30,early,10,',
    'Harbour Point,,Awa Diallo,2027-03-09,8,10,2027-03-01',
  );
  expect(errorsOf(await importFile(manager, 'planning', file))).toEqual([
    '2 end end_not_after_start',
    '3 sector unknown_sector',
    '3 agents unknown_person',
    '4 site unknown_site',
    '5 date not_a_date',
    '5 start not_a_time',
    '6 until before_first_day',
  ]);
});
