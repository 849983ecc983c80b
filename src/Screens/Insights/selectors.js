import { joinList } from '@tidyround/domain/text/joinList';

/** The names of `userIds`, with those in `absentIds` marked as absent. */
export const selectCrewNames = (records, userIds, absentIds, t) =>
  joinList(
    userIds.map(id => {
      const name = records.get('users', id)?.displayName;
      return absentIds?.includes(id)
        ? t('insights.absentName', { name })
        : name;
    }),
  );
