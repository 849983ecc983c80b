import { useEffect, useRef } from 'react';
import {
  Keyboard,
  Modal,
  ScrollView,
  View,
  useWindowDimensions,
} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { useScreenReaderMessage } from '../../Hooks/useScreenReaderMessage.js';
import { makeStyles } from '../../Themes/makeStyles.js';
import { RADIUS } from '../../Themes/metrics.js';
import { IconButton } from '../Button.js';
import { doubleTapGuard } from '../doubleTapGuard.js';
import { Column, Line } from '../Layout.js';
import { Text } from '../Text.js';
import { SheetToast } from '../Toasts.js';
import { useCanPresentModal } from './useCanPresentModal.js';

const Dialog = ({ title, onClose, onRequestClose, children }) => {
  const styles = useStyles();
  const { KeyboardArea = View } = useServices();
  const { top, bottom } = useSafeAreaInsets();
  const margins = { marginTop: top + 12, marginBottom: bottom + 12 };
  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onRequestClose() && onClose()}
    >
      <KeyboardArea style={styles.scrim}>
        {/* On Android a Modal is a window of its own, outside the app's gesture root. */}
        <GestureHandlerRootView style={[styles.dialog, margins]}>
          {children}
        </GestureHandlerRootView>
      </KeyboardArea>
    </Modal>
  );
};

const BottomSheet = ({ onClose, onRequestClose, children }) => {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { KeyboardSpacer } = useServices();
  const sheetRef = useRef(null);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current.show();
  }, [width]);

  // The backdrop appears under the finger that opened the sheet.
  const backdropProps = {
    onTouchStart: doubleTapGuard.handleTouchStart,
    onPress: event => {
      if (doubleTapGuard.acceptPress(event) && onRequestClose())
        sheetRef.current.hide();
    },
  };

  return (
    <ActionSheet
      // Remounts on rotation, after which ActionSheet would keep its old offset.
      key={width}
      ref={sheetRef}
      onClose={() => onClose()}
      onRequestClose={onRequestClose}
      backdropProps={backdropProps}
      defaultOverlayOpacity={0.5}
      // It relies on React Native's keyboard events, which ignore a Modal's window on Android.
      keyboardHandlerEnabled={false}
      containerStyle={styles.sheet}
    >
      {children}
      {KeyboardSpacer && <KeyboardSpacer />}
    </ActionSheet>
  );
};

/**
 * Open while it is mounted: a bottom sheet in a narrow window, a dialog in a wide one.
 * Its children scroll, unless `hasOwnScroll`, above a fixed `notice` and `footer` of buttons.
 * `onRequestClose` returns false to ignore Android's Back, Escape or a backdrop press.
 */
export const Sheet = ({
  title,
  onClose,
  onRequestClose = () => true,
  notice,
  footer,
  hasOwnScroll,
  children,
}) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { labelDialog } = useServices();
  const { height } = useWindowDimensions();
  const Host = useIsWide() ? Dialog : BottomSheet;
  const canPresent = useCanPresentModal();
  useScreenReaderMessage(title);

  if (!canPresent) return null;
  return (
    <Host title={title} onClose={onClose} onRequestClose={onRequestClose}>
      <View
        ref={view => view && labelDialog?.(view, title)}
        style={[styles.body, { maxHeight: height * 0.85 }]}
      >
        <Line>
          <Column fill>
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
          </Column>
          <IconButton
            icon="close"
            tone="muted"
            label={t('common.close')}
            onPress={onClose}
            style={styles.close}
          />
        </Line>
        {hasOwnScroll ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {notice}
        <SheetToast />
        {footer && <Line style={styles.footer}>{footer}</Line>}
      </View>
    </Host>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: 480,
    flexShrink: 1,
    padding: 8,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  sheet: {
    // Also clears the side insets of a phone in landscape.
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  body: {
    flexShrink: 1,
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 8,
    paddingBottom: 16,
  },
  close: { marginEnd: -10 },
  content: { gap: 10 },
  footer: { paddingTop: 4 },
}));
