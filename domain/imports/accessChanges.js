const listTeamChanges = (records, team) => {
  const previousId = records.get('teams', team.id)?.supervisorId ?? null;
  if (previousId === team.supervisorId) return [];
  const describeChange = (code, userId) =>
    userId
      ? {
          code,
          name: records.get('users', userId).displayName,
          team: team.name,
        }
      : [];
  return [
    describeChange('loses_team', previousId),
    describeChange('leads_team', team.supervisorId),
  ].flat();
};

const listUserChanges = (records, { id, displayName: name, role, teamId }) => {
  const previous = records.get('users', id) ?? { role: 'agent', teamId };
  const team = teamId !== previous.teamId && records.get('teams', teamId)?.name;
  return [
    role !== previous.role && { code: `becomes_${role}`, name },
    team && { code: 'joins_team', name, team },
  ].filter(Boolean);
};

/** Returns `{ code, name, team? }` for each change that `outcome` makes to who sees what. */
export const listAccessChanges = (records, { save = {} }) => [
  ...(save.users ?? []).flatMap(user => listUserChanges(records, user)),
  ...(save.teams ?? []).flatMap(team => listTeamChanges(records, team)),
];
