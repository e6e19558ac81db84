import { delay } from './delay';
import type { Billing, BillingResult } from '../../src/services/billing';

const FAKE_PRICE = '$4.99';
export const FAKE_RECEIPT_ID = 'fake-receipt-1';
const SLOW_PRICE_DELAY_MS = 5_000;

export interface FakeBillingState {
  /** What the store has on record. `restore()` and `isEntitled()` report it. */
  purchaseStatus: 'notPurchased' | 'purchased' | 'refunded';
  /** The result of `buyPro()`. */
  purchaseOutcome: 'purchased' | 'cancelled' | 'failed';
  /** `slow` delays `getPrice()`; `unreachable` makes every method reject. */
  storeConnection: 'normal' | 'slow' | 'unreachable';
}

export const DEFAULT_BILLING_STATE: Readonly<FakeBillingState> = {
  purchaseStatus: 'notPurchased',
  purchaseOutcome: 'purchased',
  storeConnection: 'normal',
};

export interface FakeBilling extends Billing {
  /** Assign to its properties to set the next outcome. */
  readonly state: FakeBillingState;
}

export function createFakeBilling(
  state: FakeBillingState = { ...DEFAULT_BILLING_STATE },
): FakeBilling {
  function assertReachable() {
    if (state.storeConnection === 'unreachable') {
      throw new Error('The billing request failed: storeConnection is "unreachable"');
    }
  }

  async function getPurchase(): Promise<BillingResult> {
    assertReachable();
    const status = state.purchaseStatus;
    return status === 'purchased' ? { status, receiptId: FAKE_RECEIPT_ID } : { status };
  }

  return {
    state,

    async getPrice() {
      assertReachable();
      if (state.storeConnection === 'slow') {
        await delay(SLOW_PRICE_DELAY_MS);
      }
      return FAKE_PRICE;
    },

    async buyPro() {
      assertReachable();
      if (state.purchaseOutcome !== 'purchased') {
        return { status: state.purchaseOutcome };
      }
      state.purchaseStatus = 'purchased';
      return getPurchase();
    },

    restore: getPurchase,
    isEntitled: getPurchase,
  };
}
