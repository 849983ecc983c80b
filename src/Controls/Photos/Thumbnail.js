import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { RADIUS } from '../../Themes/metrics.js';
import { Icon } from '../Icon.js';
import { usePhotoUri } from './usePhoto.js';

/** A square of `size`, or as wide as its parent. */
export const Thumbnail = ({ id, size = '100%' }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { uri, error } = usePhotoUri(id, 'thumb');
  return (
    <View style={[styles.square, { width: size }]}>
      {uri ? (
        <Image
          source={{ uri }}
          aria-label={t('photos.photo')}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={error ? 'image-off-outline' : 'image-outline'}
          size={26}
          tone="muted"
        />
      )}
    </View>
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
