import { useDrawerStatus } from '@react-navigation/drawer';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageStatusBar } from '../../Controls/Screen/PageStatusBar.js';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { makeStyles } from '../../Themes/makeStyles.js';
import { DeskSidebar } from './DeskSidebar.js';
import { PhoneSidebar } from './PhoneSidebar.js';

// The drawer's own `transitionEnd` event reaches no listener.
const SLIDE_MS = 500;

/** True from when the drawer is asked to open until it has slid shut. */
const useIsInSight = isOpen => {
  const [isShut, setIsShut] = useState(true);
  if (isOpen && isShut) setIsShut(false);

  useEffect(() => {
    if (isOpen || isShut) return undefined;
    const timer = setTimeout(() => setIsShut(true), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isShut]);
  return !isShut;
};

export const Sidebar = drawer => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const isOpen = useDrawerStatus() === 'open';
  const isInSight = useIsInSight(isOpen);
  // A shut drawer is only moved aside, where the keyboard would still reach it.
  if (!isWide && !isInSight) return null;

  const insets = { paddingTop: top + 16, paddingBottom: bottom + 16 };
  return (
    <View
      role="navigation"
      aria-hidden={!isWide && !isOpen}
      style={[styles.sidebar, isWide && styles.border, insets]}
    >
      {!isWide && <PageStatusBar />}
      {isWide ? <DeskSidebar {...drawer} /> : <PhoneSidebar {...drawer} />}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  sidebar: { flex: 1, gap: 4, paddingHorizontal: 12 },
  border: { borderEndWidth: 1, borderColor: colors.border },
}));
