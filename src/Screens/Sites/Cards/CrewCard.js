import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import { PersonRow } from '../../../Controls/PersonRow.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { CallButton } from '../../Planning/Controls/links.js';
import { selectCrew } from '../selectors.js';

export const CrewCard = ({ site }) => {
  const { t } = useTranslation();
  const crew = useRecordSelector(selectCrew, site.id, useToday());
  if (crew.length === 0) return null;
  return (
    <Section icon="account-multiple-outline" title={t('pages.crew')}>
      <ShowMore
        isDivided
        first={4}
        items={crew}
        renderItem={({ id, user, weeklyMinutes }) => (
          <PersonRow
            userId={id}
            subtitle={
              weeklyMinutes > 0 &&
              t('pages.perWeek', { time: formatMinutes(weeklyMinutes, t) })
            }
            action={<CallButton user={user} />}
          />
        )}
      />
    </Section>
  );
};
