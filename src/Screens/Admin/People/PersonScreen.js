import { pendingDeletionOf } from '@tidyround/domain/erasure/deletionRequests';
import { LANGUAGE_NAMES } from '@tidyround/domain/translations/languages';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Card } from '../../../Controls/Card.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { Screen } from '../../../Controls/Screen/Screen.js';
import { withRecord } from '../../../Controls/Screen/withRecord.js';
import { SyncMark } from '../../../Controls/Sync/SyncMark.js';
import { Text } from '../../../Controls/Text.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { Facts } from '../Controls/Facts.js';
import { selectUserTeams } from '../selectors.js';
import { AccountActions } from './AccountActions.js';
import { accountStatus } from './accounts.js';
import { useLastContact } from './useLastContact.js';

const Person = ({ record: user, navigation }) => {
  const { t } = useTranslation();
  const teams = useRecordSelector(selectUserTeams, user);
  const deletionRequest = useRecordSelector(pendingDeletionOf, user.id);
  const lastContactOf = useLastContact();
  const edit = !user.erasedAt && {
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('PersonForm', { id: user.id }),
  };

  return (
    <Screen title={t('admin.people.one')} action={edit}>
      {deletionRequest && (
        <Note tone="warning">{t('admin.people.askedForDeletion')}</Note>
      )}
      <Card>
        <Line gap={14}>
          <Avatar name={user.displayName} size={60} />
          <Column fill gap={6}>
            <Text variant="heading">{user.displayName}</Text>
            <Line wrap gap={4}>
              <StatusChip {...accountStatus(t, user)} />
              <SyncMark id={user.id} />
            </Line>
          </Column>
        </Line>
        <Facts
          facts={[
            [t('fieldNames.role'), user.role && t(`roles.${user.role}`)],
            [t('fieldNames.teamId'), teams.map(({ name }) => name).join(', ')],
            [t('fieldNames.staffNumber'), user.staffNumber],
            [t('slips.login'), user.login],
            [t('fieldNames.phone'), user.phone],
            [t('fieldNames.email'), user.email],
            [
              t('common.language'),
              !user.erasedAt && LANGUAGE_NAMES[user.locale],
            ],
            [t('admin.people.lastContact'), lastContactOf(user)],
          ]}
        />
      </Card>
      {user.erasedAt ? (
        <Note>{t('refusals.erased')}</Note>
      ) : (
        <AccountActions user={user} />
      )}
    </Screen>
  );
};

export const PersonScreen = withRecord('users', 'admin.people.one', Person);
