import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View, useWindowDimensions } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { makeStyles } from '../../Themes/makeStyles.js';
import { RADIUS } from '../../Themes/metrics.js';
import { IconButton } from '../Button.js';
import { Column, Line } from '../Layout.js';
import { Text } from '../Text.js';

const Dialog = ({ title, onClose, children }) => {
  const styles = useStyles();
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>{children}</View>
      </View>
    </Modal>
  );
};

const BottomSheet = ({ onClose, children }) => {
  const styles = useStyles();
  const sheet = useRef(null);
  useEffect(() => sheet.current.show(), []);
  return (
    <ActionSheet
      ref={sheet}
      onClose={() => onClose()}
      defaultOverlayOpacity={0.5}
      containerStyle={styles.sheet}
    >
      {children}
    </ActionSheet>
  );
};

/**
 * Open for as long as it is drawn: a sheet on a phone, a dialog on a desk.
 * Its children scroll, unless `hasOwnScroll`, above a fixed `footer` of buttons.
 */
export const Sheet = ({ title, onClose, footer, hasOwnScroll, children }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const Host = useIsWide() ? Dialog : BottomSheet;

  return (
    <Host title={title} onClose={onClose}>
      <View style={[styles.body, { maxHeight: height * 0.85 }]}>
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
    padding: 8,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  sheet: {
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
