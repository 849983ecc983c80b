import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../Icon.js';
import { Loading } from '../States.js';
import { Text } from '../Text.js';
import { usePhotoState, usePhotoUri } from './usePhoto.js';

const Absence = ({ id }) => {
  const { t } = useTranslation();
  const isUploaded = usePhotoState(id) === 'uploaded';
  return (
    <>
      <Icon name="image-off-outline" size={48} tone="onHeader" />
      <Text tone="onHeader" center style={styles.absence}>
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
      {!uri && (full.error ? <Absence id={id} /> : <Loading />)}
    </View>
  );
};

const styles = StyleSheet.create({
  slide: { alignItems: 'center', justifyContent: 'center' },
  absence: { padding: 24 },
});
