import { unzipSync } from 'fflate';
import { buildSampleFiles } from '../../support/samples.js';
import * as app from '../support/app.js';
import { phone } from '../support/phone.js';

let company;

beforeEach(async () => {
  company = await app.installApp('manager');
});

const previewStaffFile = async () => {
  phone.selectedFiles = await buildSampleFiles(['équipe.csv']);
  await app.openLink('admin/import');
  await app.pressControl('Choose a file');
};

test('a picked staff file is previewed', async () => {
  await previewStaffFile();
  await app.findScreen('Preview', 'équipe.csv');
});

test('signing out deletes a picked staff file', async () => {
  await previewStaffFile();
  expect(phone.listFiles('caches')).toEqual(['équipe.csv']);
  await app.signOut();
  expect(phone.listFiles('caches')).toEqual([]);
});

test('a picked image becomes the company’s logo', async () => {
  phone.selectedFiles = await buildSampleFiles(['small.png']);
  await app.openLink('client-reports');
  await app.pressControl('Choose an image');
  const { dataUri } = await company.manager.read('/logo');
  expect(dataUri).toMatch(/^data:image\//);
});

test('a report’s PDF reaches the share sheet', async () => {
  const { id } = await company.agent.create('reports', { title: 'Leak' });
  await app.openLink(`reports/${id}`);
  await app.pressControl('Share PDF');
  const [{ bytes }] = phone.sharedFiles;
  expect(bytes.toString('latin1')).toMatch(/^%PDF-[^]*%%EOF\s*$/);
});

test('the company’s export reaches the share sheet without passing through JavaScript', async () => {
  phone.blockMethod('writeFile');
  await app.openLink('admin/export');
  await app.pressControl('Download the ZIP');
  const [{ name, bytes }] = phone.sharedFiles;
  expect(name).toBe('Tidyround 2027-03-04.zip');
  expect(Object.keys(unzipSync(bytes))).toContain('records/users.csv');
});
