import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { useGoBack } from '../../Hooks/useGoBack.js';
import { makeStyles } from '../../Themes/makeStyles.js';
import { RADIUS } from '../../Themes/metrics.js';
import { Note } from '../Note.js';
import { Frame } from '../Screen/Screen.js';
import { SettingsLink } from '../SettingsLink.js';
import { EmptyState } from '../States.js';
import { Text } from '../Text.js';

const CameraError = ({ error }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.center}>
      <EmptyState
        icon="camera-off-outline"
        tone="warning"
        message={t(`presence.cameraErrors.${error}`)}
      />
      {error === 'denied' && <SettingsLink />}
    </View>
  );
};

/** Shows the camera while `isActive`, and calls `onScan(text)` while a QR code is in view. */
export const ScannerLayout = ({
  FrameComponent,
  isActive,
  onClose,
  caption,
  hint,
  warning,
  onScan,
  children,
  ...frameProps
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Scanner, hasTorch } = useServices();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [error, setError] = useState(null);

  const torchButton = {
    icon: isTorchOn ? 'flashlight-off' : 'flashlight',
    label: t(isTorchOn ? 'presence.torchOff' : 'presence.torchOn'),
    onPress: () => setIsTorchOn(!isTorchOn),
  };
  return (
    <FrameComponent
      leading={{ icon: 'close', label: t('common.close'), onPress: onClose }}
      action={hasTorch && !error && torchButton}
      {...frameProps}
    >
      {error ? (
        <CameraError error={error} />
      ) : (
        <View style={[styles.center, styles.camera]}>
          {isActive && (
            <Scanner isTorchOn={isTorchOn} onScan={onScan} onError={setError} />
          )}
          <View style={styles.viewfinder} />
          <View style={styles.caption}>
            {Boolean(caption) && (
              <Text variant="title" tone="onHeader" center numberOfLines={2}>
                {caption}
              </Text>
            )}
            <Text tone="onHeader" center>
              {hint}
            </Text>
          </View>
          {Boolean(warning) && (
            <View style={styles.warning}>
              <Note tone="bad">{warning}</Note>
            </View>
          )}
        </View>
      )}
      {children}
    </FrameComponent>
  );
};

/** A ScannerLayout as a screen of the navigator. */
export const ScannerFrame = props => (
  <ScannerLayout
    hidesBanner
    FrameComponent={Frame}
    isActive={useIsFocused()}
    onClose={useGoBack()}
    {...props}
  />
);

const useStyles = makeStyles(({ colors }) => ({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  camera: { gap: 16, overflow: 'hidden', backgroundColor: colors.viewer },
  viewfinder: {
    flexShrink: 1,
    width: 240,
    height: 240,
    borderWidth: 3,
    borderRadius: RADIUS.sheet,
    borderColor: colors.onHeader,
    // Dims the rest of the picture, so that the frame shows on white paper.
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  caption: { paddingHorizontal: 24 },
  warning: { position: 'absolute', top: 12, start: 12, end: 12 },
}));
