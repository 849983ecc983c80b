import { inviteUser } from '@tidyround/domain/people/users';
import { parse } from '@tidyround/domain/records/fields';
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

/** Creates the account, and gives its slip. */
export const sendInvitation = async (api, fields) => {
  const body = parse(inviteUser.schema, fields);
  const user = await api({
    method: 'POST',
    path: '/users',
    body,
    answer: recordAnswer,
  }).catch(error => error.current ?? Promise.reject(error));
  // An earlier try made the account, but its answer was lost with the password.
  return user.temporaryPassword ? user : resetPassword(api, user);
};
