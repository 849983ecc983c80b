import { buildPath } from '@tidyround/domain/records/write';
import { getShareCommand } from '@tidyround/domain/sharing/commands';
import { buildSharingBody, isShared } from '@tidyround/domain/sharing/content';
import { useState } from 'react';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Column } from '../../Controls/Layout.js';
import { PhotoGrid } from '../../Controls/Photos/PhotoGrid.js';
import { ConfirmSheet } from '../../Controls/Sheets/ConfirmSheet.js';
import { toggled } from '../../Controls/Sheets/PickerSheet.js';
import { SwitchRow } from '../../Controls/SwitchRow.js';
import { useAttempt } from '../../Hooks/useFailure.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { useShareDocument } from '../../Hooks/useShareFile.js';
import { selectAfterReports } from '../Rework/selectors.js';

const selectPrivatePhotoReports = (records, requestId) =>
  selectAfterReports(records, { requestId }).filter(
    report => report.photoIds.length > 0 && !isShared(report),
  );

/** Shares a complaint's PDF, after asking to share the complaint and its after photos. */
export const ShareProofButton = ({ complaint, ...buttonProps }) => {
  const { t } = useTranslation();
  const { submitAll, syncNow } = useUserSession();
  const attempt = useAttempt();
  const shareDocument = useShareDocument(complaint.id);
  const privateReports = useRecordSelector(
    selectPrivatePhotoReports,
    complaint.id,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const [excludedIds, setExcludedIds] = useState([]);

  const sharePdf = () =>
    shareDocument(complaint.subject, 'pdf', {
      path: `${buildPath('requests', complaint.id)}/pdf`,
    });

  const shareRecords = async () => {
    const writes = [
      [
        getShareCommand('requests'),
        buildSharingBody('requests', complaint, true),
      ],
      ...privateReports
        .filter(({ id }) => !excludedIds.includes(id))
        .map(report => [
          getShareCommand('reports'),
          buildSharingBody('reports', report, true),
        ]),
    ];
    if (!(await attempt(() => submitAll(writes)))) return;
    await syncNow();
    await sharePdf();
  };

  const isReady = isShared(complaint) && privateReports.length === 0;
  return (
    <>
      <Button
        icon="share-variant-outline"
        title={t('complaints.shareProof')}
        onPress={isReady ? sharePdf : () => setIsConfirming(true)}
        {...buttonProps}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('complaints.shareQuestion')}
          message={t('complaints.shareHint')}
          confirmTitle={t('pdf.share')}
          onConfirm={shareRecords}
          onClose={() => setIsConfirming(false)}
        >
          {privateReports.map(({ id, title, body, photoIds }) => (
            <Column key={id} gap={6}>
              <SwitchRow
                title={title}
                subtitle={body}
                value={!excludedIds.includes(id)}
                onChange={() => setExcludedIds(toggled(excludedIds, id))}
              />
              <PhotoGrid ids={photoIds} />
            </Column>
          ))}
        </ConfirmSheet>
      )}
    </>
  );
};
