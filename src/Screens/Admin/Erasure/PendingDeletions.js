import { useSelector } from 'react-redux';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';
import { useOpen } from '../../../Navigation/useOpen.js';
import { selectDeletionCount } from '../selectors.js';

/** Shows on a manager's Home, whichever widgets and notifications they have switched off. */
export const PendingDeletions = () => {
  const { t } = useTranslation();
  const open = useOpen();
  const count = useSelector(selectDeletionCount);
  if (count === 0) return null;
  return (
    <Card isWidget>
      <Row
        icon="account-remove-outline"
        tone="warning"
        title={t('erasure.pendingCount', { count })}
        subtitle={t('erasure.awaitsManager')}
        onPress={() => open('DeletionRequests')}
      />
    </Card>
  );
};
