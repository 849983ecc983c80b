import { getShareCommand } from '@tidyround/domain/sharing/commands';
import { buildSharingBody } from '@tidyround/domain/sharing/content';
import { Mutex } from 'async-mutex';
import { useState } from 'react';
import { useUserSession } from '../../Context/Engine.js';
import { useAttempt } from '../../Hooks/useFailure.js';

/**
 * Shares records of a preview. These writes skip the queue, because the records
 * come from the server and may be older than those that the device holds.
 */
export const useSharingChanges = ({ onFailure }) => {
  const { submitOnline } = useUserSession();
  const attempt = useAttempt();
  const [mutex] = useState(() => new Mutex());
  const [pendingChanges, setPendingChanges] = useState([]);
  const [savedById, setSavedById] = useState({});

  const setShared = async (entity, record, value) => {
    const body = buildSharingBody(entity, record, value);
    setPendingChanges(changes => [...changes, body]);
    const isSaved = await attempt(async () => {
      const saved = await mutex.runExclusive(() =>
        submitOnline(getShareCommand(entity), body),
      );
      setSavedById(previous => ({ ...previous, [saved.id]: saved }));
    });
    setPendingChanges(changes => changes.filter(change => change !== body));
    if (!isSaved) onFailure();
  };

  const getIsShared = record => {
    const pending = pendingChanges.findLast(({ id }) => id === record.id);
    const saved = savedById[record.id];
    const latest = saved?.updatedAt >= record.updatedAt ? saved : record;
    return (pending ?? latest).sharedWithClient;
  };

  return { setShared, getIsShared, isSaving: pendingChanges.length > 0 };
};
