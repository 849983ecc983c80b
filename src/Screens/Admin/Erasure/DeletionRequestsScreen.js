import { isLastManager } from '@tidyround/domain/people/users';
import { byName, newestFirst, sortBy } from '@tidyround/domain/text/sorting';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { PickerSheet } from '../../../Controls/Sheets/PickerSheet.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecords } from '../../../Hooks/useRecords.js';
import { AdminList } from '../Controls/AdminList.js';
import { accountStatus } from '../People/accounts.js';
import { EraseSheet } from './EraseSheet.js';

const STATUSES = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  done: { icon: 'check', tone: 'good' },
};

export const DeletionRequestsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const records = useRecords();
  const [isChoosing, setIsChoosing] = useState(false);
  const [leaver, setLeaver] = useState(null);

  const rows = newestFirst(records.all('deletion-requests')).map(
    ({ id, userId, status, createdAt }) => {
      const user = records.get('users', userId);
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
    },
  );

  // Leavers are mostly disabled already, so those come first.
  const listCandidates = () =>
    sortBy(byName(records.all('users')), ({ active }) => active)
      .filter(user => !user.erasedAt && !isLastManager(records, user))
      .map(user => ({
        value: user.id,
        title: user.displayName,
        subtitle: joinLabels(accountStatus(t, user).label, user.login),
      }));

  return (
    <>
      <AdminList
        subject="deletions"
        rows={rows}
        headings={[t('fieldNames.staffNumber'), t('fieldNames.date')]}
        views={Object.keys(STATUSES)}
        onOpen={({ user }) =>
          user.erasedAt
            ? navigation.navigate('Person', { id: user.id })
            : setLeaver(user)
        }
        onCreate={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <PickerSheet
          title={t('admin.deletions.new')}
          options={listCandidates()}
          onChange={id => setLeaver(records.get('users', id))}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {leaver && <EraseSheet user={leaver} onClose={() => setLeaver(null)} />}
    </>
  );
};
