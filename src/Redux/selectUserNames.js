import { joinList } from '@tidyround/domain/text/joinList';

export const selectDisplayNames = (records, userIds) =>
  userIds.map(id => records.get('users', id)?.displayName);

/** "Awa Diallo, Jo Okafor". */
export const selectUserNames = (records, userIds) =>
  joinList(selectDisplayNames(records, userIds));
