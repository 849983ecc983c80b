import { endAnnouncement } from '@tidyround/domain/announcements/announcements';
import {
  findAnnouncementRead,
  isCurrent,
} from '@tidyround/domain/announcements/recipients';
import { isLead } from '@tidyround/domain/people/roles';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { StatusChip } from '../../Controls/Chips.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { ConfirmSheet } from '../../Controls/Sheets/ConfirmSheet.js';
import { DestructiveButton } from '../../Controls/Sheets/DestructiveButton.js';
import { useCan, useRun } from '../../Hooks/useCommands.js';
import { useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import { AnnouncementCard } from './AnnouncementCard.js';
import { AnnouncementFooter } from './AnnouncementFooter.js';
import { ReadStatus } from './ReadStatus.js';

const EndButton = ({ id }) => {
  const { t } = useTranslation();
  const run = useRun();
  const handleConfirm = () =>
    run(endAnnouncement, { id, active: false }, t('announcements.ended'));
  return (
    <DestructiveButton
      title={t('announcements.end')}
      renderSheet={onClose => (
        <ConfirmSheet
          title={t('announcements.endQuestion')}
          message={t('announcements.endHint')}
          tone="bad"
          confirmTitle={t('announcements.end')}
          onConfirm={handleConfirm}
          onClose={onClose}
        />
      )}
    />
  );
};

const Announcement = ({ record }) => {
  const { t } = useTranslation();
  const me = useMe();
  const today = useToday();
  const canEnd = useCan(endAnnouncement, record) && isCurrent(record, today);
  const ownRead = useRecordSelector(findAnnouncementRead, record.id, me.id);
  return (
    <Screen title={t('sync.entities.announcements')}>
      <AnnouncementCard announcement={record}>
        <AnnouncementFooter announcement={record}>
          {ownRead && (
            <StatusChip
              icon="check"
              tone="good"
              label={t('announcements.understood')}
            />
          )}
        </AnnouncementFooter>
      </AnnouncementCard>
      {isLead(me) && <ReadStatus announcement={record} />}
      {canEnd && <EndButton id={record.id} />}
    </Screen>
  );
};

export const AnnouncementScreen = withRecord(
  'announcements',
  'sync.entities.announcements',
  Announcement,
);
