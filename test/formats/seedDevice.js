import { changeStatus } from '@tidyround/domain/interventions/status';
import { deleteOrder } from '@tidyround/domain/orders/orders';
import { createReport } from '@tidyround/domain/reports/reports';
import { offline } from '../support/device.js';

const createRefusedWrite = async (device, supervisor) => {
  const onlineNetwork = device.network;
  const [order] = device.records().all('orders');
  await device.connect(offline);
  await device.submit(deleteOrder, { id: order.id });
  await supervisor.edit('orders', order.id, { status: 'approved' });
  await device.connect(onlineNetwork);
};

/** Leaves a refused write, two queued writes, a queued photo and a draft of `agent` on `device`. */
export const seedDevice = async (device, { agent, supervisor }) => {
  await device.signIn(agent);
  await createRefusedWrite(device, supervisor);

  await device.connect(offline);
  const [intervention] = device.records().all('interventions');
  await device.submit(createReport, {
    title: 'Queued report',
    interventionId: intervention.id,
    photoIds: [await device.takePhoto()],
  });
  await device.submit(changeStatus, {
    id: intervention.id,
    status: 'done',
  });
  await device.userSession().drafts.keep('reports/new', {
    values: { title: 'Draft report', photoIds: [await device.takePhoto()] },
  });
};
