import { DEFAULT_BILLING_STATE, type FakeBillingState } from './fakeBilling';
import { DEFAULT_REWARDED_ADS_STATE, type FakeRewardedAdsState } from './fakeRewardedAds';
import type { SampleFileName } from '../samples/sampleMedia';

/** An operation that can be held. A sample file name holds the downloads of that file only. */
export type PausePoint =
  | 'startUp'
  | 'postQuery'
  | 'fetch'
  | 'imageDownload'
  | 'videoDownload'
  | 'fileDeletion'
  | SampleFileName;

/** Everything that the fakes read and record. */
export interface DeviceState extends FakeBillingState, FakeRewardedAdsState {
  isOnline: boolean;
  connectionSpeed: 'instant' | 'normal' | 'slow';
  diskSpace: 'normal' | 'low' | 'full';
  databaseFault: 'corrupt' | 'newer' | null;
  /** Makes `FileStore.getUri` throw, which fails the render of any icon or image. */
  hasRenderFault: boolean;
  /** False passes null for billing and ads, as a release build does. */
  hasVendor: boolean;
  pausePoints: PausePoint[];
  preferences: Record<string, string>;
  clipboardText: string;
  /** The last URL passed to `LinkOpener`. */
  openedUrl: string | null;
  /** Post fetches and downloads, including those that failed. */
  requestCount: number;
}

const DEFAULT_DEVICE_STATE: DeviceState = {
  ...DEFAULT_BILLING_STATE,
  ...DEFAULT_REWARDED_ADS_STATE,
  isOnline: true,
  connectionSpeed: 'normal',
  diskSpace: 'normal',
  databaseFault: null,
  hasRenderFault: false,
  hasVendor: true,
  pausePoints: [],
  preferences: {},
  clipboardText: '',
  openedUrl: null,
  requestCount: 0,
};

export interface FakeDevice {
  /** Assigning to a property stores the value and notifies the subscribers. */
  readonly state: DeviceState;
  update(changes: Partial<DeviceState>): void;
  /** Restores the defaults, then applies `changes`. */
  reset(changes?: Partial<DeviceState>): void;
  subscribe(listener: () => void): () => void;
  /** Resolves once `predicate` is true, checking it after every change. */
  waitUntil(predicate: () => boolean): Promise<void>;
}

const KEY_PREFIX = 'stillpost.';

/** Keeps the state in localStorage, so the panel and the phone share it and it survives a reload. */
export function createFakeDevice(): FakeDevice {
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach(listener => listener());
  window.addEventListener('storage', notifyListeners);

  const state = new Proxy(DEFAULT_DEVICE_STATE, {
    get(defaults, key: keyof DeviceState) {
      const json = localStorage.getItem(KEY_PREFIX + key);
      return json === null ? defaults[key] : JSON.parse(json);
    },
    set(_defaults, key: keyof DeviceState, value) {
      localStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
      notifyListeners();
      return true;
    },
  });

  function update(changes: Partial<DeviceState>) {
    Object.assign(state, changes);
  }

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return {
    state,
    subscribe,
    update,
    reset: changes => update({ ...DEFAULT_DEVICE_STATE, ...changes }),

    async waitUntil(predicate) {
      while (!predicate()) {
        await new Promise<void>(resolve => {
          const unsubscribe = subscribe(() => {
            unsubscribe();
            resolve();
          });
        });
      }
    },
  };
}

export function isPaused(device: FakeDevice, pausePoints: PausePoint[]): boolean {
  return device.state.pausePoints.some(pausePoint => pausePoints.includes(pausePoint));
}

export function waitWhilePaused(device: FakeDevice, pausePoint: PausePoint): Promise<void> {
  return device.waitUntil(() => !isPaused(device, [pausePoint]));
}
