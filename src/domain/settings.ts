export type AdConsent = 'granted' | 'denied' | 'unknown';

export interface Settings {
  /** Null means "Always ask". */
  autoVideoLimitMb: number | null;
  adConsent: AdConsent;
}
