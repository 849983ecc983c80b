import { SyncMark, useSyncState } from '../../../Controls/Sync/SyncMark.js';

/** The SyncMark of the visit's intervention, or of its assignment once the former is synced. */
export const VisitSyncMark = ({ visit: { id, assignment }, ...props }) => (
  <SyncMark
    id={useSyncState(id) === 'synced' ? assignment.id : id}
    {...props}
  />
);
