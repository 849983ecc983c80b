import { useNavigation } from '@react-navigation/native';
import { visitTimes } from '@tidyround/domain/planning/visits';
import { minutesBetween } from '@tidyround/domain/time/dates';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useTranslation } from 'react-i18next';
import { useMinute, useToday } from '../../../Context/Clock.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { Line } from '../../../Controls/Layout.js';
import { Row } from '../../../Controls/Row.js';
import { Caption, dotted } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord } from '../../../Hooks/useRecords.js';
import { VisitActions } from '../../Interventions/Controls/VisitActions.js';
import { VisitState } from '../Controls/VisitState.js';
import { useOpenVisit } from '../useOpenVisit.js';
import { slotText, usePlanWords } from '../usePlanWords.js';

/** The visit that the user is on, or should start next, with its buttons. */
export const CurrentVisit = ({ visit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const words = usePlanWords();
  const openVisit = useOpenVisit();
  const { id, date, assignment, state } = visit;
  const work = useRecord('interventions', id);
  const wait = minutesBetween(
    useMinute(),
    visitTimes(visit, format.timeZone).startsAt,
  );
  const when =
    date === useToday()
      ? t(work ? 'planning.now' : 'planning.next')
      : format.day(date);

  return (
    <>
      <Line spread wrap gap={4}>
        <Caption>{dotted(when, slotText(assignment))}</Caption>
        {state === 'planned' && wait > 0 ? (
          <StatusChip
            icon="clock-outline"
            label={t('planning.startsIn', { time: formatMinutes(wait) })}
          />
        ) : (
          <VisitState state={state} />
        )}
      </Line>
      <Row
        icon="office-building-outline"
        title={words.site(assignment)}
        subtitle={dotted(words.sector(assignment), words.address(assignment))}
        onPress={() =>
          work ? navigation.navigate('Intervention', { id }) : openVisit(visit)
        }
      />
      <VisitActions key={id} visit={visit} />
    </>
  );
};
