import type { ShareSession } from '../../../src/services/device';

/** What the phone shows. `session` is null once the share card has closed. */
export type ForegroundApp =
  { name: 'stillpost' } | { name: 'host'; shareId: number; session: ShareSession | null };

export interface Foreground {
  getApp(): ForegroundApp;
  subscribe(listener: () => void): () => void;
  /** Sends Stillpost to the background and opens the share card over the host app. */
  share(sharedText: string): void;
  returnToApp(): void;
  /** Leaves the app and returns at once, which makes it read the database again. */
  cycleAppState(): void;
}

export function createForeground(): Foreground {
  let app: ForegroundApp = { name: 'stillpost' };
  let shareCount = 0;

  function setApp(nextApp: ForegroundApp) {
    app = nextApp;
    // react-native-web derives AppState from the document's visibility.
    if (app.name === 'host') {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    } else {
      Reflect.deleteProperty(document, 'visibilityState');
    }
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return {
    getApp: () => app,

    subscribe(listener) {
      document.addEventListener('visibilitychange', listener);
      return () => document.removeEventListener('visibilitychange', listener);
    },

    share(sharedText) {
      const shareId = ++shareCount;
      const session = {
        getSharedText: async () => sharedText,
        close: () => setApp({ name: 'host', shareId, session: null }),
      };
      setApp({ name: 'host', shareId, session });
    },

    returnToApp: () => setApp({ name: 'stillpost' }),

    cycleAppState() {
      setApp({ name: 'host', shareId: shareCount, session: null });
      setApp({ name: 'stillpost' });
    },
  };
}
