export const FREE_POST_LIMIT = 30;
const FREE_GROUP_LIMIT = 3;
export const AD_REWARD_SLOTS = 10;
export const MAX_AD_BONUS_SLOTS = 70;

export interface Entitlement {
  isPro: boolean;
  adBonusSlots: number;
  proReceiptId: string | null;
}

export type QuotaName = 'posts' | 'groups';

export interface Quota {
  usedCount: number;
  /** Null means unlimited. `usedCount` can exceed the limit after a refund. */
  limit: number | null;
}

export function getPostLimit({ isPro, adBonusSlots }: Entitlement): number | null {
  return isPro ? null : FREE_POST_LIMIT + adBonusSlots;
}

export function getGroupLimit({ isPro }: Entitlement): number | null {
  return isPro ? null : FREE_GROUP_LIMIT;
}

export function isQuotaFull({ usedCount, limit }: Quota): boolean {
  return limit !== null && usedCount >= limit;
}

export function canEarnAdReward({ isPro, adBonusSlots }: Entitlement): boolean {
  return !isPro && adBonusSlots < MAX_AD_BONUS_SLOTS;
}
