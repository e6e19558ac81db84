import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';

export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    networkMonitor.isOnline().then(setIsOnline);
    return networkMonitor.subscribe(setIsOnline);
  }, [networkMonitor]);
  return isOnline;
}
