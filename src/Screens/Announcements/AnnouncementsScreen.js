import { isCurrent } from '@tidyround/domain/announcements/recipients';
import { newestFirst } from '@tidyround/domain/text/sorting';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { StatusChip } from '../../Controls/Chips.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { Row } from '../../Controls/Row.js';
import { Text } from '../../Controls/Text.js';
import { useRecord, useRecordSelector } from '../../Hooks/useRecords.js';
import { useOpen } from '../../Navigation/useOpen.js';
import { AnnouncementFooter } from './AnnouncementFooter.js';
import { selectAddressee } from './selectors.js';
import { useReadStatus } from './useReadStatus.js';

const selectItems = (records, today, t) => {
  const announcements = newestFirst(records.all('announcements'));
  const current = announcements.filter(each => isCurrent(each, today));
  const ended = announcements.filter(each => !isCurrent(each, today));
  const heading = { id: 'ended', heading: t('announcements.endedHeading') };
  return ended.length > 0 ? [...current, heading, ...ended] : current;
};

const AnnouncementItem = ({ announcement }) => {
  const { id, authorId, text } = announcement;
  const { t } = useTranslation();
  const open = useOpen();
  const author = useRecord('users', authorId)?.displayName;
  const addressee = useRecordSelector(selectAddressee, announcement, t);
  const { label, isComplete } = useReadStatus(announcement);
  return (
    <Card onPress={() => open('Announcement', { id })}>
      <Row icon="bullhorn-outline" title={addressee} subtitle={author} />
      <Text numberOfLines={2}>{text}</Text>
      <AnnouncementFooter announcement={announcement}>
        <StatusChip
          label={label}
          icon={isComplete ? 'check-all' : 'eye-outline'}
          tone={isComplete ? 'good' : 'brand'}
        />
      </AnnouncementFooter>
    </Card>
  );
};

export const AnnouncementsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const items = useRecordSelector(selectItems, useToday(), t);
  return (
    <ListScreen
      title={t('menu.Announcements')}
      items={items}
      renderCard={announcement => (
        <AnnouncementItem announcement={announcement} />
      )}
      create={{
        title: t('sync.entities.announcements'),
        label: t('announcements.new'),
        onPress: () => navigation.navigate('AnnouncementForm'),
      }}
      empty={{
        icon: 'bullhorn-outline',
        message: t('announcements.none'),
        hint: t('announcements.hint'),
      }}
    />
  );
};
