import { isLead, isManager } from '@tidyround/domain/people/roles';
import { Refusal } from '@tidyround/domain/records/refusal';
import { resetPassword } from './accounts.js';
import { loadLastContacts } from './lastContacts.js';

export const createPeopleRoutes = context => {
  const { pool, store } = context;

  const resetUserPassword = async ({ caller, params }, res) => {
    const user = await store.read(caller, ({ getRecord }) =>
      getRecord('users', params.id),
    );
    if (!user?.login) throw new Refusal('not_found');
    const temporaryPassword = await resetPassword(context, caller, user.id);
    res.json({ id: user.id, login: user.login, temporaryPassword });
  };

  // Kept out of the user records, or every pull would cause another.
  const listLastContacts = async ({ caller: { actor, reach } }, res) => {
    const items = [...(await loadLastContacts(pool, actor.orgId))]
      .filter(([userId]) => isManager(actor) || reach.includes(userId))
      .map(([userId, at]) => ({ userId, at }));
    res.json({ items });
  };

  return [
    {
      method: 'POST',
      path: '/users/:id/reset-password',
      allows: isManager,
      handle: resetUserPassword,
    },
    {
      method: 'GET',
      path: '/last-contacts',
      allows: isLead,
      handle: listLastContacts,
    },
  ];
};
