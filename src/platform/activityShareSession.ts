import { type TurboModule, TurboModuleRegistry } from 'react-native';

import type { ShareSession } from '../services/device';

/** The initial props that ShareActivity.kt passes to its React root. */
export interface ShareActivityProps {
  requestId: string;
  sharedText: string;
}

/** Implemented by ShareActivityModule.kt. */
interface ShareActivityModule extends TurboModule {
  finish(requestId: string): void;
}

/** The session of one Android share activity. */
export function createActivityShareSession(props: ShareActivityProps): ShareSession {
  const nativeModule = TurboModuleRegistry.getEnforcing<ShareActivityModule>('ShareActivity');
  return {
    getSharedText: async () => props.sharedText,
    close: () => nativeModule.finish(props.requestId),
  };
}
