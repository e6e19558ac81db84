import { asyncPreferenceStore } from './asyncPreferenceStore';
import { createSaveServices } from './createSaveServices';
import { systemClipboard } from './systemClipboard';
import { systemLinkOpener } from './systemLinkOpener';
import type { Services } from '../services/services';

export function createAppServices(vendors: Pick<Services, 'billing' | 'rewardedAds'>): Services {
  return {
    ...createSaveServices(),
    clipboard: systemClipboard,
    linkOpener: systemLinkOpener,
    preferenceStore: asyncPreferenceStore,
    ...vendors,
  };
}
