import { selectRow } from './sql';
import type { AdConsent, Settings } from '../domain/settings';
import type { SqlExecutor } from '../services/database';

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const row = await selectRow<{ auto_video_limit_mb: number | null; ad_consent: AdConsent }>(
    executor,
    'SELECT * FROM settings',
  );
  return { autoVideoLimitMb: row.auto_video_limit_mb, adConsent: row.ad_consent };
}

export async function setAutoVideoLimit(executor: SqlExecutor, limitMb: number | null) {
  await executor.execute('UPDATE settings SET auto_video_limit_mb = ?', [limitMb]);
}

export async function setAdConsent(executor: SqlExecutor, adConsent: AdConsent) {
  await executor.execute('UPDATE settings SET ad_consent = ?', [adConsent]);
}
