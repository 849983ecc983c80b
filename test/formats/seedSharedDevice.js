import { startVisit } from '@tidyround/domain/interventions/startVisit';
import { createReport } from '@tidyround/domain/reports/reports';
import { offline } from '../support/device.js';
import { addUser, switchUser } from '../support/sharedDevice.js';

const submitReportWithPhoto = async (device, title) =>
  device.submit(createReport, { title, photoIds: [await device.takePhoto()] });

/**
 * Leaves `device` locked, with:
 * - a queued scan of `colleague`, and in their journal a report that the backup lacks;
 * - a draft of `outsider`;
 * - the delivery token and the unsent report of a third agent, who has signed out.
 *
 * `takeBackup` is called once all three have signed in.
 */
export const seedSharedDevice = async (
  device,
  { company, siteCode, takeBackup },
) => {
  const { colleague, outsider, north } = company;
  const formerUser = await company.hire('Lena Petit', 'agent', {
    teamId: north.id,
  });
  const { id: assignmentId, date } = await company.plan({
    agentIds: [colleague.id],
  });
  for (const user of [outsider, formerUser, colleague]) {
    await addUser(device, user);
  }
  await takeBackup();

  await submitReportWithPhoto(device, 'Acknowledged report');
  await device.until(() => device.outbox().waitingCount === 0);
  await device.sync();
  await device.connect(offline);
  await device.submit(startVisit, { assignmentId, date, siteCode });

  await switchUser(device, outsider);
  await device.userSession().drafts.keep('reports/new', {
    values: { title: 'Draft on a shared phone' },
  });

  await switchUser(device, formerUser);
  await submitReportWithPhoto(device, 'Report before signing out');
  await device.engine.signOut();
};
