import { useSelector } from 'react-redux';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';
import { useFormat } from '../../../Hooks/useFormat.js';

const LOOKS = {
  connecting: { icon: 'cloud-sync-outline', tone: 'brand' },
  online: { icon: 'cloud-check-outline', tone: 'good' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
};

const selectConnection = ({ sync: { isReachable } }) => {
  if (isReachable === null) return 'connecting';
  return isReachable ? 'online' : 'offline';
};

export const Connection = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const connection = useSelector(selectConnection);
  const lastSyncedAt = useSelector(({ sync }) => sync.lastSyncedAt);

  const sentences = [
    lastSyncedAt
      ? t('sync.lastSynced', { when: format.dayAndTime(lastSyncedAt) })
      : t('sync.neverSynced'),
    connection === 'offline' && t('sync.workIsSafe'),
  ];
  return (
    <Card>
      <Row
        {...LOOKS[connection]}
        title={t(`sync.connection.${connection}`)}
        subtitle={sentences.filter(Boolean).join(' ')}
      />
    </Card>
  );
};
