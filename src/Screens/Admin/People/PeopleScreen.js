import { useMemo, useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { RecordFilter } from '../../../Controls/Lists/FilterChip.js';
import { Note } from '../../../Controls/Note.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useAll, useRecordSelector } from '../../../Hooks/useRecords.js';
import { AdminList } from '../Controls/AdminList.js';
import { selectPeople } from '../selectors.js';
import { accountStateOf, accountStatus } from './accounts.js';
import { ResetSheet } from './ResetSheet.js';
import { useLastContact } from './useLastContact.js';

const useRows = teamId => {
  const { t } = useTranslation();
  const people = useRecordSelector(selectPeople, teamId);
  const lastContactOf = useLastContact();

  return useMemo(
    () =>
      people.map(({ user, teams }) => {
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
            user.login,
            lastContactOf(user),
          ],
          status: state !== 'active' && accountStatus(t, user),
          views: [user.active ? 'active' : 'disabled', state],
          isPerson: true,
        };
      }),
    [people, lastContactOf, t],
  );
};

export const PeopleScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const teams = useAll('teams');
  const { teamId, view } = route.params ?? {};
  const rows = useRows(teamId);
  const [isResetting, setIsResetting] = useState(false);
  const invited = rows
    .filter(({ views }) => views.includes('invited'))
    .map(({ user }) => user);

  const reprint = (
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
          t('slips.login'),
          t('admin.people.lastContact'),
        ]}
        views={['active', 'invited', 'disabled']}
        chips={
          <RecordFilter
            title={t('fieldNames.teamId')}
            records={teams}
            value={teamId}
            onChange={value =>
              navigation.setParams({ teamId: value ?? undefined })
            }
          />
        }
        header={
          view === 'invited' &&
          invited.length > 0 && <Note action={reprint}>{t('slips.lost')}</Note>
        }
        onOpen={({ id }) => navigation.navigate('Person', { id })}
      />
      {isResetting && (
        <ResetSheet users={invited} onClose={() => setIsResetting(false)} />
      )}
    </>
  );
};
