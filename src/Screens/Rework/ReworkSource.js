import { useNavigation } from '@react-navigation/native';
import { getRequestKind } from '@tidyround/domain/requests/requests';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { Row } from '../../Controls/Row.js';
import { useRecord } from '../../Hooks/useRecords.js';

/** The complaint or report that `intervention` puts right, for those who may read it. */
export const ReworkSource = ({ intervention: { requestId, reportId } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const request = useRecord('requests', requestId);
  const report = useRecord('reports', reportId);
  if (!request && !report) return null;
  return (
    <Card>
      {request && (
        <Row
          icon="account-alert-outline"
          title={request.subject}
          subtitle={t(`requests.types.${getRequestKind(request)}`)}
          onPress={() => navigation.push('Request', { id: requestId })}
        />
      )}
      {report && (
        <Row
          icon="file-document-outline"
          title={report.title}
          subtitle={t('reports.report')}
          onPress={() => navigation.push('Report', { id: reportId })}
        />
      )}
    </Card>
  );
};
