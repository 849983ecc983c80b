import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { invitePerson } from '../../src/Screens/Admin/People/accounts.js';
import { offline, online } from '../support/device.js';
import { test } from '../support/fixtures.js';

/** Invites Maria and loses the response. Returns a function that submits the same draft again. */
const loseInvitation = async desk => {
  const options = {
    api: desk.userSession().api,
    idRef: { current: { id: randomUUID() } },
    newId: randomUUID,
    logins: new Set(),
  };
  const submitDraft = values =>
    invitePerson(
      { displayName: 'Maria Costa', login: '', role: 'agent', ...values },
      options,
    );
  desk.network = (request, deliver) => deliver().then(offline);
  await expect(submitDraft({ login: randomUUID() })).rejects.toMatchObject({
    code: 'unreachable',
  });
  desk.network = online;
  return submitDraft;
};

const listInvitees = async manager =>
  (await manager.list('users')).filter(user => user.mustChangePassword);

test('after a lost response, someone else gets an account and a slip of their own', async ({
  company: { manager },
  deviceOf,
}) => {
  const submitDraft = await loseInvitation(await deviceOf(manager));
  const slip = await submitDraft({ displayName: 'Lena Petit' });

  expect(slip).toMatchObject({ displayName: 'Lena Petit', login: 'l.petit' });
  expect(await listInvitees(manager)).toHaveLength(2);
});

test('after a lost response, the same person keeps one account, with the corrected details', async ({
  company: { manager },
  deviceOf,
}) => {
  const submitDraft = await loseInvitation(await deviceOf(manager));
  const { id } = await submitDraft({ role: 'supervisor' });

  expect(await listInvitees(manager)).toMatchObject([
    { id, role: 'supervisor' },
  ]);
});
