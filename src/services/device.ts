export interface NetworkMonitor {
  /** False only when the system reports no connection; an unknown state counts as online. */
  isOnline(): Promise<boolean>;
  /** Calls `listener` on every change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Clipboard {
  /** Resolves to '' when the clipboard holds no text. */
  readText(): Promise<string>;
  /** Like `readText`, but resolves to '' without the iOS paste prompt when the text has no web link. */
  readLinkText(): Promise<string>;
  writeText(text: string): void;
}

export interface LinkOpener {
  /** Opens `url` in the system browser. */
  openUrl(url: string): Promise<void>;
}

/** Key-value storage for preferences that the share extension does not need. */
export interface PreferenceStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** One invocation from the system share sheet. */
export interface ShareSession {
  /** Resolves to the shared link or text, or to '' when the share has neither. */
  getSharedText(): Promise<string>;
  /** Returns to the app that shared. */
  close(): void;
}
