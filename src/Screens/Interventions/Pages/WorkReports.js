import { useNavigation } from '@react-navigation/native';
import { newestFirst } from '@tidyround/domain/text/sorting';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { useRecords } from '../../../Hooks/useRecords.js';
import { ReportItem } from '../../Reports/Items/ReportItem.js';

export const WorkReports = ({ interventionId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  return (
    <>
      {newestFirst(records.where('reports', { interventionId })).map(report => (
        <ReportItem
          key={report.id}
          report={report}
          author={records.get('users', report.authorId)}
        />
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
