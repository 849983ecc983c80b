import * as app from '../support/app.js';

beforeEach(async () => {
  await app.installApp();
  await app.pressControl('Reports', 'tab');
});

test('Back closes the top screen', async () => {
  await app.pressControl('New report');
  await app.findField('Title');
  await app.pressBackButton();
  await app.findRole('heading', 'Reports');
});

test('Back closes the sidebar before it leaves the tab', async () => {
  await app.openSidebar();
  await app.pressBackButton();
  await app.findRole('heading', 'Reports');
  await app.pressBackButton();
  await app.findRole('heading', 'Awa Diallo');
});
