import { addAdBonusSlots, getEntitlement } from '../database/entitlement';
import { getSettings } from '../database/settings';
import { canEarnAdReward } from '../domain/quota';
import type { Database } from '../services/database';
import type { RewardedAds } from '../services/rewardedAds';

export type AdOutcome = 'earned' | 'closedEarly' | 'unavailable' | 'consentRequired';

/** Shows one ad and grants its reward at most once. Requests no ad without consent, or with Pro. */
export async function watchAd(database: Database, rewardedAds: RewardedAds): Promise<AdOutcome> {
  if (!canEarnAdReward(await getEntitlement(database))) {
    return 'unavailable';
  }
  if ((await getSettings(database)).adConsent !== 'granted') {
    return 'consentRequired';
  }

  // The reward is stored as soon as it is earned, since the app can be killed while the ad is open.
  let rewardWrite: Promise<void> | undefined;
  const adResult = await rewardedAds
    .showAd(() => {
      rewardWrite ??= addAdBonusSlots(database);
    })
    .catch(() => 'unavailable' as const);

  if (rewardWrite === undefined) {
    return adResult === 'closed' ? 'closedEarly' : 'unavailable';
  }
  await rewardWrite;
  return 'earned';
}
