import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { useOpen } from '../../../Navigation/useOpen.js';
import { selectActionReportCount } from '../selectors.js';

export const ActionReportsCard = () => {
  const { t } = useTranslation();
  const open = useOpen();
  const count = useRecordSelector(selectActionReportCount);
  if (count === 0) return null;
  return (
    <Card isWidget>
      <Row
        icon="file-alert-outline"
        tone="warning"
        title={t('reportActions.count', { count })}
        onPress={() => open('Reports', { show: 'action' })}
      />
    </Card>
  );
};
