export interface RewardedAds {
  /**
   * Shows one ad and resolves when it has closed, or at once when none is available.
   * `onRewardEarned` is the ad network's reward callback; it may fire more than once.
   */
  showAd(onRewardEarned: () => void): Promise<'closed' | 'unavailable'>;
}
