import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { createRecordSelector } from '../Redux/createRecordSelector.js';
import { selectMe, selectRecords } from '../Redux/selectors.js';

/**
 * Returns `select(records, ...args)`, memoised for this component, which
 * re-renders only when the result changes. Define `select` at module level.
 */
export const useRecordSelector = (select, ...args) => {
  const selectMemoized = useMemo(() => createRecordSelector(select), [select]);
  return useSelector(state => selectMemoized(selectRecords(state), ...args));
};

export const useAll = entity =>
  useSelector(state => selectRecords(state).all(entity));

export const useRecord = (entity, id) =>
  useSelector(state => selectRecords(state).get(entity, id));

const selectWhere = (records, entity, match) => records.where(entity, match);

export const useWhere = (entity, match) =>
  useRecordSelector(selectWhere, entity, match);

/** Returns `getById(id)` for one entity. Its identity changes with that entity's records. */
export const useLookup = entity => {
  const records = useSelector(
    selectRecords,
    (previous, next) => previous.all(entity) === next.all(entity),
  );
  return useCallback(id => records.get(entity, id), [records, entity]);
};

export const useMe = () => useSelector(selectMe);
