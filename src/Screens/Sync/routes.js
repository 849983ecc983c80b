import { SyncScreen } from './SyncScreen.js';

export const syncRoutes = [
  { name: 'Sync', path: 'sync', getComponent: () => SyncScreen },
];
