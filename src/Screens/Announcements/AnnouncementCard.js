import { acknowledgeAnnouncement } from '@tidyround/domain/announcements/reads';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Card } from '../../Controls/Card.js';
import { Circle, Icon } from '../../Controls/Icon.js';
import { Column, Line } from '../../Controls/Layout.js';
import { PhotoGrid } from '../../Controls/Photos/PhotoGrid.js';
import { Text } from '../../Controls/Text.js';
import { useRun } from '../../Hooks/useCommands.js';
import { useMe, useRecord, useRecordSelector } from '../../Hooks/useRecords.js';
import { makeStyles } from '../../Themes/makeStyles.js';
import { selectAddressee, selectIsUnread } from './selectors.js';

/** Highlighted, with "Understood", while the user is a recipient who has not tapped it. */
export const AnnouncementCard = ({ announcement, isWidget, children }) => {
  const { id, authorId, text, photoId } = announcement;
  const styles = useStyles();
  const { t } = useTranslation();
  const run = useRun();
  const author = useRecord('users', authorId)?.displayName;
  const addressee = useRecordSelector(selectAddressee, announcement, t);
  const isUnread = useRecordSelector(selectIsUnread, announcement, {
    userId: useMe().id,
    today: useToday(),
  });

  return (
    <Card isWidget={isWidget} style={isUnread && styles.unread}>
      <Line gap={10} style={styles.content}>
        <Circle size={38} tone="warning" style={isUnread && styles.onTint}>
          <Icon name="bullhorn-outline" size={22} tone="warning" />
        </Circle>
        <Column fill>
          <Text variant="label">
            {t('announcements.heading', { addressee, author })}
          </Text>
          <Text selectable>{text}</Text>
        </Column>
      </Line>
      {Boolean(photoId) && <PhotoGrid ids={[photoId]} hidesUploaded />}
      {children}
      {isUnread && (
        <Button
          small
          kind="outline"
          icon="check"
          title={t('announcements.understood')}
          style={styles.button}
          onPress={() => run(acknowledgeAnnouncement, { announcementId: id })}
        />
      )}
    </Card>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  unread: {
    borderColor: colors.warningChart,
    backgroundColor: colors.warningTint,
  },
  content: { alignItems: 'flex-start' },
  button: { maxWidth: 400, backgroundColor: colors.card },
  onTint: { backgroundColor: colors.card },
}));
