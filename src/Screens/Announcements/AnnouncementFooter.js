import { isCurrent } from '@tidyround/domain/announcements/recipients';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Column, Line } from '../../Controls/Layout.js';
import { SyncMark } from '../../Controls/Sync/SyncMark.js';
import { Text } from '../../Controls/Text.js';
import { useFormat } from '../../Hooks/useFormat.js';

/** The last day and the sync state, followed by `children`. */
export const AnnouncementFooter = ({ announcement, children }) => {
  const { t } = useTranslation();
  const today = useToday();
  const day = useFormat().date(announcement.until, 'weekdayShort');
  return (
    <Line>
      <Column fill>
        <Text variant="secondary">
          {isCurrent(announcement, today)
            ? t('announcements.until', { day })
            : t('announcements.endedOn', { day })}
        </Text>
      </Column>
      <SyncMark id={announcement.id} />
      {children}
    </Line>
  );
};
