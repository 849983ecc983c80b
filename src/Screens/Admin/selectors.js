import { isLead, isManager, reaches } from '@tidyround/domain/people/roles';
import { findStaffNumberDuplicates } from '@tidyround/domain/people/staffNumbers';
import { isLastManager } from '@tidyround/domain/people/users';
import { byName, newestFirst, sortBy } from '@tidyround/domain/text/sorting';
import { selectMe, selectRecords } from '../../Redux/selectors.js';
import { SUBJECTS } from './subjects.js';

export const selectDeletionCount = state =>
  isManager(selectMe(state))
    ? selectRecords(state).where('deletion-requests', { status: 'pending' })
        .length
    : 0;

/** By subject, the count of its records that are neither archived nor done. */
export const selectSubjectCounts = (records, subjects) =>
  Object.fromEntries(
    subjects.map(subject => [
      subject,
      records
        .all(SUBJECTS[subject].entity)
        .filter(({ active, status }) => active !== false && status !== 'done')
        .length,
    ]),
  );

// The manager is one of the people from the start.
export const selectCompletedSetupSteps = (records, steps) =>
  steps.filter(
    step =>
      records.all(SUBJECTS[step].entity).length > (step === 'people' ? 1 : 0),
  );

/** The team that a person belongs to, and those that they lead. */
export const selectUserTeams = (records, { id, teamId }) => [
  ...new Set(
    [
      records.get('teams', teamId),
      ...records.where('teams', { supervisorId: id }),
    ].filter(Boolean),
  ),
];

export const selectPeople = (records, actor, teamId) =>
  byName(records.all('users'))
    .filter(({ id }) => reaches(records, actor, id))
    .map(user => ({
      user,
      teams: selectUserTeams(records, user),
      sharesStaffNumber: findStaffNumberDuplicates(records, user).length > 0,
    }))
    .filter(({ teams }) => !teamId || teams.some(({ id }) => id === teamId));

export const selectTeams = records =>
  byName(records.all('teams')).map(team => ({
    team,
    supervisor: records.get('users', team.supervisorId),
    agentCount: records
      .where('users', { teamId: team.id, active: true })
      .filter(user => !isLead(user)).length,
  }));

export const selectSites = records =>
  byName(records.all('sites')).map(site => ({
    site,
    sectorCount: records.where('sectors', { siteId: site.id, active: true })
      .length,
  }));

export const selectDeletionRequests = records =>
  newestFirst(records.all('deletion-requests')).map(request => ({
    request,
    user: records.get('users', request.userId),
  }));

// Leavers are mostly disabled already, so those come first.
export const selectErasableUsers = records =>
  sortBy(byName(records.all('users')), ({ active }) => active).filter(
    user => !user.erasedAt && !isLastManager(records, user),
  );
