import { pendingDeletionOf } from '@tidyround/domain/erasure/deletionRequests';
import { useState } from 'react';
import { recordAnswer } from '../../../API/answers.js';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Note } from '../../../Controls/Note.js';
import { ConfirmSheet } from '../../../Controls/Sheets/ConfirmSheet.js';
import { toast } from '../../../Controls/Toasts.js';
import { useForm } from '../../../Hooks/useForm.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { WhatGoesAndStays } from './WhatGoesAndStays.js';

/** Never queued: the manager must know that it is done, and only the server holds it all. */
export const EraseSheet = ({ user, onClose }) => {
  const { t } = useTranslation();
  const { api } = useUserSession();
  // If this request is withdrawn while the sheet is open, completing it is refused.
  const [request] = useState(useRecordSelector(pendingDeletionOf, user.id));
  const send = (method, path, body) =>
    api({ method, path, body, answer: recordAnswer });

  const form = useForm({
    save: async () => {
      const { id } =
        request ??
        (await send('POST', '/deletion-requests', { userId: user.id }));
      await send('PATCH', `/deletion-requests/${id}`, { status: 'done' });
      toast(t('erasure.done'));
    },
  });

  return (
    <ConfirmSheet
      title={t('erasure.confirmTitle', { name: user.displayName })}
      confirmTitle={t('erasure.confirm')}
      tone="bad"
      onConfirm={form.submit}
      onClose={onClose}
    >
      {form.failure && <Note tone="bad">{form.failure}</Note>}
      <Note tone="warning">{t('erasure.confirmWarning')}</Note>
      {!user.staffNumber && (
        <Note tone="warning">{t('erasure.noStaffNumber')}</Note>
      )}
      <WhatGoesAndStays />
    </ConfirmSheet>
  );
};
