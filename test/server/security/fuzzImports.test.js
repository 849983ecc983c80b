import { IMPORT_KINDS } from '@tidyround/domain/imports/kinds';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { expect } from 'vitest';
import { sendFile, workbook } from '../../support/imports.js';
import { test } from './fixtures.js';
import { RUN_COUNT, SEED } from './fuzzSettings.js';
import { listValueGroups } from './fuzzValues.js';
import { getFingerprint } from './inspection.js';

const ROWS_PER_FILE = 20;

/** A valid row of each kind, in the order of its columns. */
const ROW_BUILDERS = {
  people: index => [
    `Ana Lima ${index}`,
    'agent',
    'East',
    `${index}`,
    '0639',
    'a@example.com',
    '',
    'fr',
    '35',
  ],
  sites: index => [
    `Depot ${index}`,
    '1 Mill Lane',
    'Acme',
    'Hall',
    'Mop;Dust',
    'Code 4711',
    '86',
    '2150',
    '18.50',
  ],
  catalogue: index => [`Gloves ${index}`, 'box'],
  planning: () => [
    'Harbour Point',
    '',
    'Awa Diallo',
    '15/03/2027',
    '6h30',
    '8:30',
    'Mon-Fri',
    '1',
    '2027-04-01',
    'no',
    '',
    '',
    '',
  ],
};

const CELL_TOKENS =
  '0 1 7 12 24 31 60 99 2027 1e9 - / . : , ; h am pm mars Mon sun to yes'.split(
    ' ',
  );

const cellArbitrary = fc.oneof(
  fc.constantFrom(
    ...listValueGroups([])
      .flat()
      .filter(value => typeof value !== 'object'),
  ),
  fc.string({ unit: fc.constantFrom(...CELL_TOKENS, ' '), maxLength: 6 }),
  fc.string({ unit: 'grapheme' }),
);

const editListArbitrary = fc.noBias(
  fc.array(fc.tuple(fc.nat(), cellArbitrary), {
    minLength: ROWS_PER_FILE,
    maxLength: ROWS_PER_FILE,
  }),
);

const formatCsv = (kind, rows) =>
  Buffer.from(`\ufeff${Papa.unparse([IMPORT_KINDS[kind].columns, ...rows])}`);

/** Commits `file`, and fails on a 5xx or on a refused file that changed a record. */
const checkImport = async (server, manager, kind, file) => {
  const fingerprint = await getFingerprint(server.pool, manager.orgId);
  const { status, body } = await sendFile(
    manager,
    kind,
    file,
    'commit=true&dateOrder=dmy',
  );

  expect(status).toBeLessThan(500);
  if (!body.saved) {
    expect(await getFingerprint(server.pool, manager.orgId)).toEqual(
      fingerprint,
    );
  }
  return body;
};

test.for(Object.keys(IMPORT_KINDS))(
  'a %s file with mutated cells saves once its refused rows are removed',
  async (kind, { server, tenant: { manager } }) => {
    const property = fc.asyncProperty(editListArbitrary, async edits => {
      let rows = edits.map(([columnSeed, cell], index) => {
        const row = ROW_BUILDERS[kind](index);
        return row.with(columnSeed % row.length, cell);
      });

      for (;;) {
        const result = await checkImport(
          server,
          manager,
          kind,
          formatCsv(kind, rows),
        );
        if (result.saved) return;
        // Line 1 holds the headings.
        const refusedIndexes = result.errors.map(({ line }) => line - 2);
        const validRows = rows.filter(
          (row, index) => !refusedIndexes.includes(index),
        );
        expect(validRows.length).toBeLessThan(rows.length);
        rows = validRows;
      }
    });
    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
    });
  },
);

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const XML_VALUE = /(?<= [rts]=")[^"]*|(?<=<v>)[^<]*/g;

test('a workbook with a mutated cell reference, type or value causes no server error', async ({
  server,
  tenant: { manager },
}) => {
  const dateCell = { value: new Date(0), format: 'dd/mm/yyyy' };
  const parts = unzipSync(
    await workbook([
      ['site', 'client', 'address'],
      ['Depot', 7, dateCell],
    ]),
  );

  const property = fc.asyncProperty(
    fc.noBias(fc.nat()),
    fc.noBias(cellArbitrary),
    async (targetSeed, value) => {
      const xml = strFromU8(parts[SHEET_PATH]);
      const matches = [...xml.matchAll(XML_VALUE)];
      const { index, 0: original } = matches[targetSeed % matches.length];
      const mutatedXml =
        xml.slice(0, index) + value + xml.slice(index + original.length);
      await checkImport(
        server,
        manager,
        'sites',
        zipSync({ ...parts, [SHEET_PATH]: strToU8(mutatedXml) }),
      );
    },
  );
  await fc.assert(property, {
    seed: SEED,
    numRuns: 2 * RUN_COUNT,
    endOnFailure: true,
  });
});
