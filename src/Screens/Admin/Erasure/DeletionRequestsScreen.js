import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { PickerSheet } from '../../../Controls/Sheets/PickerSheet.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { AdminList } from '../Controls/AdminList.js';
import { accountStatus } from '../People/accounts.js';
import { selectDeletionRequests, selectErasableUsers } from '../selectors.js';
import { EraseSheet } from './EraseSheet.js';
import { MentionsLink } from './MentionsLink.js';

const STATUSES = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  done: { icon: 'check', tone: 'good' },
};

const LeaverSheet = ({ onChange, onClose }) => {
  const { t } = useTranslation();
  const users = useRecordSelector(selectErasableUsers);
  const options = users.map(user => ({
    value: user.id,
    title: user.displayName,
    subtitle: joinLabels(accountStatus(t, user).label, user.login),
  }));
  return (
    <PickerSheet
      title={t('admin.deletions.new')}
      options={options}
      onChange={userId => onChange(users.find(({ id }) => id === userId))}
      onClose={onClose}
    />
  );
};

export const DeletionRequestsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const requests = useRecordSelector(selectDeletionRequests);
  const [isChoosing, setIsChoosing] = useState(false);
  const [leaver, setLeaver] = useState(null);

  const rows = requests.map(({ request: { id, status, createdAt }, user }) => {
    const day = format.date(format.dateOf(createdAt), 'full');
    return {
      id,
      user,
      title: user?.displayName,
      subtitle: t('erasure.askedOn', { day }),
      cells: [user?.staffNumber, day],
      status: { ...STATUSES[status], label: t(`admin.states.${status}`) },
      views: [status],
      isPerson: true,
    };
  });

  return (
    <>
      <AdminList
        subject="deletions"
        rows={rows}
        headings={[t('fieldNames.staffNumber'), t('fieldNames.date')]}
        views={Object.keys(STATUSES)}
        onOpen={({ user }) =>
          user.erasedAt
            ? navigation.navigate('Person', { id: user.id, tab: 'account' })
            : setLeaver(user)
        }
        header={route.params?.view === 'done' && <MentionsLink />}
        onCreate={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <LeaverSheet
          onChange={setLeaver}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {leaver && <EraseSheet user={leaver} onClose={() => setLeaver(null)} />}
    </>
  );
};
