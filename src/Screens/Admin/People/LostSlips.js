import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Note } from '../../../Controls/Note.js';
import { useAll } from '../../../Hooks/useRecords.js';
import { ResetSheet } from './ResetSheet.js';

/** Offers new slips for `userIds`, who have an account and never signed in. */
export const LostSlips = ({ userIds }) => {
  const { t } = useTranslation();
  const [isResetting, setIsResetting] = useState(false);
  const invitedIds = new Set(userIds);
  const users = useAll('users').filter(({ id }) => invitedIds.has(id));
  if (users.length === 0) return null;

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
      <Note action={renewButton}>{t('slips.lost')}</Note>
      {isResetting && (
        <ResetSheet users={users} onClose={() => setIsResetting(false)} />
      )}
    </>
  );
};
