import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../Controls/Avatar.js';
import { Row } from '../../../Controls/Row.js';
import { dotted } from '../../../Controls/Text.js';
import { useRecord } from '../../../Hooks/useRecords.js';

/** Someone who could take some of `total` visits, and why they are suggested or not. */
export const OfferRow = ({ offer, total, onPress }) => {
  const { t } = useTranslation();
  const { user, freeCount, knowsSite, clash } = offer;
  const { siteId, start, end } = clash?.assignment ?? {};
  const site = useRecord('sites', siteId)?.name;
  const tone = freeCount === total ? 'good' : 'warning';

  const availability = () => {
    if (freeCount === total) return t('cover.free');
    if (freeCount > 0) return t('cover.partlyFree', { free: freeCount, total });
    return t('cover.busy', { site, start, end });
  };

  return (
    <Row
      leading={<Avatar name={user.displayName} size={38} tone={tone} />}
      title={user.displayName}
      subtitle={dotted(availability(), knowsSite && t('cover.knowsSite'))}
      subtitleTone={tone}
      onPress={onPress}
    />
  );
};
