import { confirmAppointment } from '@tidyround/domain/appointments/answers';
import { createReport, editReport } from '@tidyround/domain/reports/reports';
import { expect } from 'vitest';
import { offline, online } from '../support/device.js';
import { test } from '../support/fixtures.js';
import { book } from '../support/quality.js';

test('confirming the new time clears the refused confirmation of the old one', async ({
  company,
  deviceOf,
}) => {
  const { id, at: oldTime } = await book(company);
  const newTime = '2027-03-05T15:00:00.000Z';
  const phone = await deviceOf(company.agent);
  const confirmTime = confirmedFor =>
    phone.submit(confirmAppointment, { id, confirmed: true, confirmedFor });
  await phone.connect(offline);
  await confirmTime(oldTime);
  await company.supervisor.edit('appointments', id, { at: newTime });
  await phone.connect(online);
  expect(phone.outbox().refused).toHaveLength(1);

  await confirmTime(newTime);
  expect(phone.outbox().refused).toEqual([]);
});

/** Files a report that the server refuses, after an edit of its text and photos. */
const refuseEditedReport = async phone => {
  await phone.connect(offline);
  const base = { body: 'First text', photoIds: [] };
  const id = await phone.submit(createReport, { title: 'Leak', ...base });
  const edit = { body: 'Later text', photoIds: [await phone.takePhoto()] };
  await phone.submit(editReport, { id, base, ...edit });
  // The server refuses a report with no title.
  await phone.connect((request, deliver) => {
    request.data = request.data?.replace('"Leak"', '""');
    return deliver();
  });
  phone.network = online;
  return { id, title: 'Leak', ...edit };
};

test('a refused report and its later edit make one entry, with the later text', async ({
  company,
  deviceOf,
}) => {
  const phone = await deviceOf(company.agent);
  const body = await refuseEditedReport(phone);

  expect(phone.outbox().refused).toMatchObject([{ method: 'POST', body }]);
});

test('resending a refused report uploads the photo of its later edit', async ({
  company,
  deviceOf,
}) => {
  const phone = await deviceOf(company.agent);
  const report = await refuseEditedReport(phone);
  await phone
    .userSession()
    .rejectedWrites.sendAgain(phone.outbox().refused[0].id);
  await phone.until(() => phone.syncStateOf(report.id) === 'synced');

  expect(await company.agent.list('reports')).toMatchObject([report]);
});
