import { useSelector } from 'react-redux';
import { Count } from '../Controls/Chips.js';
import { selectOutbox, selectUnreadCount } from '../Redux/selectors.js';
import { selectOrderCount } from '../Screens/Orders/selectors.js';
import { selectRequestCount } from '../Screens/Requests/selectors.js';

const BADGES = {
  Orders: { select: selectOrderCount },
  Requests: { select: selectRequestCount },
  Notifications: { select: selectUnreadCount, tone: 'bad' },
  Sync: { select: state => selectOutbox(state).notSentCount, tone: 'bad' },
};

/** How much awaits the user behind a menu item. */
export const MenuBadge = ({ name }) => {
  const badge = BADGES[name];
  const count = useSelector(state => badge?.select(state));
  return count > 0 && <Count value={count} tone={badge.tone} />;
};
