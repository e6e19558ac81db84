import type { RewardedAds } from '../../src/services/rewardedAds';

export interface FakeRewardedAdsState {
  /** `earnedTwice` fires the reward callback twice for one ad. */
  adOutcome: 'earned' | 'earnedTwice' | 'closedEarly' | 'unavailable';
  adRequestCount: number;
}

export const DEFAULT_REWARDED_ADS_STATE: Readonly<FakeRewardedAdsState> = {
  adOutcome: 'earned',
  adRequestCount: 0,
};

export interface FakeRewardedAds extends RewardedAds {
  /** Assign to `adOutcome` to set the next outcome. */
  readonly state: FakeRewardedAdsState;
}

export function createFakeRewardedAds(
  state: FakeRewardedAdsState = { ...DEFAULT_REWARDED_ADS_STATE },
): FakeRewardedAds {
  return {
    state,

    async showAd(onRewardEarned) {
      state.adRequestCount += 1;
      switch (state.adOutcome) {
        case 'unavailable':
          return 'unavailable';
        case 'closedEarly':
          return 'closed';
        case 'earned':
          onRewardEarned();
          return 'closed';
        case 'earnedTwice':
          onRewardEarned();
          onRewardEarned();
          return 'closed';
      }
    },
  };
}
