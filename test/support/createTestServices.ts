import { createAndroidSqlConnection } from './androidSqlConnection';
import { createFakeNetworkMonitor } from './fakeNetworkMonitor';
import { createFakePostSource } from './fakePostSource';
import { createMemoryFileStore, type MemoryFile } from './memoryFileStore';
import { createFakeBilling } from '../../dev/fakes/fakeBilling';
import { createFakeRewardedAds } from '../../dev/fakes/fakeRewardedAds';
import { createDatabase } from '../../src/database/createDatabase';
import { openLibrary } from '../../src/mediaFiles/openLibrary';

/** What survives the end of a process. */
export interface DiskState {
  databaseBytes?: Uint8Array;
  files?: Map<string, MemoryFile>;
}

export type TestServices = ReturnType<typeof createUnopenedTestServices>;

/** `connection` is the one beneath `database`, for injecting failures. */
export function createUnopenedTestServices({ databaseBytes, files }: DiskState = {}) {
  const connection = createAndroidSqlConnection(databaseBytes);
  return {
    connection,
    database: createDatabase(connection),
    fileStore: createMemoryFileStore(new Map(files)),
    postSource: createFakePostSource(),
    networkMonitor: createFakeNetworkMonitor(),
    billing: createFakeBilling(),
    rewardedAds: createFakeRewardedAds(),
  };
}

/** Returns fakes around a real, migrated database: online, on the free tier, and by default empty. */
export async function createTestServices(diskState?: DiskState): Promise<TestServices> {
  const services = createUnopenedTestServices(diskState);
  await openLibrary(services);
  return services;
}

/** Ends `services` as the end of the process would, rolling back an open transaction. */
export function shutDownServices({ connection, fileStore }: TestServices): Required<DiskState> {
  return { databaseBytes: connection.close(), files: new Map(fileStore.files) };
}
