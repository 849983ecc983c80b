import { Image, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../Context/Language.js';
import { Icon } from '../Icon.js';
import { Loading } from '../States.js';
import { Text } from '../Text.js';
import { usePhotoState, usePhotoUri } from './usePhoto.js';

const UnavailableMessage = ({ id }) => {
  const { t } = useTranslation();
  // A photo older than the sync window has no cached record, so no state.
  const isUploaded = (usePhotoState(id) ?? 'uploaded') === 'uploaded';
  return (
    <>
      <Icon name="image-off-outline" size={48} tone="onHeader" />
      <Text tone="onHeader" center style={styles.message}>
        {t(isUploaded ? 'photos.needsConnection' : 'photos.notUploaded')}
      </Text>
    </>
  );
};

/** One photo in the viewer. Its thumbnail stands in until the full size is here. */
export const Slide = ({ id, style }) => {
  const { t } = useTranslation();
  const full = usePhotoUri(id, 'full');
  const thumb = usePhotoUri(id, 'thumb');
  const uri = full.uri ?? thumb.uri;
  return (
    <View style={[style, styles.slide]}>
      {Boolean(uri) && (
        <Image
          source={{ uri }}
          aria-label={t('photos.photo')}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && (full.error ? <UnavailableMessage id={id} /> : <Loading />)}
    </View>
  );
};

const styles = StyleSheet.create({
  slide: { alignItems: 'center', justifyContent: 'center' },
  message: { padding: 24 },
});
