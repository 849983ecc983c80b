import { SyncMark, useSyncState } from '../../../Controls/Sync/SyncMark.js';

/** One mark for a visit's work and its plan. */
export const VisitSyncMark = ({ visit: { id, assignment } }) => (
  <SyncMark id={useSyncState(id) === 'synced' ? assignment.id : id} />
);
