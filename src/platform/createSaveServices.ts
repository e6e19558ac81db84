import { createDeviceFileStore } from './deviceFileStore';
import { createNetInfoMonitor } from './netInfoMonitor';
import { createSqliteConnection } from './sqliteConnection';
import { xhrHttpClient } from './xhrHttpClient';
import { createXPostSource } from '../api/xPostSource';
import { createDatabase } from '../database/createDatabase';
import type { SaveServices } from '../services/services';

/** Call once per JavaScript runtime, so that all React roots use one database mutex. */
export function createSaveServices(): SaveServices {
  return {
    database: createDatabase(createSqliteConnection()),
    fileStore: createDeviceFileStore(),
    postSource: createXPostSource(xhrHttpClient),
    networkMonitor: createNetInfoMonitor(),
  };
}
