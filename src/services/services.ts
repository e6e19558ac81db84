import type { Billing } from './billing';
import type { Database } from './database';
import type { Clipboard, LinkOpener, NetworkMonitor, PreferenceStore } from './device';
import type { FileStore } from './fileStore';
import type { PostSource } from './postSource';
import type { RewardedAds } from './rewardedAds';

export interface StorageServices {
  database: Database;
  fileStore: FileStore;
}

/** What the save pipeline, and therefore the share extension, needs. */
export interface SaveServices extends StorageServices {
  postSource: PostSource;
  networkMonitor: NetworkMonitor;
}

/** Everything outside the app's own code. Entry points create it and pass it to `App`. */
export interface Services extends SaveServices {
  clipboard: Clipboard;
  linkOpener: LinkOpener;
  preferenceStore: PreferenceStore;
  /** Null in a build without a billing vendor. */
  billing: Billing | null;
  /** Null in a build without an ad vendor. */
  rewardedAds: RewardedAds | null;
}
