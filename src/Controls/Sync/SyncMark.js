import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../Context/Language.js';
import { selectSyncStates } from '../../Redux/selectors.js';
import { StatusChip } from '../Chips.js';
import { IconCircle } from '../Icon.js';

export const SYNC_LOOKS = {
  waiting: { icon: 'cloud-upload-outline', tone: 'warning' },
  failed: { icon: 'cloud-alert-outline', tone: 'bad' },
  changed: { icon: 'alert-circle-outline', tone: 'bad' },
  replaced: { icon: 'swap-horizontal', tone: 'brand' },
  synced: { icon: 'cloud-check-outline', tone: 'good' },
};

export const useSyncState = id =>
  useSelector(state => selectSyncStates(state).get(id) ?? 'synced');

/** The sync state of record `id`. A synced record renders nothing unless `always` is set. */
export const SyncMark = ({ id, always, isIconOnly }) => {
  const { t } = useTranslation();
  const state = useSyncState(id);
  if (state === 'synced' && !always) return null;

  const label = t(`sync.states.${state}`);
  return isIconOnly ? (
    <View accessible role="img" aria-label={label}>
      <IconCircle size={22} {...SYNC_LOOKS[state]} />
    </View>
  ) : (
    <StatusChip label={label} {...SYNC_LOOKS[state]} />
  );
};
