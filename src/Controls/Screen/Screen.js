import { useRoute } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { useGoBack } from '../../Hooks/useGoBack.js';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { makeStyles } from '../../Themes/makeStyles.js';
import { READABLE_WIDTH } from '../../Themes/metrics.js';
import { Line } from '../Layout.js';
import { SyncBanner } from '../Sync/SyncBanner.js';
import { DocumentTitle } from './DocumentTitle.js';
import { Header } from './Header.js';

/** The names of the screens that the tabs or the open sidebar lead to. They have no Back. */
export const RootScreens = createContext([]);

/** Inside a SidePanel, the component that replaces a Screen's Frame. */
export const PanelFrameContext = createContext(null);

/** The header, the sync banner and a fixed `footer`, around children that do not scroll. */
export const Frame = ({
  footer,
  hidesBanner,
  hasKeyboardScroll,
  children,
  ...header
}) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { KeyboardArea = View, KeyboardFooter = View } = useServices();
  // A KeyboardScroll makes its own room for the keyboard, so only the footer moves.
  const Area = hasKeyboardScroll ? View : KeyboardArea;
  const Footer = hasKeyboardScroll ? KeyboardFooter : View;
  const { bottom } = useSafeAreaInsets();
  const goBack = useGoBack();
  const isRoot = useContext(RootScreens).includes(useRoute().name);
  const back = {
    icon: 'chevron-left',
    size: 28,
    label: t('common.back'),
    onPress: goBack,
  };

  return (
    <Area role="main" style={styles.frame}>
      <DocumentTitle title={header.title} />
      <Header leading={isRoot ? undefined : back} {...header} />
      {!hidesBanner && <SyncBanner />}
      {children}
      {Boolean(footer) && (
        <Footer style={[styles.footer, { paddingBottom: bottom }]}>
          <Line gap={10} style={styles.readable}>
            {footer}
          </Line>
        </Footer>
      )}
    </Area>
  );
};

/** A Frame around a scrolling column of cards, of readable width unless `isFullWidth`. */
export const Screen = ({
  isFullWidth,
  scrollRef,
  contentRef,
  children,
  ...frame
}) => {
  const styles = useStyles();
  const isWide = useIsWide();
  const { KeyboardScroll = ScrollView } = useServices();
  const { bottom } = useSafeAreaInsets();
  const PanelFrame = useContext(PanelFrameContext);
  const Host = PanelFrame ?? Frame;
  // A panel is inside the KeyboardArea of the screen that shows it.
  const Scroll = PanelFrame ? ScrollView : KeyboardScroll;
  return (
    <Host hasKeyboardScroll {...frame}>
      <Scroll
        ref={scrollRef}
        // Lets a keyboard scroll a screen that has no button.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          isWide && !PanelFrame && styles.roomy,
          !frame.footer && { paddingBottom: bottom + 12 },
        ]}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.readable, isFullWidth && styles.full]}
        >
          {children}
        </View>
      </Scroll>
    </Host>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  roomy: { padding: 12 },
  readable: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    padding: 12,
    gap: 10,
  },
  full: { maxWidth: '100%' },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
