import { expect } from '@playwright/test';
import { stockUp } from '../support/supplies.js';
import { DESK, button, shown, test, textbox } from './support.js';

test('an agent repeats the last order within 4 taps of Home, and a supervisor approves it in 2', async ({
  company,
  deviceOf,
}) => {
  const { agent, supervisor, manager } = company;
  const { order, descaler } = await stockUp(company);
  await supervisor.edit('orders', (await order()).id, { status: 'approved' });
  await manager.edit('catalogue-items', descaler.id, { active: false });

  const phone = await deviceOf(agent);
  await button(phone, 'Orders').click();
  await button(phone, /^Repeat last order/).click();
  await expect(shown(phone, /no longer in the catalogue/)).toBeVisible();
  await button(phone, 'Send order').click();
  await expect.poll(() => agent.list('orders')).toHaveLength(2);

  await order(company.colleague, { updatedAt: '2027-03-03T08:00:00.000Z' });
  const lead = await deviceOf(supervisor);
  await button(lead, /^Pending orders/).click();
  await expect(button(lead, 'Approve')).toHaveCount(2);
  await button(lead, 'Approve').first().click();

  // The approved order keeps its position in the Pending list.
  await expect(shown(lead, 'Waiting for delivery')).toBeVisible();
  await expect(phone.getByRole('radio', { name: 'Approved 2' })).toBeVisible();
  expect((await agent.list('orders')).at(-1).lines).toMatchObject([
    { name: 'Bin bags 50 L', qty: 4 },
  ]);
});

test('the form refuses an empty order and bad quantities, and a pending order can be deleted', async ({
  company,
  deviceOf,
}) => {
  await stockUp(company);
  const page = await deviceOf(company.agent);
  await button(page, 'Orders').click();
  await button(page, 'New order').click();
  await button(page, /^Site: /).click();
  await page.getByRole('radio', { name: 'Harbour Point' }).click();
  await button(page, 'Send order').click();
  await expect(shown(page, 'Add at least one item.')).toBeVisible();

  const quantity = textbox(page, 'Quantity: Descaler 1 L');
  await page
    .getByRole('searchbox', { name: 'Search the catalogue' })
    .fill('désc');
  await expect(shown(page, 'Bin bags 50 L')).toBeHidden();
  for (const typed of ['0', '1000', '1,000', '1.5']) {
    await quantity.fill(typed);
    await button(page, 'Send order').click();
    await expect(shown(page, /^Correct the quantities/)).toBeVisible();
    await expect(
      shown(page, /^Use a whole number from 1 to 999/),
    ).toBeVisible();
  }
  await button(page, 'One more: Descaler 1 L').click();
  await button(page, 'Send order').click();
  await expect
    .poll(() => company.agent.list('orders'))
    .toMatchObject([{ lines: [{ qty: 2 }] }]);

  await shown(page, 'Descaler 1 L · bottle').click();
  await button(page, 'Delete order').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No pending orders')).toBeVisible();
  await expect.poll(() => company.agent.list('orders')).toEqual([]);
});

test('acceptance check 8: the app blocks a rejection until it has a reason', async ({
  company,
  deviceOf,
}) => {
  await (await stockUp(company)).order();
  const page = await deviceOf(company.supervisor);
  await button(page, /^Pending orders/).click();
  await button(page, 'Reject').click();
  await textbox(page, 'Write a reason').fill('   ');
  await button(page, 'Reject order').click();
  await expect(
    shown(page, 'Give a reason. The requester will see it.'),
  ).toBeVisible();

  await button(page, 'Ordered twice').click();
  await button(page, 'Reject order').click();
  await expect
    .poll(() => company.agent.list('orders'))
    .toMatchObject([{ status: 'rejected', rejectReason: 'Ordered twice' }]);
});

test('a manager picks the totals of the selected orders, and delivers them together', async ({
  company,
  deviceOf,
}) => {
  const { agent, colleague, outsider, manager } = company;
  const { order } = await stockUp(company);
  for (const person of [outsider, agent, colleague]) {
    await manager.edit('orders', (await order(person)).id, {
      status: 'approved',
    });
  }
  const page = await deviceOf(manager, DESK);
  await page.goto('/app/orders?status=approved');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await button(page, 'Picking list · 2 orders').click();
  await expect(page.getByRole('dialog')).toContainText(
    'Bin bags 50 L · roll× 8Descaler 1 L · bottle× 4',
  );
  await button(page, 'Mark 2 orders delivered').click();

  await expect
    .poll(() => manager.list('orders'))
    .toMatchObject([
      { requesterId: outsider.id, status: 'approved' },
      { status: 'delivered' },
      { status: 'delivered' },
    ]);
});

test('repeating the last order keeps the site and a quantity that are already entered', async ({
  company,
  deviceOf,
}) => {
  const { order } = await stockUp(company);
  await order();
  await company.manager.create('sites', { name: 'Depot' });
  const page = await deviceOf(company.agent);
  await button(page, 'Orders').click();
  await button(page, 'New order').click();
  await button(page, /^Site: /).click();
  await page.getByRole('radio', { name: 'Depot' }).click();
  await textbox(page, 'Quantity: Descaler 1 L').fill('7');
  await button(page, /^Repeat last order/).click();

  await expect(textbox(page, 'Quantity: Bin bags 50 L')).toHaveValue('4');
  await expect(textbox(page, 'Quantity: Descaler 1 L')).toHaveValue('7');
  await expect(button(page, 'Site: Depot')).toBeVisible();
});

test('a double click on Approve does not approve an order in the list behind', async ({
  company,
  deviceOf,
}) => {
  const { order } = await stockUp(company);
  await order();
  await order(company.colleague);
  const page = await deviceOf(company.supervisor);
  await button(page, /^Pending orders/).click();
  await button(page, /Awa Diallo/).click();
  await expect(button(page, 'Approve')).toHaveCount(1);

  await button(page, 'Approve').click();
  await expect(button(page, /Jo Okafor/)).toBeVisible();
  await button(page, 'Approve').hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  await expect
    .poll(() => company.agent.list('orders'))
    .toMatchObject([{ status: 'approved' }]);
  await expect(button(page, 'Approve')).toHaveCount(1);
  expect(await company.colleague.list('orders')).toMatchObject([
    { status: 'pending' },
  ]);
});
