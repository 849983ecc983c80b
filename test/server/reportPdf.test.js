import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { thumbKeyOf } from '../../server/photos/fileSystemPhotoStore.js';
import { accepted } from '../support/client.js';
import { test } from '../support/fixtures.js';
import { readPdf } from '../support/pdf.js';
import { jpeg, picture } from '../support/pictures.js';

const fileReport = async (author, fields, files = []) => {
  const photoIds = files.map(() => randomUUID());
  const report = await author.create('reports', { photoIds, ...fields });
  for (const [index, file] of files.entries()) {
    const photo = {
      id: photoIds[index],
      ownerType: 'report',
      ownerId: report.id,
    };
    if (file) await accepted(author.upload('/photos', photo, file));
  }
  return `/reports/${report.id}/pdf`;
};

const pdfOf = async (author, fields, files) =>
  readPdf(await author.read(await fileReport(author, fields, files)));

test('a report’s PDF holds its text, its author and all ten photos, on numbered pages', async ({
  company: { agent },
}) => {
  const files = await Promise.all(
    Array.from({ length: 10 }, (_, index) => jpeg(100 + index, 80)),
  );
  const pdf = await pdfOf(
    agent,
    { title: 'Leak under the sink', body: 'I closed the valve.' },
    files,
  );

  expect(pdf.pages[0]).toContain('Leak under the sink');
  expect(pdf.pages[0]).toContain('Author Awa Diallo Date 4 March 2027, 07:5');
  expect(pdf.pages[0]).toContain('I closed the valve.');
  expect(pdf.pages[1]).toMatch(/Brightside Cleaning.*Page 2 of 2/);
  expect(pdf.pictureSizes).toHaveLength(10);
});

test('accents and Cyrillic are readable in a PDF', async ({ company }) => {
  const body = 'Łazienka, Nguyễn, Уборка, œ €';
  const pdf = await pdfOf(company.agent, { title: 'Names', body });

  expect(pdf.text).toContain(body);
  expect(pdf.text).not.toContain('\uFFFD');
});

test('a script that the font lacks is marked and explained, never dropped', async ({
  company,
}) => {
  const pdf = await pdfOf(company.agent, {
    title: 'Note',
    body: 'Room 清洁 12',
  });

  expect(pdf.text).toContain('Room \uFFFD\uFFFD 12');
  expect(pdf.text).toContain('stands for a character that cannot be printed');
});

test('a photo taken sideways is upright in the PDF, and one still on the phone says so', async ({
  company,
}) => {
  const sideways = await picture(4000, 3000)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const pdf = await pdfOf(company.agent, { title: 'Door' }, [sideways, null]);

  expect(pdf.pictureSizes).toEqual([[1200, 1600]]);
  expect(pdf.text).toContain('Waiting to upload');
});

test('a PDF marks a photo whose file is lost, and shows the others', async ({
  server,
  company: { agent },
}) => {
  const files = [await jpeg(100, 80), await jpeg(120, 80)];
  const path = await fileReport(agent, { title: 'Door' }, files);
  const lost = (await agent.list('photos')).find(({ width }) => width === 100);
  await server.photoStore.remove(lost.objectKey);
  await server.photoStore.remove(thumbKeyOf(lost.objectKey));

  const pdf = await readPdf(await agent.read(path));

  expect(pdf.pictureSizes).toEqual([[120, 80]]);
  expect(pdf.text).toContain('File lost');
});

test('a PDF is in its reader’s language, and only for those who may read the report', async ({
  company: { agent, supervisor, outsider },
}) => {
  const path = await fileReport(agent, { title: 'Leak' });
  await supervisor.edit('users', supervisor.id, { locale: 'fr' });

  const pdf = await readPdf(await supervisor.read(path));
  expect(pdf.text).toContain('4 mars 2027');
  expect(pdf.text).toContain('Page 1 sur 1');
  expect((await outsider.get(path)).status).toBe(404);
  expect((await agent.get('/reports/nonsense/pdf')).status).toBe(404);
});

test('any title makes a plain file name', async ({ company: { agent } }) => {
  const path = await fileReport(agent, { title: 'Floor 1/2\n"east"' });
  const { headers } = await agent.get(path);

  expect(headers.get('Content-Type')).toBe('application/pdf');
  expect(decodeURIComponent(headers.get('Content-Disposition'))).toContain(
    'Report – Floor 1 2 east.pdf',
  );
});
