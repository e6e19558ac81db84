import type { FakeDevice } from './fakeDevice';
import type {
  Clipboard,
  LinkOpener,
  NetworkMonitor,
  PreferenceStore,
} from '../../src/services/device';

export function createFakeNetworkMonitor({ state, subscribe }: FakeDevice): NetworkMonitor {
  return {
    isOnline: async () => state.isOnline,

    subscribe(listener) {
      let wasOnline = state.isOnline;
      return subscribe(() => {
        if (state.isOnline !== wasOnline) {
          wasOnline = state.isOnline;
          listener(state.isOnline);
        }
      });
    },
  };
}

export function createFakeClipboard({ state, update }: FakeDevice): Clipboard {
  return {
    readText: async () => state.clipboardText,
    readLinkText: async () => (/https?:\/\//.test(state.clipboardText) ? state.clipboardText : ''),
    writeText: clipboardText => update({ clipboardText }),
  };
}

/** Records the URL and never opens it, because the preview must not contact X. */
export function createFakeLinkOpener({ update }: FakeDevice): LinkOpener {
  return { openUrl: async openedUrl => update({ openedUrl }) };
}

export function createFakePreferenceStore({ state, update }: FakeDevice): PreferenceStore {
  return {
    getItem: async key => state.preferences[key] ?? null,
    setItem: async (key, value) => update({ preferences: { ...state.preferences, [key]: value } }),
  };
}
