export const selectDisplayNames = (records, userIds) =>
  userIds.map(id => records.get('users', id)?.displayName);

/** "Awa Diallo, Jo Okafor". */
export const selectUserNames = (records, userIds) =>
  selectDisplayNames(records, userIds).join(', ');
