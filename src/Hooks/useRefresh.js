import { useState } from 'react';
import { useWorkspace } from '../Context/Engine.js';

/** The props of pull to refresh. */
export const useRefresh = () => {
  const { syncNow } = useWorkspace();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    syncNow().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
};
