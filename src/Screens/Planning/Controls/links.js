import { Linking, Platform } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Row } from '../../../Controls/Row.js';
import { toast } from '../../../Controls/Toasts.js';
import { RowButton } from './RowButton.js';

const MAP_SEARCH = Platform.select({
  ios: 'https://maps.apple.com/?q=',
  android: 'geo:0,0?q=',
  default: 'https://www.openstreetmap.org/search?query=',
});

const open = (url, failure) =>
  Linking.openURL(url).catch(() => toast(failure, 'bad'));

/** Draws nothing for someone whose number is not this user's to see. */
export const CallButton = ({ user }) => {
  const { t } = useTranslation();
  // "+33 (0)6…" is dialled without its 0.
  const digits = user?.phone?.replace(/\(0\)|[^\d+]/g, '');
  if (!digits) return null;
  return (
    <RowButton
      icon="phone"
      title={t('planning.call')}
      label={`${t('planning.call')} ${user.displayName}`}
      onPress={() =>
        open(`tel:${digits}`, t('planning.cannotCall', { phone: user.phone }))
      }
    />
  );
};

export const AddressRow = ({ address }) => {
  const { t } = useTranslation();
  return (
    <Row
      icon="map-marker-outline"
      title={address}
      subtitle={t('planning.openMaps')}
      onPress={() =>
        open(MAP_SEARCH + encodeURIComponent(address), t('planning.noMaps'))
      }
    />
  );
};
