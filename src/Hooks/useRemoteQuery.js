import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { startRemoteQuery } from '../API/remoteQuery.js';

/**
 * Invalidates `query` when a sync changes one of `entities`. An unfocused screen
 * waits for its focus. Returns the function that unsubscribes.
 */
const invalidateOnChange = (query, { entities, store, navigation }) => {
  let previous = store.getState();
  const compareState = () => {
    if (!navigation.isFocused()) return;
    const state = store.getState();
    const hasChanged = entities.some(
      entity =>
        state.records.snapshot[entity] !== previous.records.snapshot[entity],
    );
    // The pull that confirms the user's own write also removes it from the outbox.
    const isOwnWrite = state.outbox.writes !== previous.outbox.writes;
    previous = state;
    if (hasChanged) query.invalidate({ isUrgent: isOwnWrite });
  };

  const unsubscribeStore = store.subscribe(compareState);
  const unsubscribeFocus = navigation.addListener('focus', compareState);
  return () => {
    unsubscribeStore();
    unsubscribeFocus();
  };
};

/**
 * Runs `load`, a memoised function that needs the server; a falsy one is skipped.
 * It runs again when the connection returns, when fetched history is evicted, and
 * when anyone changes one of `entities`, a constant list of what the server
 * computes the response from. Meanwhile `data` keeps the previous response.
 * Returns `{ data, error, isLoading, reload }`.
 */
export const useRemoteQuery = (load, entities) => {
  const store = useStore();
  const navigation = useContext(NavigationContext);
  const isOffline = useSelector(state => state.sync.isReachable === false);
  const evictionCount = useSelector(state => state.records.evictionCount);
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!load) return undefined;
    const query = startRemoteQuery(load, outcome =>
      setResult(last => ({
        load,
        attempt,
        data: last.load === load ? last.data : undefined,
        ...outcome,
      })),
    );
    const unsubscribe =
      entities && invalidateOnChange(query, { entities, store, navigation });
    return () => {
      query.stop();
      unsubscribe?.();
    };
  }, [load, entities, store, navigation, attempt, isOffline, evictionCount]);

  const { data, error } = result.load === load ? result : {};
  const isLoading =
    Boolean(load) && (result.load !== load || result.attempt !== attempt);
  return { data, error, isLoading, reload: () => setAttempt(attempt + 1) };
};
