import { isOverdue } from '@tidyround/domain/requests/complaints';
import { isComplaint, isUnresolved } from '@tidyround/domain/requests/requests';
import { newestFirst, sortBy } from '@tidyround/domain/text/sorting';
import { minutesBetween } from '@tidyround/domain/time/dates';
import { selectReworkEnd } from '../Rework/selectors.js';

const selectComplaints = (records, match) =>
  records.where('requests', { type: 'incident', ...match }).filter(isComplaint);

/** The longest overdue first. */
export const selectOverdueComplaints = (records, today) =>
  sortBy(
    selectComplaints(records).filter(complaint => isOverdue(complaint, today)),
    ({ dueOn }) => dueOn,
  );

/** The minutes from a resolved complaint to the end of its rework, or else to its resolution. */
export const selectFixMinutes = (records, complaint) => {
  const resolution = complaint.history.find(
    ({ status }) => status === 'resolved',
  );
  if (!resolution) return null;
  const fixedAt =
    selectReworkEnd(records, { requestId: complaint.id }) ?? resolution.at;
  return minutesBetween(complaint.createdAt, fixedAt);
};

export const selectSiteComplaints = (records, siteId, today) => {
  const complaints = newestFirst(selectComplaints(records, { siteId }));
  const lastResolved = complaints.find(complaint => !isUnresolved(complaint));
  return {
    openCount: complaints.filter(isUnresolved).length,
    overdueCount: complaints.filter(complaint => isOverdue(complaint, today))
      .length,
    lastFixMin: lastResolved ? selectFixMinutes(records, lastResolved) : null,
  };
};
