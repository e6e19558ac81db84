import { Platform } from 'react-native';

/** Must match the entitlements and the `AppGroupName` key of both iOS targets. */
export const APP_GROUP_ID = 'group.app.stillpost';

/** Holds the media directory and, on iOS, the database, so that one flag excludes both from backups. */
export const STORAGE_DIRECTORY_NAME = 'Stillpost';

const DATABASE_FILE_NAME = 'library.db';

export function getDatabaseLocation() {
  // On iOS, 'Shared' is the App Group container. Android accepts only a bare file name.
  return Platform.OS === 'ios'
    ? ({ name: `${STORAGE_DIRECTORY_NAME}/${DATABASE_FILE_NAME}`, location: 'Shared' } as const)
    : ({ name: DATABASE_FILE_NAME, location: 'default' } as const);
}
