import { useTheme } from '@rneui/themed';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import ImageViewer from 'react-native-image-zoom-viewer';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWorkspace } from '../../Context/Engine.js';
import { useOnline } from '../../Hooks/useOnline.js';
import { IconButton } from '../Button.js';
import { Loading } from '../States.js';

export const PhotoViewer = ({ ids, start, onClose }) => {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const { top } = useSafeAreaInsets();
  const { photos } = useWorkspace();

  const load = useCallback(() => {
    const bestOf = id =>
      photos
        .uriOf(id, 'full')
        .catch(() => photos.uriOf(id, 'thumb'))
        .catch(() => '');
    return Promise.all(ids.map(async id => ({ url: await bestOf(id) })));
  }, [photos, ids]);
  const { data: images } = useOnline(load);

  return (
    <Modal transparent aria-label={t('photos.photo')} onRequestClose={onClose}>
      <View
        style={{
          flex: 1,
          justifyContent: 'center',
          backgroundColor: colors.viewer,
        }}
      >
        {images ? (
          <ImageViewer
            imageUrls={images}
            index={start}
            saveToLocalByLongPress={false}
            enableSwipeDown
            onCancel={onClose}
          />
        ) : (
          <Loading />
        )}
        <IconButton
          icon="close"
          tone="onHeader"
          label={t('common.close')}
          onPress={onClose}
          style={{ position: 'absolute', top: top + 8, end: 8 }}
        />
      </View>
    </Modal>
  );
};
