import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Count } from '../Controls/Chips.js';
import { selectOutbox, selectUnreadCount } from '../Redux/selectors.js';
import { selectDeletionCount } from '../Screens/Admin/selectors.js';
import { selectOrderCount } from '../Screens/Orders/selectors.js';
import { selectRequestCount } from '../Screens/Requests/selectors.js';

const BADGES = {
  Orders: { select: selectOrderCount },
  Requests: { select: selectRequestCount },
  Admin: { select: selectDeletionCount },
  Notifications: { select: selectUnreadCount, tone: 'bad' },
  Sync: { select: state => selectOutbox(state).rejectedCount, tone: 'bad' },
};

/** How much awaits the user behind a menu item. It lies over the item's button, and lets taps through. */
export const MenuBadge = ({ name, style }) => {
  const badge = BADGES[name];
  const count = useSelector(state => badge?.select(state));
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Count value={count} tone={badge.tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { position: 'absolute', pointerEvents: 'none' },
});
