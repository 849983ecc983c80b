import { isManager, reaches } from '@tidyround/domain/people/roles';
import { useTranslation } from '../../Context/Language.js';
import { Avatar } from '../../Controls/Avatar.js';
import { Note } from '../../Controls/Note.js';
import { RecordPage } from '../../Controls/RecordPage/RecordPage.js';
import { Row } from '../../Controls/Row.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { SyncMark } from '../../Controls/Sync/SyncMark.js';
import { joinLabels } from '../../Controls/Text.js';
import { useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import { accountStatus } from '../Admin/People/accounts.js';
import { selectUserTeams } from '../Admin/selectors.js';
import { CallButton } from '../Planning/Controls/links.js';
import { PersonAccount } from './Pages/PersonAccount.js';
import { PersonActions } from './Pages/PersonActions.js';
import { PersonOverview } from './Pages/PersonOverview.js';

const TAB_PAGES = { overview: PersonOverview, account: PersonAccount };
const TAB_NAMES = Object.keys(TAB_PAGES);

const PersonIdentity = ({ user }) => {
  const { t } = useTranslation();
  const teams = useRecordSelector(selectUserTeams, user);
  return (
    <Row
      leading={<Avatar name={user.displayName} size={44} />}
      title={user.displayName}
      subtitle={joinLabels(
        user.role && t(`roles.${user.role}`),
        ...teams.map(({ name }) => name),
        !user.active && accountStatus(t, user).label,
      )}
      aside={<SyncMark id={user.id} />}
      action={user.id !== useMe().id && <CallButton user={user} />}
    />
  );
};

const Person = ({ record: user, navigation, route: { params } }) => {
  const { t } = useTranslation();
  const me = useMe();
  const { id } = user;
  const isReached = useRecordSelector(reaches, me, id);
  const tab = TAB_NAMES.includes(params.tab) ? params.tab : 'overview';
  const TabPage = TAB_PAGES[tab];

  if (!isReached) {
    return (
      <Screen title={user.displayName}>
        <PersonIdentity user={user} />
        <Note>{t('pages.otherTeam')}</Note>
      </Screen>
    );
  }
  return (
    <RecordPage
      title={user.displayName}
      action={
        isManager(me) &&
        !user.erasedAt && {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('PersonForm', { id }),
        }
      }
      identity={<PersonIdentity user={user} />}
      actions={<PersonActions user={user} />}
      mainAction={
        user.active && {
          icon: 'plus',
          title: t('planning.assignment'),
          label: t('planning.new'),
          onPress: () => navigation.navigate('AssignmentForm', { agentId: id }),
        }
      }
      tabs={TAB_NAMES.map(value => ({
        value,
        label: t(`pages.tabs.${value}`),
      }))}
      tab={tab}
    >
      <TabPage user={user} />
    </RecordPage>
  );
};

export const PersonScreen = withRecord('users', 'admin.people.one', Person);
