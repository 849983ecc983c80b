import { isManager } from '@tidyround/domain/people/roles';
import { joinList } from '@tidyround/domain/text/joinList';
import { useMemo } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { RecordFilter, bindFilter } from '../../Controls/Lists/FilterChip.js';
import { joinLabels } from '../../Controls/Text.js';
import { useLedTeams } from '../../Hooks/useLedTeams.js';
import { useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import { AdminList } from '../Admin/Controls/AdminList.js';
import { accountStateOf, accountStatus } from '../Admin/People/accounts.js';
import { LostSlips } from '../Admin/People/LostSlips.js';
import { useLastContact } from '../Admin/People/useLastContact.js';
import { selectPeople } from '../Admin/selectors.js';

const getDuplicateStatus = t => ({
  label: t('admin.people.sharesNumber'),
  icon: 'alert-outline',
  tone: 'warning',
});

const useRows = teamId => {
  const { t } = useTranslation();
  const me = useMe();
  const people = useRecordSelector(selectPeople, me, teamId);
  const formatLastContact = useLastContact();

  return useMemo(
    () =>
      people.map(({ user, teams, sharesStaffNumber }) => {
        const role = user.role && t(`roles.${user.role}`);
        const team = joinList(teams.map(({ name }) => name));
        const state = accountStateOf(user);
        return {
          id: user.id,
          title: user.displayName,
          subtitle: joinLabels(role, team),
          cells: [
            role,
            team,
            user.staffNumber,
            isManager(me) ? user.login : user.phone,
            formatLastContact(user),
          ],
          status: sharesStaffNumber
            ? getDuplicateStatus(t)
            : state !== 'active' && accountStatus(t, user),
          views: [user.active ? 'active' : 'disabled', state],
          isPerson: true,
        };
      }),
    [people, me, formatLastContact, t],
  );
};

export const PeopleScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const me = useMe();
  const teams = useLedTeams();
  const { teamId, view } = route.params ?? {};
  const rows = useRows(teamId);
  const invitedIds = rows
    .filter(({ views }) => views.includes('invited'))
    .map(({ id }) => id);

  return (
    <AdminList
      subject="people"
      rows={rows}
      headings={[
        t('fieldNames.role'),
        t('fieldNames.teamId'),
        t('fieldNames.staffNumber'),
        t(isManager(me) ? 'slips.login' : 'fieldNames.phone'),
        t('admin.people.lastContact'),
      ]}
      views={
        isManager(me)
          ? ['active', 'invited', 'disabled']
          : ['active', 'disabled']
      }
      chips={
        <RecordFilter
          title={t('fieldNames.teamId')}
          records={teams}
          {...bindFilter('teamId', route.params, navigation.setParams)}
        />
      }
      header={
        view === 'invited' &&
        invitedIds.length > 0 && <LostSlips userIds={invitedIds} />
      }
      onOpen={({ id }) => navigation.navigate('Person', { id })}
    />
  );
};
