import { useNavigation } from '@react-navigation/native';
import { isUnstartedVisit } from '@tidyround/domain/interventions/interventions';
import { canCancel } from '@tidyround/domain/interventions/steps';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Line } from '../../../Controls/Layout.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { useRuleContext } from '../../../Hooks/useRuleContext.js';
import { ReportItem } from '../Items/ReportItem.js';
import { selectInterventionReportIds } from '../selectors.js';

/** The reports on a visit that nobody has started, and its crew's buttons to add one. */
export const UnstartedVisitReports = ({ intervention }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useRuleContext();
  const { id, assignmentId, date, agentIds } = intervention;
  const reportIds = useRecordSelector(selectInterventionReportIds, id);
  if (!isUnstartedVisit(intervention)) return null;

  const openForm = params =>
    navigation.navigate('ReportForm', { assignmentId, date, ...params });
  const buttonProps = { small: true, kind: 'outline', style: { flexGrow: 1 } };
  return (
    <>
      {reportIds.map(reportId => (
        <ReportItem key={reportId} id={reportId} hidesSite />
      ))}
      {agentIds.includes(context.actor.id) && (
        <Line wrap gap={10}>
          <Button
            icon="camera-plus-outline"
            title={t('interventions.addReport')}
            onPress={() => openForm()}
            {...buttonProps}
          />
          {canCancel(intervention, context) && (
            <Button
              icon="lock-outline"
              title={t('reportActions.cannotGetIn')}
              onPress={() =>
                openForm({ cancelReason: t('reports.suggestions.noAccess') })
              }
              {...buttonProps}
            />
          )}
        </Line>
      )}
    </>
  );
};
