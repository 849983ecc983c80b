import {
  createOrder,
  decideOrder,
  deleteOrder,
} from '@tidyround/domain/orders/orders';
import { commentOnRequest } from '@tidyround/domain/requests/processing';
import { expect } from 'vitest';
import { offline, online } from '../support/device.js';
import { test } from '../support/fixtures.js';
import { stockUp } from '../support/supplies.js';

test('an order deleted while a pull that holds it is in flight stays gone everywhere', async ({
  company,
  deviceOf,
}) => {
  const { usual } = await stockUp(company);
  const phone = await deviceOf(company.agent);
  const office = await deviceOf(company.supervisor);
  await phone.connect(offline);
  const id = await phone.submit(createOrder, usual);

  const letItArrive = await new Promise(onHeld => {
    phone.connect(async (request, deliver) => {
      const reply = await deliver();
      if (
        request.line.endsWith('/sync') &&
        JSON.stringify(reply.data).includes(id)
      ) {
        phone.network = online;
        await new Promise(onHeld);
      }
      return reply;
    });
  });
  await office.sync();
  expect(office.records().all('orders')).toHaveLength(1);

  await phone.submit(deleteOrder, { id });
  const countsShown = new Set();
  phone.engine.store.subscribe(() =>
    countsShown.add(phone.records().all('orders').length),
  );
  letItArrive();
  await phone.until(() => phone.state().outbox.writes.length === 0);
  await phone.restart();
  await office.sync();

  expect([...countsShown]).toEqual([0]);
  expect(phone.records().all('orders')).toEqual([]);
  expect(office.records().all('orders')).toEqual([]);
  expect(await company.manager.list('orders')).toEqual([]);
});

test('an approval made offline does not undo a rejection', async ({
  company,
  deviceOf,
}) => {
  const { id } = await (await stockUp(company)).order();
  const phone = await deviceOf(company.supervisor);
  await phone.connect(offline);
  await company.manager.edit('orders', id, {
    status: 'rejected',
    rejectReason: 'Too many',
  });
  await phone.submit(decideOrder, { id, status: 'approved' });
  await phone.connect(online);

  expect(phone.records().get('orders', id).status).toBe('rejected');
  expect(phone.syncStateOf(id)).toBe('changed');
});

test('a comment whose reply is lost shows once, also while it is still queued', async ({
  company: { agent },
  deviceOf,
}) => {
  const { id } = await agent.create('requests', {
    type: 'other',
    subject: 'A new badge',
  });
  const phone = await deviceOf(agent);
  const commentsIn = ({ history }) => history.map(({ comment }) => comment);
  await phone.connect(async (request, deliver) => {
    const reply = await deliver();
    return request.method === 'get' ? reply : offline();
  });
  await phone.submit(commentOnRequest, { id, comment: 'By Friday' });
  await expect
    .poll(() => {
      phone.passTime(1);
      return phone.state().records.snapshot.requests.get(id).history.length;
    })
    .toBe(2);

  expect(phone.syncStateOf(id)).toBe('waiting');
  expect(commentsIn(phone.records().get('requests', id))).toEqual([
    null,
    'By Friday',
  ]);
  await phone.connect(online);
  expect(commentsIn(await agent.read(`/requests/${id}`))).toEqual([
    null,
    'By Friday',
  ]);
});

test("a proxy's empty 200 response leaves a deletion waiting", async ({
  company,
  deviceOf,
}) => {
  const { id } = await (await stockUp(company)).order();
  const phone = await deviceOf(company.agent);
  await phone.connect(async () => ({ status: 200, headers: {}, data: '' }));
  await phone.submit(deleteOrder, { id });
  await phone.sync();

  await phone.connect(online);

  expect(await company.agent.list('orders')).toEqual([]);
});
