import { hoursOf } from '@tidyround/domain/hours/hours';
import { workTimes } from '@tidyround/domain/interventions/workTimes';
import { windowStart } from '@tidyround/domain/records/window';
import { useCallback, useEffect, useMemo } from 'react';
import { z } from 'zod';
import { useMinute, useToday } from '../../Context/Clock.js';
import { useUserSession } from '../../Context/Engine.js';
import { useRemoteQuery } from '../../Hooks/useRemoteQuery.js';
import { useReachedPeople } from '../../Hooks/useReachedPeople.js';
import { useAll, useMe } from '../../Hooks/useRecords.js';
import { selectOutbox } from '../../Redux/selectors.js';

const answer = z.looseObject({ items: z.array(z.any()) });

/** The first day for which this device holds all of its user's hours. */
export const useFirstDayHeld = () =>
  windowStart(workTimes, useMe().role, useToday());

const useHoursOnDevice = (from, to, isWanted) => {
  const { timeZone } = useUserSession().account;
  const now = useMinute();
  const assignments = useAll('assignments');
  const times = useAll('work-times');
  const people = useReachedPeople();

  return useMemo(() => {
    if (!isWanted) return undefined;
    const ids = new Set(people.map(({ id }) => id));
    const includes = id => ids.has(id);
    return hoursOf({
      assignments,
      workTimes: times,
      from,
      to,
      now,
      timeZone,
      includes,
    });
  }, [isWanted, assignments, times, people, from, to, now, timeZone]);
};

const selectIsQueueEmpty = state => selectOutbox(state).waiting.length === 0;

// Subscribes to the user session's store, because the queue can drain while this screen is unfocused.
const useQueueDrained = onDrained => {
  const { store } = useUserSession();
  useEffect(() => {
    let wasEmpty = selectIsQueueEmpty(store.getState());
    return store.subscribe(() => {
      const isEmpty = selectIsQueueEmpty(store.getState());
      if (isEmpty && !wasEmpty) onDrained();
      wasEmpty = isEmpty;
    });
  }, [store, onDrained]);
};

/**
 * A period's `entries`, from the device where it holds them all and otherwise
 * from the server. Failing that, it gives those since `partialFrom`.
 */
export const useHours = ({ from, to }) => {
  const { api } = useUserSession();
  const firstDay = useFirstDayHeld();
  const isHeld = from >= firstDay;
  const load = useCallback(
    () => api({ path: '/hours', params: { from, to }, answer }),
    [api, from, to],
  );
  const { data, error, reload } = useRemoteQuery(!isHeld && load);
  // The server's entries include a correction only once it has been sent.
  useQueueDrained(reload);
  const isPartial = Boolean(error) && to >= firstDay;
  const held = useHoursOnDevice(
    isHeld ? from : firstDay,
    to,
    isHeld || isPartial,
  );

  return {
    entries: held ?? data?.items,
    partialFrom: isPartial ? firstDay : undefined,
    error,
    reload,
  };
};
