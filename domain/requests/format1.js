/** Upgrades a request that a device stored in format 1. The migrations do the same in SQL. */
export const upgradeRequest = request => ({
  ...request,
  absenceKind: request.type === 'absence' ? 'other' : null,
  complainant: null,
  dueOn: null,
  sharedWithClient: false,
});
