import { isManager } from '@tidyround/domain/people/roles';
import { useMemo, useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { RecordFilter, bindFilter } from '../../Controls/Lists/FilterChip.js';
import { Note } from '../../Controls/Note.js';
import { joinLabels } from '../../Controls/Text.js';
import { useLedTeams } from '../../Hooks/useLedTeams.js';
import { useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import { AdminList } from '../Admin/Controls/AdminList.js';
import { accountStateOf, accountStatus } from '../Admin/People/accounts.js';
import { ResetSheet } from '../Admin/People/ResetSheet.js';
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
        const team = teams.map(({ name }) => name).join(', ');
        const state = accountStateOf(user);
        return {
          id: user.id,
          user,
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
  const [isResetting, setIsResetting] = useState(false);
  const invited = rows
    .filter(({ views }) => views.includes('invited'))
    .map(({ user }) => user);

  const renewButton = (
    <Button
      small
      kind="plain"
      title={t('slips.renew')}
      onPress={() => setIsResetting(true)}
    />
  );

  return (
    <>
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
          invited.length > 0 && (
            <Note action={renewButton}>{t('slips.lost')}</Note>
          )
        }
        onOpen={({ id }) => navigation.navigate('Person', { id })}
      />
      {isResetting && (
        <ResetSheet users={invited} onClose={() => setIsResetting(false)} />
      )}
    </>
  );
};
