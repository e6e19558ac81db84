export type BillingResult =
  | { status: 'purchased'; receiptId: string }
  | { status: 'cancelled' | 'failed' | 'refunded' | 'notPurchased' };

/** The app store's billing for the Pro purchase. Every method rejects when the store is unreachable. */
export interface Billing {
  /** Resolves to the localised price, such as "$4.99". */
  getPrice(): Promise<string>;
  buyPro(): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  /** Reads the state of the purchase without showing any store UI. */
  isEntitled(): Promise<BillingResult>;
}
