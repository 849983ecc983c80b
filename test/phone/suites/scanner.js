import { buildLabelText } from '@tidyround/domain/presence/codeFormat';
import * as app from '../support/app.js';
import { createAssignment } from '../support/company.js';
import { phone } from '../support/phone.js';

/** Opens the scanner for a visit at a site with a code, and returns its label's text. */
const openScanner = async company => {
  const { manager, site } = company;
  const { body } = await manager.post(`/sites/${site.id}/code`);
  await createAssignment(company);
  await app.pressControl('Scan to start');
  return buildLabelText({ siteId: site.id, code: body.code });
};

const fetchHours = async ({ agent }) =>
  (await agent.read('/hours?from=2027-03-04&to=2027-03-04')).items;

test('a label that the camera reads starts the visit', async () => {
  const company = await app.installApp();
  await app.scanCode(await openScanner(company));
  expect(await fetchHours(company)).toMatchObject([{ presence: 'scanned' }]);
});

test('with the camera refused, the visit starts without a scan', async () => {
  phone.cameraPermission = 'blocked';
  const company = await app.installApp();
  await openScanner(company);

  await app.findText('Tidyround is not allowed to use the camera.');
  await app.pressControl('Start without scanning');

  expect(await fetchHours(company)).toMatchObject([{ presence: 'declared' }]);
});
