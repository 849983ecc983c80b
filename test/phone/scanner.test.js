import { buildLabelText } from '@tidyround/domain/presence/codeFormat';
import * as app from './support/app.js';
import { createAssignment } from './support/company.js';
import { setUpPhone } from './support/phone.js';

/** Opens the scanner for a visit at a site with a code, and returns its label's text. */
const openScanner = async company => {
  const { manager, site } = company;
  const { body } = await manager.post(`/sites/${site.id}/code`);
  await createAssignment(company);
  await app.pressControl('Scan to start');
  return buildLabelText({ siteId: site.id, code: body.code });
};

const expectPresence = ({ agent }, presence) =>
  app.waitFor(async () =>
    expect(
      await agent.read('/hours?from=2027-03-04&to=2027-03-04'),
    ).toMatchObject({ items: [{ presence }] }),
  );

describe('with the camera allowed', () => {
  const phone = setUpPhone();

  test('a label that the camera reads starts the visit', async () => {
    const company = await app.installApp(phone);
    const codeStringValue = await openScanner(company);

    const camera = await app.waitFor(() =>
      app.getScreen().UNSAFE_getByType('CKCamera'),
    );
    app.fireEvent(camera, 'readCode', {
      nativeEvent: { codeStringValue, codeFormat: 'qr' },
    });

    await expectPresence(company, 'scanned');
  });
});

describe('with the camera refused', () => {
  const phone = setUpPhone({ cameraPermission: 'blocked' });

  test('the visit starts without a scan', async () => {
    const company = await app.installApp(phone);
    await openScanner(company);

    await app.findText('Tidyround is not allowed to use the camera.');
    await app.pressControl('Start without scanning');

    await expectPresence(company, 'declared');
  });
});
