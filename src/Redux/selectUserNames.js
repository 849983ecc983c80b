/** "Awa Diallo, Jo Okafor". */
export const selectUserNames = (records, userIds) =>
  userIds.map(id => records.get('users', id)?.displayName).join(', ');
