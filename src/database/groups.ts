import { getGroupQuota } from './entitlement';
import { BATCH_SIZE, createPlaceholders, insertRow, updateRow } from './sql';
import { GroupError, parseGroupName } from '../domain/group';
import { isQuotaFull } from '../domain/quota';
import type { Database, SqlExecutor } from '../services/database';
import { createId } from '../utils/createId';
import { splitIntoChunks } from '../utils/splitIntoChunks';

/** Validates `input` as the name of the group `groupId` and returns its name columns. */
async function prepareNameColumns(transaction: SqlExecutor, groupId: string, input: string) {
  const { name, normalizedName } = parseGroupName(input);
  const conflictingRows = await transaction.execute(
    'SELECT 1 FROM post_groups WHERE normalized_name = ? AND id <> ?',
    [normalizedName, groupId],
  );
  if (conflictingRows.length > 0) {
    throw new GroupError('DuplicateName', `normalized_name "${normalizedName}" is in use`);
  }
  return { name, normalized_name: normalizedName };
}

/** Ignores posts that are already in the group or no longer exist. */
async function insertMemberships(transaction: SqlExecutor, groupId: string, postIds: string[]) {
  for (const batch of splitIntoChunks(postIds, BATCH_SIZE)) {
    await transaction.execute(
      `INSERT OR IGNORE INTO group_memberships (group_id, post_id)
       SELECT ?, id FROM posts WHERE id IN (${createPlaceholders(batch)})`,
      [groupId, ...batch],
    );
  }
}

/** Returns the new group's id. Rejects with a `GroupError` for an invalid name or a full quota. */
export function createGroup(
  database: Database,
  name: string,
  postIds: string[] = [],
): Promise<string> {
  return database.runTransaction(async transaction => {
    const id = createId();
    const nameColumns = await prepareNameColumns(transaction, id, name);
    const quota = await getGroupQuota(transaction);
    if (isQuotaFull(quota)) {
      throw new GroupError('QuotaFull', `${quota.usedCount} of ${quota.limit} groups are in use`);
    }
    await insertRow(transaction, 'post_groups', { id, created_at: Date.now(), ...nameColumns });
    await insertMemberships(transaction, id, postIds);
    return id;
  });
}

export function renameGroup(database: Database, groupId: string, name: string): Promise<void> {
  return database.runTransaction(async transaction => {
    const nameColumns = await prepareNameColumns(transaction, groupId, name);
    await updateRow(transaction, 'post_groups', groupId, nameColumns);
  });
}

export async function deleteGroup(executor: SqlExecutor, groupId: string): Promise<void> {
  await executor.execute('DELETE FROM post_groups WHERE id = ?', [groupId]);
}

export function addPostsToGroup(database: Database, groupId: string, postIds: string[]) {
  return database.runTransaction(transaction => insertMemberships(transaction, groupId, postIds));
}

export async function removePostFromGroup(executor: SqlExecutor, groupId: string, postId: string) {
  await executor.execute('DELETE FROM group_memberships WHERE group_id = ? AND post_id = ?', [
    groupId,
    postId,
  ]);
}
