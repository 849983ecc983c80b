import { z } from 'zod';
import { defaultPreferences } from '../preferences/preferences.js';
import { EVERYONE } from '../records/audience.js';
import {
  date,
  optionalText,
  requiredText,
  setOf,
  someOf,
  uuid,
  withDefaults,
} from '../records/fields.js';
import { hasChanged } from '../records/hasChanged.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { dateAt } from '../time/zone.js';
import { LANGUAGES } from '../translations/languages.js';
import { translatorFor } from '../translations/translator.js';
import { buildDisabledUser, buildEnabledUser } from './inactivePeriods.js';
import { detachFromTeams, addReassignments } from './leadChanges.js';
import {
  ROLES,
  listActiveManagerIds,
  isLead,
  isManager,
  leadsUser,
  managersOnly,
  supervisorIdOf,
} from './roles.js';
import { getStaffNumberProblem, addStaffNumberKey } from './staffNumbers.js';
import { buildFormerTeams } from './teamHistory.js';

/** What stands in for an erased person's name. */
export const formerName = locale => translatorFor(locale)('erasure.formerName');

const omitEmptyPeriods = ({ inactivePeriods, ...user }) =>
  inactivePeriods?.length > 0 ? { ...user, inactivePeriods } : user;

/** The part of a user that this reader may see. */
const presentUser = (storedUser, { records, actor }) => {
  const user = omitEmptyPeriods(storedUser);
  if (user.id === actor.id) return user;
  const displayName = user.erasedAt
    ? formerName(actor.locale)
    : user.displayName;
  const managerView = { ...user, displayName, pushTokens: [] };
  if (isManager(actor)) return managerView;

  const { login, locale, mustChangePassword, createdAt, ...supervisorView } =
    managerView;
  if (leadsUser(records, actor, user)) return supervisorView;

  const {
    phone,
    email,
    staffNumber,
    staffNumberKey,
    lastDay,
    inactivePeriods,
    ...colleagueView
  } = supervisorView;
  return supervisorIdOf(records, actor) === user.id
    ? { ...colleagueView, phone }
    : colleagueView;
};

export const users = {
  name: 'users',
  audience: () => EVERYONE,
  sets: ['pushTokens'],
  verbatimFields: [
    'displayName',
    'login',
    'email',
    'phone',
    'staffNumber',
    'staffNumberKey',
    'pushTokens',
  ],
  getPreloadIds: ({ teamId }) => ({ teams: teamId }),
  present: presentUser,
};

export const login = requiredText(254).toLowerCase().normalize();

export const newPassword = z.string().min(8, 'password_too_short').max(200);

const isEmail = value => value === null || z.regexes.unicodeEmail.test(value);

const fields = {
  login,
  displayName: requiredText(120),
  role: z.enum(ROLES).nullable(),
  teamId: uuid.nullable(),
  active: z.boolean(),
  staffNumber: optionalText(40),
  phone: optionalText(40),
  email: optionalText(254).refine(isEmail, 'not_an_email'),
  locale: z.enum(LANGUAGES),
  lastDay: date.nullable(),
};

export const MOST_PUSH_TOKENS = 20;

const pushTokens = setOf(requiredText(4096), { max: MOST_PUSH_TOKENS });

const getTeamProblem = (records, { teamId }, stored) => {
  if (!teamId || teamId === stored?.teamId) return false;
  const team = records.get('teams', teamId);
  return team ? !team.active && 'team_archived' : 'unknown';
};

const getUserProblems = (records, user, stored) => ({
  teamId: getTeamProblem(records, user, stored),
  staffNumber: getStaffNumberProblem(records, user, stored),
});

export const inviteUser = {
  name: 'inviteUser',
  method: 'POST',
  entity: 'users',
  schema: withDefaults(
    { id: uuid, ...fields, locale: fields.locale.optional() },
    {
      role: null,
      teamId: null,
      active: true,
      staffNumber: null,
      phone: null,
      email: null,
      lastDay: null,
    },
  ),
  allows: managersOnly,
  apply: ({ records, actor, input }) => {
    const user = {
      ...addStaffNumberKey(input),
      locale: input.locale ?? actor.locale,
      formerTeams: [],
      inactivePeriods: [],
      pushTokens: [],
      mustChangePassword: true,
      erasedAt: null,
    };
    refuseFields(getUserProblems(records, user));
    return { save: { users: [user], preferences: [defaultPreferences(user)] } };
  },
};

const OWN_FIELDS = ['locale', 'pushTokens'];

export const isLastManager = (records, user) =>
  isManager(user) && user.active && listActiveManagerIds(records).length === 1;

/** Part of a permission rule: a write that was queued must not restore erased data. */
export const requireNotErased = user => {
  if (user?.erasedAt) throw new Refusal('forbidden', { reason: 'erased' });
  return true;
};

const canEditUser = ({ actor, record, input }) => {
  if (actor.id !== record.id) return isManager(actor) && !input.pushTokens;
  return (
    isManager(actor) ||
    Object.keys(input).every(name => OWN_FIELDS.includes(name))
  );
};

const LEADERSHIP_FIELDS = ['role', 'teamId', 'active'];

/** Returns the effects of saving `user` over `context.record`, with what follows from the change. */
export const buildUserEffects = (user, context) => {
  const { records, record } = context;
  if (!hasChanged(record, user, LEADERSHIP_FIELDS)) {
    return { save: { users: [user] } };
  }
  const teams = isLead(user) ? [] : detachFromTeams(records, user);
  return addReassignments({ users: [user], teams }, [user.id], context);
};

export const editUser = {
  name: 'editUser',
  method: 'PATCH',
  entity: 'users',
  schema: someOf({ ...fields, pushTokens }),
  allows: context => canEditUser(context) && requireNotErased(context.record),
  apply: context => {
    const { records, record, input, now, time, timeZone } = context;
    const { active = record.active } = input;
    const user = addStaffNumberKey({
      ...(active
        ? buildEnabledUser(record, context)
        : buildDisabledUser(record, now)),
      ...input,
    });
    const mustStay = isLastManager(records, record);
    refuseFields({
      ...getUserProblems(records, user, record),
      role: mustStay && !isManager(user) && 'last_manager',
      active: mustStay && !user.active && 'last_manager',
    });
    const editDate = dateAt(time, timeZone);
    const formerTeams = buildFormerTeams(record, user.teamId, editDate);
    return buildUserEffects({ ...user, formerTeams }, context);
  },
};
