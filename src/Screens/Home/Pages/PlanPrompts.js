import { isLead } from '@tidyround/domain/people/roles';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';
import { RescheduleCard } from '../../Closures/RescheduleCard.js';
import { CoverQuestions } from '../../Requests/Cover/CoverQuestions.js';
import { UnsettledCoverCard } from '../../Requests/Cover/UnsettledCoverCard.js';

const selectIsUsed = (records, ...entities) =>
  entities.some(entity => records.all(entity).length > 0);

/** What the plan asks of the user. An unused feature loads none of its modules. */
export const PlanPrompts = () => {
  const isLeadUser = isLead(useMe());
  const hasRequests = useRecordSelector(selectIsUsed, 'cover-requests');
  const hasClosedDays = useRecordSelector(selectIsUsed, 'closures', 'holidays');
  return (
    <>
      {hasRequests && <CoverQuestions />}
      {hasRequests && isLeadUser && <UnsettledCoverCard />}
      {hasClosedDays && isLeadUser && <RescheduleCard />}
    </>
  );
};
