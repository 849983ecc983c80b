import { useState } from 'react';
import { useUserSession } from '../Context/Engine.js';

/** The props of pull to refresh. */
export const useRefresh = () => {
  const { syncNow } = useUserSession();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    syncNow().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
};
