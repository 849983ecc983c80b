import { IMPORT_KINDS } from '@tidyround/domain/imports/kinds';
import { LANGUAGES } from '@tidyround/domain/translations/languages';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zip } from 'fflate';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import {
  csv,
  errorsOf,
  importFile,
  sendFile,
  workbook,
} from '../support/imports.js';
import { jpeg } from '../support/pictures.js';

const SHEET = 'xl/worksheets/sheet1.xml';

// zipSync would block the event loop that the test server shares.
const createZip = promisify(zip);

const alteredWorkbook = async alter => {
  const parts = unzipSync(await workbook([['site'], ['Depot']]));
  return createZip(
    { ...parts, [SHEET]: strToU8(alter(strFromU8(parts[SHEET]))) },
    { level: 1 },
  );
};

test.for(LANGUAGES)(
  'every heading of the templates in %s is read back',
  async (locale, { company: { manager } }) => {
    await manager.edit('users', manager.id, { locale });
    for (const kind of Object.keys(IMPORT_KINDS)) {
      const template = await manager.read(
        `/imports/${kind}/template?format=${kind === 'planning' ? 'xlsx' : 'csv'}`,
      );
      expect(await importFile(manager, kind, template)).toMatchObject({
        errors: [],
        ignoredColumns: [],
        rows: [],
      });
    }
  },
);

test('a missing or doubled heading is named', async ({
  company: { manager },
}) => {
  const answer = await importFile(
    manager,
    'planning',
    csv('March', 'site,agents,date,start,start', 'a,b,c,d,e'),
  );
  expect(errorsOf(answer)).toEqual([
    '2 end missing_column',
    '2 start column_twice',
  ]);
});

test.for([
  [
    'whose repeated headings hide its length',
    413,
    'too_many_rows',
    () => csv('site\nDepot\n'.repeat(10_001)),
  ],
  [
    'of separators without end',
    413,
    'line_too_long',
    () => csv('site', ';'.repeat(60_000), 'Depot'),
  ],
  [
    'with a cell in the far corner',
    413,
    'workbook_too_large',
    () =>
      alteredWorkbook(xml =>
        xml.replace('r="2"', 'r="1048576"').replace('r="A2"', 'r="XFD1048576"'),
      ),
  ],
  ['that is a picture', 400, 'not_a_spreadsheet', jpeg],
  [
    'that is another archive',
    400,
    'not_a_spreadsheet',
    () => createZip({ 'a.xml': strToU8('<a/>') }),
  ],
  ['of empty lines', 400, 'empty_file', () => csv('', ' ')],
])(
  'a file %s is refused',
  async ([, status, code, make], { company: { manager } }) => {
    const answer = await sendFile(manager, 'sites', await make());
    expect([answer.status, answer.body.error.fields]).toEqual([
      status,
      { file: code },
    ]);
  },
);

const SOUND_FILES = [
  [
    'people',
    csv(
      'name,role,team,login,staff number',
      'Ana Lima,supervisor,Est,,1',
      'Bo Kim,agent,Est,bo.kim,2',
    ),
  ],
  [
    'sites',
    csv(
      'site;address;sector;tasks',
      'Depot;"1, Mill Lane";Hall;Mop|Dust',
      'Yard;;;',
    ),
  ],
  ['catalogue', csv('item\tunit', 'Gloves\tbox', 'Bleach\tcan')],
  [
    'planning',
    csv(
      'site,agents,date,start,end,days,until',
      'Harbour Point,Awa Diallo,15/03/2027,6h30,8:30,lun-ven,2027-04-01',
      'Harbour Point,Jo Okafor,16/03/2027,9,10,,',
    ),
  ],
];

const damaged = (bytes, wounds) =>
  wounds.reduce((file, [place, cut, insert]) => {
    const at = place % file.length;
    return Buffer.concat([
      file.subarray(0, at),
      Buffer.from(insert),
      file.subarray(at + cut),
    ]);
  }, bytes);

const wound = fc.tuple(
  fc.noBias(fc.nat()),
  fc.nat(3),
  fc.oneof(
    fc.uint8Array({ maxLength: 2 }),
    fc.constantFrom(
      ...'",;\t\n\r\0-9',
      '__proto__',
      'constructor',
      '\u202e',
      'x'.repeat(400),
    ),
  ),
);

test('a damaged file is saved whole or not at all, and never fails the server', async ({
  server,
  company: { manager, orgId },
}) => {
  const stamp = async () =>
    (
      await server.pool.query('select stamp from clocks where org_id = $1', [
        orgId,
      ])
    ).rows;
  const book = ['sites', await workbook([['site'], ['Annex']])];
  const file = fc.constantFrom(
    ...SOUND_FILES,
    ...SOUND_FILES,
    ...SOUND_FILES,
    book,
  );

  await fc.assert(
    fc.asyncProperty(
      file,
      fc.array(wound, { minLength: 1, maxLength: 3 }),
      async ([kind, bytes], wounds) => {
        const before = await stamp();
        const { status, body } = await sendFile(
          manager,
          kind,
          damaged(bytes, wounds),
        );
        expect([200, 400]).toContain(status);
        if (body.saved) {
          const again = await importFile(
            manager,
            kind,
            damaged(bytes, wounds),
            '',
          );
          expect([again.errors, again.added]).toEqual([[], {}]);
        } else {
          expect(await stamp()).toEqual(before);
        }
      },
    ),
    { seed: 6, numRuns: 120 },
  );
});
