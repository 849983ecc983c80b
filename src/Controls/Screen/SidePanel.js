import {
  NavigationContext,
  NavigationRouteContext,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useServices } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { useStableCallbacks } from '../../Hooks/useStableCallbacks.js';
import { makeStyles } from '../../Themes/makeStyles.js';
import { RADIUS } from '../../Themes/metrics.js';
import { IconButton } from '../Button.js';
import { Line } from '../Layout.js';
import { Text } from '../Text.js';
import { PanelFrameContext } from './Screen.js';

// In a narrower window the panel lies over the end of the content instead.
const MIN_SIDE_BY_SIDE_WIDTH = 1280;

const PANEL_WIDTH = 390;

const useIsOverlay = () => useWindowDimensions().width < MIN_SIDE_BY_SIDE_WIDTH;

/** The width of the content that an open panel hides. */
export const usePanelOverlap = () => (useIsOverlay() ? PANEL_WIDTH : 0);

/** Takes the place of a Screen's Frame. */
const PanelFrame = ({ title, action, footer, children }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const headingRef = useRef(null);
  const { borrowFocus } = useServices();
  const isOverlay = useIsOverlay();

  useEffect(() => borrowFocus?.(headingRef.current), [borrowFocus]);

  // React also bubbles the keys of a dialog that the panel has opened.
  const closeOnEscape = ({ key, target, currentTarget }) => {
    if (key === 'Escape' && currentTarget.contains(target)) navigation.goBack();
  };

  return (
    <View
      role="region"
      aria-label={title}
      onKeyDown={closeOnEscape}
      style={[styles.panel, isOverlay && styles.overlay]}
    >
      <Line gap={0} style={styles.header}>
        <Text
          ref={headingRef}
          role="heading"
          aria-level={2}
          variant="title"
          style={styles.title}
        >
          {title}
        </Text>
        {action && <IconButton {...action} />}
        <IconButton
          icon="close"
          tone="muted"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </Line>
      {children}
      {Boolean(footer) && (
        <Line gap={10} style={styles.footer}>
          {footer}
        </Line>
      )}
    </View>
  );
};

/**
 * Shows the screen `component` for `route` inside the current screen. There,
 * going back calls `onClose`, and navigating calls `onNavigate(name, params)`.
 */
export const SidePanel = ({
  component: PanelScreen,
  route,
  onNavigate,
  onClose,
}) => {
  const hostNavigation = useNavigation();
  const hostRoute = useRoute();
  const overrides = useStableCallbacks({
    navigate: onNavigate,
    goBack: onClose,
    canGoBack: () => true,
  });
  const navigation = useMemo(
    () => ({ ...hostNavigation, ...overrides }),
    [hostNavigation, overrides],
  );
  const panelRoute = { key: hostRoute.key, ...route };

  return (
    <NavigationContext value={navigation}>
      <NavigationRouteContext value={panelRoute}>
        <PanelFrameContext value={PanelFrame}>
          <PanelScreen navigation={navigation} route={panelRoute} />
        </PanelFrameContext>
      </NavigationRouteContext>
    </NavigationContext>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    width: PANEL_WIDTH,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  overlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    boxShadow: `0 4px 24px ${colors.shadow}`,
  },
  header: {
    paddingStart: 16,
    paddingEnd: 4,
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { flex: 1 },
  footer: {
    padding: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
