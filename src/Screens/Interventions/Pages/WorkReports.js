import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { ReportItem } from '../../Reports/Items/ReportItem.js';
import { selectInterventionReportIds } from '../../Reports/selectors.js';

export const WorkReports = ({ interventionId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportIds = useRecordSelector(
    selectInterventionReportIds,
    interventionId,
  );
  return (
    <>
      {reportIds.map(id => (
        <ReportItem key={id} id={id} hidesSite />
      ))}
      <Button
        kind="outline"
        icon="camera-plus-outline"
        title={t('interventions.addReport')}
        onPress={() => navigation.navigate('ReportForm', { interventionId })}
      />
    </>
  );
};
