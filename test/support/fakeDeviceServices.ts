import type {
  Clipboard,
  LinkOpener,
  NetworkMonitor,
  PreferenceStore,
} from '../../src/services/device';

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

export function createFakeClipboard(): Clipboard {
  let clipboardText = '';
  return {
    readText: async () => clipboardText,
    readLinkText: async () => (/https?:\/\//.test(clipboardText) ? clipboardText : ''),
    writeText(text) {
      clipboardText = text;
    },
  };
}

export function createFakeLinkOpener(): LinkOpener & { openedUrls: string[] } {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    async openUrl(url) {
      openedUrls.push(url);
    },
  };
}

export function createFakePreferenceStore(): PreferenceStore {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async key => valuesByKey.get(key) ?? null,
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
  };
}
