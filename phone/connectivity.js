import NetInfo from '@react-native-community/netinfo';
import { onForeground } from './foreground.js';

// NetInfo would poll a Google host. The sync loop probes our own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

// iOS tells a suspended app nothing, so NetInfo's last word may be out of date.
onForeground(() => NetInfo.refresh());

const onNetworkChange = listener => {
  let last;
  return NetInfo.addEventListener(state => {
    // It also speaks on subscribing, and whenever the signal's strength changes.
    const { type, isConnected, isInternetReachable } = state;
    const network = [type, isConnected, Boolean(isInternetReachable)].join();
    if (last && network !== last) listener();
    last = network;
  });
};

export const connectivity = {
  subscribe: listener => {
    const subscriptions = [onNetworkChange(listener), onForeground(listener)];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  },
};
