import { getEntitlement, setProReceipt } from '../database/entitlement';
import type { Billing, BillingResult } from '../services/billing';
import type { Database } from '../services/database';

export type PurchaseOutcome = BillingResult['status'] | 'unreachable';

/** Only `purchased` grants Pro and only `refunded` revokes it, so Pro keeps working offline. */
async function applyBillingRequest(
  database: Database,
  request: Promise<BillingResult>,
): Promise<PurchaseOutcome> {
  const result = await request.catch(() => ({ status: 'unreachable' as const }));
  if (result.status === 'purchased' || result.status === 'refunded') {
    const receiptId = result.status === 'purchased' ? result.receiptId : null;
    if (receiptId !== (await getEntitlement(database)).proReceiptId) {
      await setProReceipt(database, receiptId);
    }
  }
  return result.status;
}

export function buyPro(database: Database, billing: Billing): Promise<PurchaseOutcome> {
  return applyBillingRequest(database, billing.buyPro());
}

export function restorePro(database: Database, billing: Billing): Promise<PurchaseOutcome> {
  return applyBillingRequest(database, billing.restore());
}

/** Picks up a refund, or a purchase that the app did not get to store. */
export function syncEntitlement(database: Database, billing: Billing): Promise<PurchaseOutcome> {
  return applyBillingRequest(database, billing.isEntitled());
}
