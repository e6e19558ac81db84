import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createFakeNetworkMonitor } from './fakeNetworkMonitor';
import type { LoopbackAddress } from './loopbackServer';
import { createNodeFileStore } from './nodeFileStore';
import { createNodeHttpClient } from './nodeHttpClient';
import { createXPostSource } from '../../src/api/xPostSource';
import { createDatabase } from '../../src/database/createDatabase';
import { openLibrary } from '../../src/mediaFiles/openLibrary';
import type { SqlConnection } from '../../src/services/database';
import type { SaveServices } from '../../src/services/services';

export interface LoopbackServices extends SaveServices {
  mediaDirectory: string;
  deleteMediaDirectory(): Promise<void>;
}

/** The real post source and database, with requests sent to `server` and files in a temporary directory. */
export async function createLoopbackServices(
  server: LoopbackAddress,
  connection: SqlConnection,
): Promise<LoopbackServices> {
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'stillpost-media-'));
  const services = {
    database: createDatabase(connection),
    fileStore: createNodeFileStore(server, mediaDirectory),
    postSource: createXPostSource(createNodeHttpClient(server)),
    networkMonitor: createFakeNetworkMonitor(),
    mediaDirectory,
    deleteMediaDirectory: () => rm(mediaDirectory, { recursive: true }),
  };
  await openLibrary(services);
  return services;
}
