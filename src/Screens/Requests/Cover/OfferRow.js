import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Row } from '../../../Controls/Row.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useRecord } from '../../../Hooks/useRecords.js';

/** A cover candidate, with their availability for `total` visits. */
export const OfferRow = ({ offer, total, onPress }) => {
  const { t } = useTranslation();
  const { user, freeCount, knowsSite, conflict } = offer;
  const { siteId, start, end } = conflict?.slot ?? {};
  const site = useRecord('sites', siteId)?.name;
  const tone = freeCount === total ? 'good' : 'warning';

  const formatAvailability = () => {
    if (freeCount === total) return t('cover.free');
    if (freeCount > 0) return t('cover.partlyFree', { free: freeCount, total });
    if (!siteId) return t('cover.hasAppointment', { start, end });
    return t('cover.busy', { site, start, end });
  };

  return (
    <Row
      leading={<Avatar name={user.displayName} size={38} tone={tone} />}
      title={user.displayName}
      subtitle={joinLabels(
        formatAvailability(),
        knowsSite && t('cover.knowsSite'),
      )}
      subtitleTone={tone}
      onPress={onPress}
    />
  );
};
