/** Upgrades a request that a device stored in format 1. Migration 026 does the same in SQL. */
export const upgradeRequest = request => ({
  ...request,
  absenceKind: request.type === 'absence' ? 'other' : null,
});
