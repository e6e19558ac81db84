import type { StorageServices } from '../services/services';

/** Opens the media directory first, because on iOS the database file is inside it. */
export async function openLibrary({ fileStore, database }: StorageServices): Promise<void> {
  await fileStore.open();
  await database.open();
}
