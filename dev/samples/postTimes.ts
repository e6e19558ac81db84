import type { SqlExecutor } from '../../src/services/database';
import { MS_PER_DAY } from '../../src/utils/time';

/** Moves every post's saved and viewed times back by `dayCount` days. */
export async function agePosts(executor: SqlExecutor, dayCount: number): Promise<void> {
  const ageMs = dayCount * MS_PER_DAY;
  await executor.execute(
    'UPDATE posts SET saved_at = saved_at - ?, last_viewed_at = last_viewed_at - ?',
    [ageMs, ageMs],
  );
}
