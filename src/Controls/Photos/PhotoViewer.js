import { useState } from 'react';
import { Modal, Platform, View, useWindowDimensions } from 'react-native';
import ImageViewer from 'react-native-image-zoom-viewer';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DirectionView, useDirection } from '../../Context/Direction.js';
import { useTranslation } from '../../Context/Language.js';
import { makeStyles } from '../../Themes/makeStyles.js';
import { RADIUS } from '../../Themes/metrics.js';
import { IconButton } from '../Button.js';
import { Line } from '../Layout.js';
import { Text } from '../Text.js';
import { Slide } from './Slide.js';

const STEPS_BY_KEY = {
  ltr: { ArrowLeft: -1, ArrowRight: 1 },
  rtl: { ArrowLeft: 1, ArrowRight: -1 },
};

// The library's default is too quick for a gloved thumb.
const DOUBLE_TAP_MS = 300;

const renderSlide = ({ id, style }) => <Slide id={id} style={style} />;
const renderNothing = () => null;

/** Pinch or double-tap to zoom; swipe, or use the arrows or their keys, to move on. */
export const PhotoViewer = ({ ids, start, onClose }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const direction = useDirection();
  const isRtl = direction === 'rtl';
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [selectedIndex, setSelectedIndex] = useState(start);
  const index = Math.min(selectedIndex, ids.length - 1);
  // ImageViewer always lays out its slides from left to right.
  const slideIds = isRtl ? [...ids].reverse() : ids;
  const mirrorIndex = value => (isRtl ? ids.length - 1 - value : value);

  const moveIndex = offset =>
    setSelectedIndex((index + offset + ids.length) % ids.length);
  const renderArrow = (name, icon, offset) => (
    <IconButton
      isRepeatable
      icon={icon}
      size={30}
      tone="onHeader"
      label={t(`photos.${name}`)}
      onPress={() => moveIndex(offset)}
    />
  );

  return (
    <Modal
      transparent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('photos.photo')}
      onRequestClose={onClose}
    >
      <DirectionView direction={direction} style={styles.frame}>
        <View
          style={styles.viewer}
          onKeyDown={({ nativeEvent }) =>
            moveIndex(STEPS_BY_KEY[direction][nativeEvent.key] ?? 0)
          }
        >
          <IconButton
            icon="close"
            tone="onHeader"
            label={t('common.close')}
            onPress={onClose}
            style={[
              styles.floating,
              { top: top + 12, end: (isRtl ? left : right) + 12 },
            ]}
          />
          {ids.length > 1 && (
            <Line
              style={[styles.floating, styles.pager, { bottom: bottom + 24 }]}
            >
              {renderArrow('previous', 'chevron-left', -1)}
              <Text variant="label" tone="onHeader" aria-live="polite">
                {t('photos.position', { number: index + 1, total: ids.length })}
              </Text>
              {renderArrow('next', 'chevron-right', 1)}
            </Line>
          )}
          <DirectionView direction="ltr" style={styles.frame}>
            <ImageViewer
              // ImageViewer measures its layout and its images only on mount.
              key={[width, height, ...slideIds].join()}
              imageUrls={slideIds.map(id => ({
                url: '',
                width,
                height,
                props: { id },
              }))}
              index={mirrorIndex(index)}
              onChange={slideIndex => setSelectedIndex(mirrorIndex(slideIndex))}
              renderImage={renderSlide}
              renderIndicator={renderNothing}
              doubleClickInterval={DOUBLE_TAP_MS}
              saveToLocalByLongPress={false}
              enableSwipeDown
              onCancel={onClose}
            />
          </DirectionView>
        </View>
      </DirectionView>
    </Modal>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1 },
  viewer: {
    flex: 1,
    backgroundColor: colors.viewer,
    // Disables the browser's page zoom on pinch and text selection on drag.
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } }),
  },
  floating: {
    position: 'absolute',
    zIndex: 1,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.onHeaderTint,
    backgroundColor: colors.scrim,
  },
  pager: { alignSelf: 'center' },
}));
