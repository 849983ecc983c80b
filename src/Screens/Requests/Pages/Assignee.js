import { buildPatch } from '@tidyround/domain/records/mergeEdit';
import { amendRequest } from '@tidyround/domain/requests/processing';
import { isUnresolved } from '@tidyround/domain/requests/requests';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { optionsOf } from '../../../Controls/Forms/options.js';
import { Row } from '../../../Controls/Row.js';
import { PickerSheet } from '../../../Controls/Sheets/PickerSheet.js';
import { useRun } from '../../../Hooks/useCommands.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { selectAssignee, selectProcessors } from '../selectors.js';

export const Assignee = ({ request, isProcessor }) => {
  const { t } = useTranslation();
  const processors = useRecordSelector(selectProcessors, request);
  const run = useRun();
  const [isPicking, setIsPicking] = useState(false);
  const assignee = useRecordSelector(selectAssignee, request);

  const assign = assigneeId =>
    run(
      amendRequest,
      { id: request.id, ...buildPatch(request, { assigneeId }), assigneeId },
      t('requests.saved'),
    );

  return (
    <>
      <Row
        icon="account-wrench-outline"
        tone={assignee ? 'brand' : 'muted'}
        title={assignee?.displayName ?? t('requests.nobodyYet')}
        subtitle={t('fieldNames.assigneeId')}
        onPress={
          isProcessor && isUnresolved(request) && (() => setIsPicking(true))
        }
      />
      {isPicking && (
        <PickerSheet
          title={t('fieldNames.assigneeId')}
          options={optionsOf(processors, {
            subtitleOf: ({ role }) => t(`roles.${role}`),
          })}
          value={request.assigneeId}
          onChange={assign}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};
