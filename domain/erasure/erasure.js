import { formerName } from '../people/users.js';

// The role and team stay, so that past work keeps its readers; payroll needs the staff number.
const formerEmployee = (user, { actor, time }) => ({
  ...user,
  displayName: formerName(actor.locale),
  login: null,
  phone: null,
  email: null,
  locale: actor.locale,
  pushTokens: [],
  active: false,
  mustChangePassword: false,
  erasedAt: time,
});

/** Everything that erasing a person changes. The database closes their account with it. */
export const erasureOf = (user, context) => {
  const theirs = (entity, field) =>
    context.records.where(entity, { [field]: user.id });

  return {
    save: {
      users: [formerEmployee(user, context)],
      teams: theirs('teams', 'supervisorId').map(team => ({
        ...team,
        supervisorId: null,
      })),
    },
    remove: {
      preferences: [user.id],
      notifications: theirs('notifications', 'userId').map(({ id }) => id),
    },
  };
};
