import { createOverlay } from '@tidyround/domain/records/overlay';
import { runWrite } from '@tidyround/domain/records/runWrite';
import { readSnapshot, withChanges } from '@tidyround/domain/records/snapshot';

const isOverlaid = ({ state }) => state === 'waiting' || state === 'sent';

const replay = (start, writes, context) => {
  const overlay = createOverlay(start.records);
  const waitingIds = new Set(start.waitingIds);

  for (const write of writes) {
    const now = write.body.updatedAt;
    const touched = [write.recordId];
    try {
      const outcome = runWrite(write, {
        ...context,
        records: overlay.records,
        now,
      });
      overlay.stage(outcome);
      Object.values(outcome.save)
        .flat()
        .forEach(({ id }) => touched.push(id));
    } catch {
      // It no longer fits the records here. It stays queued: the server judges it.
    }
    if (write.state === 'waiting') touched.forEach(id => waitingIds.add(id));
  }

  const snapshot = withChanges(start.snapshot, overlay.changes());
  return { snapshot, records: readSnapshot(snapshot), waitingIds };
};

const untouched = snapshot => ({
  snapshot,
  records: readSnapshot(snapshot),
  waitingIds: new Set(),
  replayed: [],
});

const NO_VIEW = untouched({});

const latestViews = new WeakMap();

/**
 * The confirmed records with the queue replayed on top. When the queue has only
 * grown, only its new writes are run, so a tap costs the same after 500 others.
 */
export const selectView = ({
  records: { snapshot },
  outbox: { writes },
  session,
}) => {
  const latest = latestViews.get(snapshot);
  if (latest?.writes === writes) return latest;
  if (!session.account) return NO_VIEW;

  const replayed = writes.filter(isOverlaid);
  const hasOnlyGrown = latest?.replayed.every(
    (write, at) => write === replayed[at],
  );
  const start = hasOnlyGrown ? latest : untouched(snapshot);
  const { user, timeZone } = session.account;
  const actor = snapshot.users?.get(user.id) ?? user;

  const fresh = replayed.slice(start.replayed.length);
  const view = {
    ...replay(start, fresh, { actor, timeZone }),
    writes,
    replayed,
  };
  latestViews.set(snapshot, view);
  return view;
};
