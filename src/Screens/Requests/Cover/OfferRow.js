import { getContractMin } from '@tidyround/domain/contracts/workContracts';
import {
  getSlotMinutes,
  sumMinutesInWeek,
} from '@tidyround/domain/planning/workload';
import { addDays, mondayOf } from '@tidyround/domain/time/dates';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Row } from '../../../Controls/Row.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import {
  formatConflict,
  formatPlannedHours,
} from '../../Planning/formatAvailability.js';

const selectAvailabilityText = (records, offer, total, { t, format }) => {
  const { freeCount, conflict } = offer;
  if (freeCount === total) return t('cover.free');
  return joinLabels(
    freeCount > 0 && t('cover.partlyFree', { free: freeCount, total }),
    conflict
      ? formatConflict(records, conflict, { t, format })
      : t('coverRequests.overlapping'),
  );
};

/** The candidate's hours in the week of the first offered visit, with the offer. */
const selectHours = (records, { user, visits }, t) => {
  const date = mondayOf(visits[0].date);
  const sunday = addDays(date, 6);
  const assignments = records
    .all('assignments')
    .filter(
      ({ agentIds, cancelled }) => !cancelled && agentIds.includes(user.id),
    );
  const plannedMin = visits
    .filter(visit => visit.date <= sunday)
    .reduce(
      (sum, { assignment }) => sum + getSlotMinutes(assignment),
      sumMinutesInWeek(records, assignments, date),
    );
  const hours = formatPlannedHours(
    records,
    { userId: user.id, date, plannedMin },
    t,
  );
  return {
    text: t('availability.thatWeek', { hours }),
    isAboveContract:
      plannedMin > (getContractMin(records, user.id, date) ?? Infinity),
  };
};

/** A cover candidate, with their availability for `total` visits. */
export const OfferRow = ({ offer, total, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { user, freeCount, knowsSite } = offer;
  const availability = useRecordSelector(selectAvailabilityText, offer, total, {
    t,
    format,
  });
  const hours = useRecordSelector(selectHours, offer, t);
  const tone =
    freeCount === total && !hours.isAboveContract ? 'good' : 'warning';

  return (
    <Row
      leading={<Avatar name={user.displayName} size={38} tone={tone} />}
      title={user.displayName}
      subtitle={joinLabels(
        availability,
        knowsSite && t('cover.knowsSite'),
        hours.text,
        hours.isAboveContract && t('contracts.aboveContract'),
      )}
      subtitleTone={tone}
      onPress={onPress}
    />
  );
};
