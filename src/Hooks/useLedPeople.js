import { leads } from '@tidyround/domain/people/roles';
import { shallowEqual, useSelector } from 'react-redux';
import { selectMe, selectRecords } from '../Redux/selectors.js';

const selectLedPeople = state => {
  const records = selectRecords(state);
  const me = selectMe(state);
  return records.all('users').filter(({ id }) => me && leads(records, me, id));
};

/** A supervisor's agents, or everyone for a manager. */
export const useLedPeople = () => useSelector(selectLedPeople, shallowEqual);
