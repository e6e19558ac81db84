import { countRows, selectRow } from './sql';
import {
  AD_REWARD_SLOTS,
  MAX_AD_BONUS_SLOTS,
  type Entitlement,
  getGroupLimit,
  getPostLimit,
  type Quota,
} from '../domain/quota';
import type { SqlExecutor } from '../services/database';

interface EntitlementRow {
  is_pro: number;
  ad_bonus_slots: number;
  pro_receipt_id: string | null;
}

export async function getEntitlement(executor: SqlExecutor): Promise<Entitlement> {
  const row = await selectRow<EntitlementRow>(executor, 'SELECT * FROM entitlement');
  return {
    isPro: row.is_pro === 1,
    adBonusSlots: row.ad_bonus_slots,
    proReceiptId: row.pro_receipt_id,
  };
}

export async function getPostQuota(executor: SqlExecutor): Promise<Quota> {
  return {
    usedCount: await countRows(executor, 'posts'),
    limit: getPostLimit(await getEntitlement(executor)),
  };
}

export async function getGroupQuota(executor: SqlExecutor): Promise<Quota> {
  return {
    usedCount: await countRows(executor, 'post_groups'),
    limit: getGroupLimit(await getEntitlement(executor)),
  };
}

/** A receipt id grants Pro and null revokes it. */
export async function setProReceipt(executor: SqlExecutor, receiptId: string | null) {
  await executor.execute('UPDATE entitlement SET is_pro = ?, pro_receipt_id = ?', [
    Number(receiptId !== null),
    receiptId,
  ]);
}

export async function addAdBonusSlots(executor: SqlExecutor): Promise<void> {
  await executor.execute(
    `UPDATE entitlement
     SET ad_bonus_slots = MIN(ad_bonus_slots + ${AD_REWARD_SLOTS}, ${MAX_AD_BONUS_SLOTS})`,
  );
}
