import { useTranslation } from 'react-i18next';
import { Card } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';
import { dotted } from '../../../Controls/Text.js';
import { useRecord } from '../../../Hooks/useRecords.js';

export const RepeatCard = ({ order, onPress }) => {
  const { t } = useTranslation();
  const site = useRecord('sites', order.siteId);
  return (
    <Card>
      <Row
        icon="repeat"
        title={t('orders.repeatLast')}
        subtitle={dotted(
          site?.name,
          t('orders.items', { count: order.lines.length }),
        )}
        onPress={onPress}
      />
    </Card>
  );
};
