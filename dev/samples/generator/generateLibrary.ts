import { createPlaceholders } from '../../../src/database/sql';
import type { Database, SqlExecutor } from '../../../src/services/database';
import { splitIntoChunks } from '../../../src/utils/splitIntoChunks';
import type { SampleFileName } from '../sampleMedia';
import { generateAuthor, generatePost } from './generatePost';
import { createLibraryRows, type Row } from './libraryRows';
import { createRandom } from './random';
import { MS_PER_DAY } from '../../../src/utils/time';

const POSTS_PER_AUTHOR = 12;
const VIEWED_PROBABILITY = 0.6;
const GROUPED_PROBABILITY = 0.2;

/** Posts are spread over two years that end before the oldest sample post. */
const TIME_SPAN_MS = 730 * MS_PER_DAY;
const LAST_POSTED_AT = Date.parse('2026-08-01T00:00Z');
const DAYS_SINCE_LAST_SAVE = 20;

/** Keeps a statement under SQLite's 999 parameters. */
const ROWS_PER_INSERT = 50;

export interface GeneratorOptions {
  postCount: number;
  /** Equal seeds give equal content. Ids are always random, as in a real library. */
  seed?: number;
  /** Existing groups, which share a fifth of the posts. */
  groupIds?: string[];
}

async function insertRows(transaction: SqlExecutor, table: string, rows: Row[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  for (const batch of splitIntoChunks(rows, ROWS_PER_INSERT)) {
    const tuples = batch.map(() => `(${createPlaceholders(columns)})`);
    await transaction.execute(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${tuples.join(', ')}`,
      batch.flatMap(Object.values),
    );
  }
}

/**
 * Fills an open database that has no posts. It inserts rows in bulk, because the save pipeline would
 * take minutes, and writes no files: it returns each stored file name with the sample that it shows.
 */
export async function generateLibrary(
  database: Database,
  { postCount, seed = 1, groupIds = [] }: GeneratorOptions,
): Promise<Map<string, SampleFileName>> {
  const random = createRandom(seed);
  const authors = Array.from({ length: Math.ceil(postCount / POSTS_PER_AUTHOR) + 1 }, (_, index) =>
    generateAuthor(random, index),
  );
  const { tables, files, addPost } = createLibraryRows();
  const now = Date.now();

  for (let index = 0; index < postCount; index++) {
    const ageMs = Math.round(TIME_SPAN_MS * (1 - (index + 1) / postCount));
    const savedAt = now - DAYS_SINCE_LAST_SAVE * MS_PER_DAY - ageMs;
    // A nested draw favours low indexes, so some authors have many posts and most have few.
    const author = authors[random.nextInteger(0, random.nextInteger(0, authors.length - 1))]!;
    const postId = addPost(author, generatePost(random, author, new Date(LAST_POSTED_AT - ageMs)), {
      saved_at: savedAt,
      last_viewed_at: random.nextBoolean(VIEWED_PROBABILITY)
        ? random.nextInteger(savedAt, now)
        : null,
    });
    if (groupIds.length > 0 && random.nextBoolean(GROUPED_PROBABILITY)) {
      tables.group_memberships.push({ group_id: random.pickItem(groupIds), post_id: postId });
    }
  }

  await database.runTransaction(async transaction => {
    for (const [table, rows] of Object.entries(tables)) {
      await insertRows(transaction, table, rows);
    }
  });
  return files;
}
