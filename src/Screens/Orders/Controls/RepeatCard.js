import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useRecord } from '../../../Hooks/useRecords.js';

export const RepeatCard = ({ order, onPress }) => {
  const { t } = useTranslation();
  const site = useRecord('sites', order.siteId);
  return (
    <Card>
      <Row
        icon="repeat"
        title={t('orders.repeatLast')}
        subtitle={joinLabels(
          site?.name,
          t('orders.items', { count: order.lines.length }),
        )}
        onPress={onPress}
      />
    </Card>
  );
};
