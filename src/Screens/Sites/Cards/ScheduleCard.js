import { useNavigation } from '@react-navigation/native';
import { sumCrewMinutes } from '@tidyround/domain/planning/workload';
import {
  capitalise,
  formatMinutes,
} from '@tidyround/domain/translations/formats';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { AvatarList } from '../../../Controls/Avatar.js';
import { Section } from '../../../Controls/Card.js';
import { Line } from '../../../Controls/Layout.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import { Row } from '../../../Controls/Row.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { selectDisplayNames } from '../../../Redux/selectUserNames.js';
import { VisitState } from '../../Planning/Controls/VisitState.js';
import { formatRhythm } from '../../Planning/formatRhythm.js';
import { selectPlace } from '../../Planning/selectors.js';
import { formatSlot } from '../../Planning/formatSlot.js';
import { selectSchedule } from '../selectors.js';

const MAX_AVATARS = 2;

const CrewAvatars = ({ userIds }) => {
  const names = useRecordSelector(selectDisplayNames, userIds);
  return (
    <Line gap={4}>
      <AvatarList names={names} maxCount={MAX_AVATARS} />
    </Line>
  );
};

const SeriesRow = ({ assignment }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const { id, date, agentIds } = assignment;
  const { sectorName } = useRecordSelector(selectPlace, assignment);
  const rhythm = formatRhythm(assignment, { t, format });
  const hasCrew = agentIds.length > 0;
  return (
    <Row
      title={sectorName}
      subtitle={joinLabels(
        rhythm ?? capitalise(format.date(date, 'weekdayShort')),
        formatSlot(assignment),
        rhythm &&
          date > today &&
          t('planning.from', { day: format.date(date, 'dayShort') }),
      )}
      aside={hasCrew && <CrewAvatars userIds={agentIds} />}
      status={!hasCrew && <VisitState state="to_cover" />}
      onPress={() => navigation.navigate('Visit', { id })}
    />
  );
};

export const ScheduleCard = ({ site }) => {
  const { t } = useTranslation();
  const schedule = useRecordSelector(selectSchedule, site.id, useToday());
  const weeklyMinutes = sumCrewMinutes(schedule);
  return (
    <Section
      icon="repeat"
      title={t('pages.schedule')}
      aside={
        weeklyMinutes > 0 &&
        t('pages.perWeek', { time: formatMinutes(weeklyMinutes, t) })
      }
    >
      <ShowMore
        isDivided
        first={6}
        items={schedule}
        renderItem={assignment => <SeriesRow assignment={assignment} />}
      />
      {schedule.length === 0 && (
        <Text tone="muted">{t('pages.noSchedule')}</Text>
      )}
    </Section>
  );
};
