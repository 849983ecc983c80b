export const ROLES = ['agent', 'supervisor', 'manager'];

export const isManager = user => user.role === 'manager';

export const isLead = user => user.role === 'supervisor' || isManager(user);

export const supervisorIdOf = (records, user) =>
  records.get('teams', user?.teamId)?.supervisorId ?? null;

export const findSupervisor = (records, user) =>
  records.get('users', supervisorIdOf(records, user));

/** A manager leads everyone, and a supervisor the agents of their teams. */
export const leadsUser = (records, actor, user) =>
  actor.role === 'supervisor'
    ? supervisorIdOf(records, user) === actor.id && !isLead(user)
    : isManager(actor);

/** `leadsUser` by id. It reads the user only for a supervisor. */
export const leads = (records, actor, userId) =>
  actor.role === 'supervisor'
    ? leadsUser(records, actor, records.get('users', userId))
    : isManager(actor);

export const reaches = (records, actor, userId) =>
  actor.id === userId || leads(records, actor, userId);

export const listActiveManagerIds = records =>
  records.where('users', { role: 'manager', active: true }).map(({ id }) => id);

/** Who hears of this person's work: their supervisor, or else the managers. */
export const responsibleLeadIds = (records, userId) => {
  const supervisor = findSupervisor(records, records.get('users', userId));
  return supervisor?.active && leads(records, supervisor, userId)
    ? [supervisor.id]
    : listActiveManagerIds(records);
};

/** Whether the user `leadId` is active and leads `userId`. */
export const isActiveLeadOf = (records, leadId, userId) => {
  const lead = records.get('users', leadId);
  return Boolean(lead?.active) && leads(records, lead, userId);
};

/** `[leadId]` while that user leads `userId`, and otherwise the responsible leads. */
export const getCurrentLeadIds = (records, leadId, userId) =>
  isActiveLeadOf(records, leadId, userId)
    ? [leadId]
    : responsibleLeadIds(records, userId);

export const managersOnly = ({ actor }) => isManager(actor);

/** The rule of a command that every signed-in member of the organisation may run. */
export const isMember = ({ actor }) => ROLES.includes(actor.role);

export const leadsOnly = ({ actor }) => isLead(actor);
