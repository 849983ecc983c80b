import { leads } from '@tidyround/domain/people/roles';
import { useMe, useRecordSelector } from './useRecords.js';

const selectLedPeople = (records, user) =>
  records.all('users').filter(({ id }) => leads(records, user, id));

/** A supervisor's agents, or everyone for a manager. */
export const useLedPeople = () => useRecordSelector(selectLedPeople, useMe());
