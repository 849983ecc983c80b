import { Image, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../Context/Language.js';
import { makeStyles } from '../../Themes/makeStyles.js';
import { RADIUS } from '../../Themes/metrics.js';
import { Icon } from '../Icon.js';
import { usePhotoUri } from './usePhoto.js';

/** A square with side `size`, which defaults to the parent's width. */
export const ThumbnailFrame = ({ size = '100%', children }) => {
  const styles = useStyles();
  return <View style={[styles.square, { width: size }]}>{children}</View>;
};

export const Thumbnail = ({ id, size }) => {
  const { t } = useTranslation();
  const { uri } = usePhotoUri(id, 'thumb');
  return (
    <ThumbnailFrame size={size}>
      {uri ? (
        <Image
          source={{ uri }}
          aria-label={t('photos.photo')}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size={26} tone="muted" />
      )}
    </ThumbnailFrame>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: colors.mutedTint,
  },
}));
