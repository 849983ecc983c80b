import { interventions } from '@tidyround/domain/interventions/interventions';
import { isToReschedule } from '@tidyround/domain/planning/locks';
import { expandVisits } from '@tidyround/domain/planning/visits';
import { windowStart } from '@tidyround/domain/records/window';
import { addDays } from '@tidyround/domain/time/dates';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Section } from '../../Controls/Card.js';
import { ShowMore } from '../../Controls/Lists/ShowMore.js';
import { Row } from '../../Controls/Row.js';
import { joinLabels } from '../../Controls/Text.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useLookup, useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import { formatSlot } from '../Planning/formatSlot.js';
import { useOpenVisit } from '../Planning/useOpenVisit.js';

const DAYS_AHEAD = 45;

const selectVisitsToReschedule = (records, role, today) => {
  const monthlyParts = records
    .all('assignments')
    .filter(part => part.monthlyRepeat || part.replacesMonthly);
  if (monthlyParts.length === 0) return [];
  // The device cannot tell whether an older visit was worked all the same.
  const from = windowStart(interventions, role, today);
  return expandVisits(monthlyParts, from, addDays(today, DAYS_AHEAD)).filter(
    visit => isToReschedule(records, visit),
  );
};

/** For a lead: the monthly visits that fall on a closed day. */
export const RescheduleCard = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const openVisit = useOpenVisit();
  const getSite = useLookup('sites');
  const visits = useRecordSelector(
    selectVisitsToReschedule,
    useMe().role,
    useToday(),
  );
  if (visits.length === 0) return null;
  return (
    <Section
      isWidget
      icon="calendar-arrow-right"
      title={t('planning.states.to_reschedule')}
    >
      <ShowMore
        isDivided
        first={3}
        items={visits}
        renderItem={visit => (
          <Row
            title={getSite(visit.assignment.siteId)?.name}
            subtitle={joinLabels(
              capitalise(format.date(visit.date, 'weekdayShort')),
              formatSlot(visit.assignment),
            )}
            onPress={() => openVisit(visit)}
          />
        )}
      />
    </Section>
  );
};
