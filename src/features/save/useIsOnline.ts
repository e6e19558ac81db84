import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';

export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    // An unknown state counts as online: a save then fails with its own message.
    networkMonitor.isOnline().then(setIsOnline, () => setIsOnline(true));
    return networkMonitor.subscribe(setIsOnline);
  }, [networkMonitor]);
  return isOnline;
}
