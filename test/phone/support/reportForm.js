import { jpeg } from '../../support/pictures.js';
import * as app from './app.js';
import { phone } from './phone.js';

export const openReportForm = async (title = 'Leak under the sink') => {
  await app.openLink('reports/form');
  await app.typeText('Title', title);
};

/** Presses `buttonName`, whose picker returns one photo for each `[width, height]`. */
export const addPhotos = async (buttonName, sizes = [[640, 480]]) => {
  phone.selectedFiles = await Promise.all(
    sizes.map(async size => ({ buffer: await jpeg(...size) })),
  );
  await app.pressControl(buttonName);
};

/** Returns the server's record of each photo of the company's only report. */
export const fetchReportPhotos = async ({ supervisor }) => {
  const reports = await supervisor.list('reports');
  expect(reports).toHaveLength(1);
  return Promise.all(
    reports[0].photoIds.map(id => supervisor.read(`/photos/${id}`)),
  );
};
