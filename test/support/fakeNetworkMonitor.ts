import type { NetworkMonitor } from '../../src/services/device';

export function createFakeNetworkMonitor(): NetworkMonitor & {
  setOnline(isOnline: boolean): void;
} {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
  };
}
