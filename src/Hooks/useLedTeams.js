import { isManager } from '@tidyround/domain/people/roles';
import { useMe, useRecordSelector } from './useRecords.js';

const selectLedTeams = (records, user) =>
  records
    .all('teams')
    .filter(({ supervisorId }) => isManager(user) || supervisorId === user.id);

/** A supervisor's teams, or all of them for a manager. It includes archived ones. */
export const useLedTeams = () => useRecordSelector(selectLedTeams, useMe());
