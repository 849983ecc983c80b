import { shallowEqual, useSelector } from 'react-redux';
import { selectMe, selectRecords } from '../Redux/selectors.js';

/** The reader that domain rules take. It changes with any record: prefer the hooks below. */
export const useRecords = () => useSelector(selectRecords);

/** A reader that changes only with `entities`. Its other entities may be stale. */
export const useRecordsOf = (...entities) =>
  useSelector(selectRecords, (previous, next) =>
    entities.every(entity => previous.all(entity) === next.all(entity)),
  );

export const useAll = entity =>
  useSelector(state => selectRecords(state).all(entity));

export const useRecord = (entity, id) =>
  useSelector(state => selectRecords(state).get(entity, id));

export const useWhere = (entity, match) =>
  useSelector(state => selectRecords(state).where(entity, match), shallowEqual);

export const useMe = () => useSelector(selectMe);
