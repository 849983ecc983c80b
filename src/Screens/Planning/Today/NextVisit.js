import { useNavigation } from '@react-navigation/native';
import { visitTimes } from '@tidyround/domain/planning/visits';
import { minutesBetween } from '@tidyround/domain/time/dates';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useMinute, useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { Line } from '../../../Controls/Layout.js';
import { Row } from '../../../Controls/Row.js';
import { Caption, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord, useRecordSelector } from '../../../Hooks/useRecords.js';
import { VisitState } from '../Controls/VisitState.js';
import { selectPlace } from '../selectors.js';
import { formatSlot } from '../formatSlot.js';
import { useOpenVisit } from '../useOpenVisit.js';

/** The visit that the user should start next. A colleague may have started it already. */
export const NextVisit = ({ visit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const place = useRecordSelector(selectPlace, visit.assignment);
  const openVisit = useOpenVisit();
  const { id, date, assignment, state } = visit;
  const intervention = useRecord('interventions', id);
  const minutesUntilStart = minutesBetween(
    useMinute(),
    visitTimes(visit, format.timeZone).startsAt,
  );
  const dayLabel =
    date === useToday()
      ? t(intervention ? 'planning.now' : 'planning.next')
      : format.day(date);

  return (
    <>
      <Line spread wrap gap={4}>
        <Caption>{joinLabels(dayLabel, formatSlot(assignment))}</Caption>
        {state === 'planned' && minutesUntilStart > 0 ? (
          <StatusChip
            icon="clock-outline"
            label={t('planning.startsIn', {
              time: formatMinutes(minutesUntilStart, t),
            })}
          />
        ) : (
          <VisitState state={state} />
        )}
      </Line>
      <Row
        icon="office-building-outline"
        title={place.siteName}
        subtitle={joinLabels(place.sectorName, place.address)}
        onPress={() =>
          intervention
            ? navigation.navigate('Intervention', { id })
            : openVisit(visit)
        }
      />
    </>
  );
};
