import {
  pendingDeletionOf,
  requestDeletion,
  withdrawDeletion,
} from '@tidyround/domain/erasure/deletionRequests';
import { isLastManager } from '@tidyround/domain/people/users';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Card } from '../../../Controls/Card.js';
import { Line } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { Row } from '../../../Controls/Row.js';
import { Screen } from '../../../Controls/Screen/Screen.js';
import { ConfirmSheet } from '../../../Controls/Sheets/ConfirmSheet.js';
import { SyncMark } from '../../../Controls/Sync/SyncMark.js';
import { useRun } from '../../../Hooks/useCommands.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';
import { WhatGoesAndStays } from './WhatGoesAndStays.js';

const Asked = ({ request }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const day = format.date(format.dateOf(request.createdAt), 'full');
  return (
    <Card>
      <Row
        icon="clock-outline"
        tone="warning"
        title={t('erasure.awaitsManager')}
        subtitle={t('erasure.askedOn', { day })}
      />
      <Line>
        <SyncMark id={request.id} always />
      </Line>
    </Card>
  );
};

export const DeleteMyDataScreen = () => {
  const { t } = useTranslation();
  const me = useMe();
  const run = useRun();
  const [isConfirming, setIsConfirming] = useState(false);
  const request = useRecordSelector(pendingDeletionOf, me.id);
  const isOnlyManager = useRecordSelector(isLastManager, me);

  const ask = (
    <Button
      fill
      tone="bad"
      title={t('erasure.ask')}
      onPress={() => setIsConfirming(true)}
    />
  );
  const withdraw = request?.requestedBy === me.id && (
    <Button
      fill
      kind="outline"
      icon="undo-variant"
      title={t('requests.withdraw')}
      onPress={() =>
        run(
          withdrawDeletion,
          { id: request.id },
          t('notices.request.withdrawn.title'),
        )
      }
    />
  );

  return (
    <Screen title={t('erasure.title')} footer={request ? withdraw : ask}>
      {request ? <Asked request={request} /> : <Note>{t('erasure.how')}</Note>}
      {isOnlyManager && (
        <Note tone="warning">{t('refusals.last_manager')}</Note>
      )}
      <WhatGoesAndStays />
      {isConfirming && (
        <ConfirmSheet
          title={t('erasure.askTitle')}
          message={t('erasure.askWarning')}
          confirmTitle={t('erasure.send')}
          tone="bad"
          onConfirm={() => run(requestDeletion, {}, t('erasure.asked'))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
};
