import { createLoginMaker } from '@tidyround/domain/people/logins';
import { inviteUser } from '@tidyround/domain/people/users';
import { parse } from '@tidyround/domain/records/fields';
import { refuseFields } from '@tidyround/domain/records/refusal';
import { z } from 'zod';
import { recordAnswer } from '../../../API/answers.js';

const slipAnswer = z.looseObject({
  login: z.string(),
  temporaryPassword: z.string(),
});

const STATES = {
  active: { icon: 'check', tone: 'good' },
  invited: { icon: 'card-account-details-outline', tone: 'brand' },
  noRole: { icon: 'account-question-outline', tone: 'warning' },
  disabled: { icon: 'account-off-outline', tone: 'bad' },
  erased: { icon: 'account-remove-outline', tone: 'bad' },
};

export const accountStateOf = user => {
  if (!user.active) return user.erasedAt ? 'erased' : 'disabled';
  if (!user.role) return 'noRole';
  return user.mustChangePassword ? 'invited' : 'active';
};

/** A StatusChip's props. */
export const accountStatus = (t, user) => {
  const state = accountStateOf(user);
  return { ...STATES[state], label: t(`admin.states.${state}`) };
};

/** Ends this person's sign-ins, and gives their new slip. */
export const resetPassword = async (api, user) => ({
  ...user,
  ...(await api({
    method: 'POST',
    path: `/users/${user.id}/reset-password`,
    answer: slipAnswer,
  })),
});

/** Sends an edit without queueing it, and returns the updated user. */
export const sendUserEdit = (api, { id, ...patch }) =>
  api({
    method: 'PATCH',
    path: `/users/${id}`,
    body: patch,
    answer: recordAnswer,
  });

/**
 * Creates the account, and returns its slip. If an attempt whose response was lost
 * created it under `fields.id`, that account takes `fields` and a new password. If
 * that attempt invited someone else, this refuses `id` as taken.
 */
const sendInvitation = async (api, fields, { isLoginGenerated }) => {
  const body = parse(inviteUser.schema, fields);
  const user = await api({
    method: 'POST',
    path: '/users',
    body,
    answer: recordAnswer,
  }).catch(error => error.current ?? Promise.reject(error));
  if (user.temporaryPassword) return user;

  const isSameInvitee =
    user.displayName === body.displayName && user.mustChangePassword;
  refuseFields({ id: !isSameInvitee && 'taken' });
  const login = isLoginGenerated ? user.login : body.login;
  return resetPassword(api, await sendUserEdit(api, { ...body, login }));
};

/**
 * Invites the person in `values` under the id in `idRef.current.id`, which it replaces
 * when that is taken. An empty `values.login` is generated, avoiding `logins`.
 */
export const invitePerson = async (values, { api, idRef, newId, logins }) => {
  const isLoginGenerated = !values.login.trim();
  const generateLogin = createLoginMaker(logins);
  let login = isLoginGenerated
    ? generateLogin(values.displayName, values.staffNumber)
    : values.login;
  for (;;) {
    try {
      const { id } = idRef.current;
      return await sendInvitation(
        api,
        { ...values, id, login },
        { isLoginGenerated },
      );
    } catch (error) {
      if (error.fields?.id === 'taken') idRef.current = { id: newId() };
      // Another organisation on this server may hold a login that looks free here.
      else if (error.fields?.login === 'taken' && isLoginGenerated)
        login = generateLogin(values.displayName, values.staffNumber);
      else throw error;
    }
  }
};
