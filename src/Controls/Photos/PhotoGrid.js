import { useTheme } from '@rneui/themed';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { makeStyles } from '../../Themes/makeStyles.js';
import { TARGET } from '../../Themes/metrics.js';
import { StatusChip } from '../Chips.js';
import { Circle, Icon, IconCircle } from '../Icon.js';
import { Touchable } from '../Touchable.js';
import { PhotoViewer } from './PhotoViewer.js';
import { Thumbnail, ThumbnailFrame } from './Thumbnail.js';
import { usePhotoState } from './usePhoto.js';

const BADGES = {
  waiting: { icon: 'cloud-upload-outline', tone: 'warning' },
  uploaded: { icon: 'cloud-check', tone: 'good' },
};

const Tile = ({ id, number, hidesUploaded, onOpen, onRemove }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { photos } = useUserSession();
  const state = usePhotoState(id);
  const hidesBadge = onRemove || (hidesUploaded && state === 'uploaded');

  return (
    <View style={styles.tile}>
      <Touchable label={t('photos.open', { number })} onPress={onOpen}>
        <Thumbnail id={id} />
      </Touchable>
      {onRemove && (
        <Touchable
          label={t('photos.remove', { number })}
          onPress={() => onRemove(id)}
          style={styles.corner}
        >
          <Circle size={28} style={styles.dark}>
            <Icon name="close" size={18} tone="onHeader" />
          </Circle>
        </Touchable>
      )}
      {!hidesBadge && BADGES[state] && (
        <View
          accessible
          role="img"
          aria-label={t(`photos.states.${state}`)}
          style={[styles.corner, styles.untouchable]}
        >
          <IconCircle size={28} {...BADGES[state]} />
        </View>
      )}
      {state === 'failed' && (
        <Touchable onPress={() => photos.retry(id)} style={styles.foot}>
          <StatusChip icon="refresh" tone="bad" label={t('photos.retry')} />
        </Touchable>
      )}
      {state === 'missing' && (
        <View style={styles.foot}>
          <StatusChip tone="bad" label={t('photos.states.missing')} />
        </View>
      )}
    </View>
  );
};

const PlaceholderTile = () => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  return (
    <View style={styles.tile}>
      <ThumbnailFrame>
        <ActivityIndicator
          color={colors.brand}
          aria-label={t('common.loading')}
        />
      </ThumbnailFrame>
    </View>
  );
};

/**
 * Three thumbnails per row, each with its upload state, followed by
 * `placeholderCount` spinners. A tap opens the viewer. `hidesUploaded` omits the
 * badge of that state.
 */
export const PhotoGrid = ({
  ids,
  placeholderCount = 0,
  hidesUploaded,
  onRemove,
}) => {
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState(null);
  if (ids.length + placeholderCount === 0) return null;
  return (
    <View style={styles.grid}>
      {ids.map((id, index) => (
        <Tile
          key={id}
          id={id}
          number={index + 1}
          hidesUploaded={hidesUploaded}
          onOpen={() => setViewerIndex(index)}
          onRemove={onRemove}
        />
      ))}
      {Array.from({ length: placeholderCount }, (_, index) => (
        <PlaceholderTile key={index} />
      ))}
      {viewerIndex !== null && (
        <PhotoViewer
          ids={ids}
          start={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  tile: { width: '33.33%', padding: 4 },
  corner: {
    position: 'absolute',
    top: 2,
    end: 2,
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  foot: {
    position: 'absolute',
    bottom: 4,
    start: 8,
    end: 8,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dark: { backgroundColor: colors.scrim },
  untouchable: { pointerEvents: 'none' },
}));
