import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';
import { BestOffer } from './BestOffer.js';

/** Heads the `visits` that have nobody on them. */
export const UnassignedItem = ({ visits, onChoose }) => {
  const { t } = useTranslation();
  return (
    <Card>
      <Row
        icon="account-question-outline"
        tone="warning"
        title={t('repeats.nobodyYet')}
        subtitle={t('cover.count', { count: visits.length })}
        subtitleTone="warning"
      />
      <BestOffer visits={visits} onChoose={onChoose} />
    </Card>
  );
};
