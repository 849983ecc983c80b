import { selectRecords } from '../../Redux/selectors.js';

export const selectDeletionCount = state =>
  selectRecords(state).where('deletion-requests', { status: 'pending' }).length;
