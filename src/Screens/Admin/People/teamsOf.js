/** The team that a person belongs to, and those that they lead. */
export const teamsOf = (records, { id, teamId }) => [
  ...new Set(
    [
      records.get('teams', teamId),
      ...records.where('teams', { supervisorId: id }),
    ].filter(Boolean),
  ),
];
