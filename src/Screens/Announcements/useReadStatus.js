import { getReadStatus } from '@tidyround/domain/announcements/recipients';
import { useTranslation } from '../../Context/Language.js';
import { useMe, useRecordSelector } from '../../Hooks/useRecords.js';

/** `getReadStatus` for this user, with its `total` and a `label` such as "4 of 6 read". */
export const useReadStatus = announcement => {
  const { t } = useTranslation();
  const status = useRecordSelector(getReadStatus, announcement, useMe());
  const readCount = status.reads.length;
  const total = readCount + status.unreadUsers.length;
  const label =
    total > 0
      ? t('announcements.readCount', { readCount, total })
      : t('announcements.noRecipients');
  const isComplete = total > 0 && readCount === total;
  return { ...status, total, label, isComplete };
};
