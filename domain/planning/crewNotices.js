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

const crewOf = ({ cancelled, agentIds }) => (cancelled ? [] : agentIds);

const codeFor = (userId, { before, after }) => {
  const codes = after.weeklyRepeat ? FROM_A_DAY : ONE_DAY;
  if (after.cancelled) return codes.cancelled;
  if (!after.agentIds.includes(userId)) return codes.removed;
  return crewOf(before).includes(userId) ? codes.changed : 'assignment.new';
};

/** Tells each person once, of the first `{ before, after }` that concerns them. */
export const noticesOfEdit = revisions => {
  const byPerson = new Map();
  for (const revision of revisions) {
    const { before, after } = revision;
    for (const userId of [...crewOf(before), ...crewOf(after)]) {
      if (byPerson.has(userId)) continue;
      // Someone who was taken off knows the visit as it was.
      const known = after.agentIds.includes(userId) ? after : before;
      const code = codeFor(userId, revision);
      byPerson.set(userId, crewNotice([userId], code, known, known.date));
    }
  }
  return [...byPerson.values()];
};
