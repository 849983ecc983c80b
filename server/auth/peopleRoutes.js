import { isLead, isManager } from '@tidyround/domain/people/roles';
import { Refusal } from '@tidyround/domain/records/refusal';
import { resetPassword } from './accounts.js';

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
    const { rows } = await pool.query(
      `select user_id as "userId", last_contact_at as at from accounts
       where org_id = $1 and last_contact_at is not null
         and ($2 or user_id = any ($3))`,
      [actor.orgId, isManager(actor), reach],
    );
    res.json({ items: rows });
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
