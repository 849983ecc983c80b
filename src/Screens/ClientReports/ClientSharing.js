import { getShareCommand } from '@tidyround/domain/sharing/commands';
import { buildSharingBody, isShared } from '@tidyround/domain/sharing/content';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { Note } from '../../Controls/Note.js';
import { SwitchRow } from '../../Controls/SwitchRow.js';
import { useCan, useRun } from '../../Hooks/useCommands.js';

const ICON = 'account-eye-outline';

/** A switch for whoever may share `record`. Anyone else is told only when it is shared. */
export const ClientSharing = ({ entity, record }) => {
  const { t } = useTranslation();
  const run = useRun();
  const command = getShareCommand(entity);
  const canShare = useCan(command, record) && !record.voided;

  if (!canShare) {
    return (
      isShared(record) && (
        <Note icon={ICON}>{t('fieldNames.sharedWithClient')}</Note>
      )
    );
  }
  return (
    <Card>
      <SwitchRow
        icon={ICON}
        title={t('fieldNames.sharedWithClient')}
        subtitle={t(`clientReports.clientSees.${entity}`)}
        value={record.sharedWithClient}
        onChange={value =>
          run(command, buildSharingBody(entity, record, value))
        }
      />
    </Card>
  );
};
