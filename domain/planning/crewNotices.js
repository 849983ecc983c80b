import { isRepeating, nearestVisit } from './visits.js';

const ONE_DAY = {
  changed: 'assignment.changed',
  removed: 'assignment.removed',
  cancelled: 'assignment.cancelled',
};

const FROM_A_DAY = {
  changed: 'assignment.changedFrom',
  removed: 'assignment.removedFrom',
  cancelled: 'assignment.cancelledFrom',
};

export const crewNotice = (to, code, { id, siteId, start, end }, date) => ({
  to,
  code,
  params: { siteId, date, start, end },
  target: ['assignments', id],
  bulk: true,
});

/** A notice about the time-ordered `visits`, which names and opens the first. */
export const buildVisitsNotice = (to, code, visits, userId) => {
  const [{ date, assignment }] = visits;
  const { id, siteId, start, end } = assignment;
  return {
    to,
    code,
    params: { siteId, date, start, end, userId, count: visits.length },
    target: ['assignments', id],
  };
};

const getActiveCrew = ({ cancelled, agentIds }) => (cancelled ? [] : agentIds);

const getNoticeCode = (userId, { before, after }) => {
  const codes = isRepeating(after) ? FROM_A_DAY : ONE_DAY;
  if (after.cancelled) return codes.cancelled;
  if (!after.agentIds.includes(userId)) return codes.removed;
  return getActiveCrew(before).includes(userId)
    ? codes.changed
    : 'assignment.new';
};

// A notification opens the visit on its date, and a run may have none on `part.date`.
const getFirstVisitDate = part =>
  (isRepeating(part) && nearestVisit(part, part.date)?.date) || part.date;

const buildEditNotice = (userId, revision) => {
  const { before, after } = revision;
  // A removed agent knows only the previous values.
  const part = after.agentIds.includes(userId) ? after : before;
  const code = getNoticeCode(userId, revision);
  const notice = crewNotice([userId], code, part, getFirstVisitDate(part));
  const isMoved =
    code === ONE_DAY.changed &&
    !isRepeating(before) &&
    before.date !== after.date;
  if (!isMoved) return notice;
  return {
    ...notice,
    code: 'assignment.moved',
    params: { ...notice.params, previousDate: before.date },
  };
};

/** Builds one notice per user, for the first `{ before, after }` revision that affects them. */
export const buildEditNotices = revisions => {
  const noticesByUserId = new Map();
  for (const revision of revisions) {
    const { before, after } = revision;
    for (const userId of [...getActiveCrew(before), ...getActiveCrew(after)]) {
      if (noticesByUserId.has(userId)) continue;
      noticesByUserId.set(userId, buildEditNotice(userId, revision));
    }
  }
  return [...noticesByUserId.values()];
};
