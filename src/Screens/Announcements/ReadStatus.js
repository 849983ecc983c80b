import { byName, newestFirst } from '@tidyround/domain/text/sorting';
import { useTranslation } from '../../Context/Language.js';
import { Section } from '../../Controls/Card.js';
import { Icon } from '../../Controls/Icon.js';
import { ShowMore } from '../../Controls/Lists/ShowMore.js';
import { PersonRow } from '../../Controls/PersonRow.js';
import { ProgressBar } from '../../Controls/ProgressBar.js';
import { Text } from '../../Controls/Text.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { CallButton } from '../Planning/Controls/links.js';
import { useReadStatus } from './useReadStatus.js';

const INITIAL_ROW_COUNT = 10;

/** Who has yet to read `announcement`, each with a Call button, and then who has. */
export const ReadStatus = ({ announcement }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { reads, unreadUsers, total, label, isComplete } =
    useReadStatus(announcement);
  return (
    <Section icon="eye-outline" title={label}>
      {total > 0 ? (
        <ProgressBar
          value={reads.length / total}
          tone={isComplete ? 'good' : 'brand'}
        />
      ) : (
        <Text variant="secondary">{t('announcements.noRecipientsHint')}</Text>
      )}
      <ShowMore
        items={byName(unreadUsers)}
        first={INITIAL_ROW_COUNT}
        renderItem={user => (
          <PersonRow
            userId={user.id}
            subtitle={t('announcements.notRead')}
            subtitleTone="warning"
            action={user.phone && <CallButton user={user} />}
          />
        )}
      />
      <ShowMore
        items={newestFirst(reads)}
        first={INITIAL_ROW_COUNT}
        renderItem={({ userId, createdAt }) => (
          <PersonRow
            userId={userId}
            subtitle={t('announcements.readAt', {
              time: format.dayAndTime(createdAt),
            })}
            aside={<Icon name="check" tone="good" />}
          />
        )}
      />
    </Section>
  );
};
