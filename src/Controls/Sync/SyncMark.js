import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSyncStates } from '../../Redux/selectors.js';
import { StatusChip } from '../Chips.js';

const LOOKS = {
  waiting: { icon: 'cloud-upload-outline', tone: 'warning' },
  failed: { icon: 'cloud-alert-outline', tone: 'bad' },
  changed: { icon: 'alert-circle-outline', tone: 'bad' },
  replaced: { icon: 'swap-horizontal', tone: 'brand' },
  synced: { icon: 'cloud-check-outline', tone: 'good' },
};

export const useSyncState = id =>
  useSelector(state => selectSyncStates(state).get(id) ?? 'synced');

/** Where a record stands with the server. A synced one shows nothing unless `always`. */
export const SyncMark = ({ id, always }) => {
  const { t } = useTranslation();
  const state = useSyncState(id);
  if (state === 'synced' && !always) return null;
  return <StatusChip label={t(`sync.states.${state}`)} {...LOOKS[state]} />;
};
