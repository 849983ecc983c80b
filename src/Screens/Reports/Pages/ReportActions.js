import {
  awaitsAction,
  getReportSiteId,
} from '@tidyround/domain/reports/action';
import { handleReport } from '@tidyround/domain/reports/reports';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Line } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useCan, useRun } from '../../../Hooks/useCommands.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord, useRecordSelector } from '../../../Hooks/useRecords.js';
import { PlanReworkButton } from '../../Rework/PlanReworkButton.js';

const HandledNote = ({ report: { id, handledAt, handledBy }, canReopen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const run = useRun();
  const person = useRecord('users', handledBy)?.displayName;
  const reopenButton = canReopen && (
    <Button
      small
      kind="plain"
      title={t('reportActions.reopen')}
      onPress={() => run(handleReport, { id, handled: false })}
    />
  );
  return (
    <Note tone="good" action={reopenButton}>
      {joinLabels(
        t('fieldNames.handled'),
        person,
        format.dayAndTime(handledAt),
      )}
    </Note>
  );
};

/** Whether a report needs action, and what a lead can do about it. */
export const ReportActions = ({ report }) => {
  const { t } = useTranslation();
  const run = useRun();
  const { id, title, body } = report;
  const siteId = useRecordSelector(getReportSiteId, report);
  const intervention = useRecord('interventions', report.interventionId);
  const canHandle = useCan(handleReport, report);
  const buttonProps = { small: true, kind: 'outline', style: { flexGrow: 1 } };

  return (
    <>
      {awaitsAction(report) && (
        <Note tone="warning">{t('reportActions.waiting')}</Note>
      )}
      {report.needsAction && !awaitsAction(report) && (
        <HandledNote report={report} canReopen={canHandle} />
      )}
      {canHandle && (
        <Line wrap gap={10}>
          <PlanReworkButton
            link={{ reportId: id }}
            siteId={siteId}
            sectorId={intervention?.sectorId}
            texts={[title, body]}
            {...buttonProps}
          />
          {awaitsAction(report) && (
            <Button
              icon="check"
              title={t('reportActions.handle')}
              onPress={() => run(handleReport, { id, handled: true })}
              {...buttonProps}
            />
          )}
        </Line>
      )}
    </>
  );
};
