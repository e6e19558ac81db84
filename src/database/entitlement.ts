import { selectRow } from './sql';
import { type Entitlement, getGroupLimit, getPostLimit, type Quota } from '../domain/quota';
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

async function countRows(executor: SqlExecutor, table: 'posts' | 'post_groups'): Promise<number> {
  const row = await selectRow<{ row_count: number }>(
    executor,
    `SELECT COUNT(*) AS row_count FROM ${table}`,
  );
  return row.row_count;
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
