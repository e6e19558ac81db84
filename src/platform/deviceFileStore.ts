import { DocumentDirectoryPath, getFSInfo, mkdir, pathForGroup } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import { downloadToPath } from './downloadToPath';
import { deleteIfExists } from './fileOperations';
import { APP_GROUP_ID, STORAGE_DIRECTORY_NAME } from './storageLocation';
import type { FileStore } from '../services/fileStore';

export function createDeviceFileStore(): FileStore {
  let mediaDirectory: string | null = null;

  function getPath(fileName: string): string {
    if (!mediaDirectory) {
      throw new Error(`The file store was used before open(), fileName: ${fileName}`);
    }
    return `${mediaDirectory}/${fileName}`;
  }

  return {
    async open() {
      mediaDirectory = await createMediaDirectory();
    },
    download: async request => downloadToPath(request, getPath(request.fileName)),
    deleteFile: async fileName => deleteIfExists(getPath(fileName)),
    getUri: fileName => `file://${encodeURI(getPath(fileName))}`,
    getFreeBytes: async () => (await getFSInfo()).freeSpace,
  };
}

async function createMediaDirectory(): Promise<string> {
  // The iOS share extension has its own documents directory; only the App Group is common to both.
  const container =
    Platform.OS === 'ios' ? await pathForGroup(APP_GROUP_ID) : DocumentDirectoryPath;
  const storageDirectory = `${container}/${STORAGE_DIRECTORY_NAME}`;
  const mediaDirectory = `${storageDirectory}/media`;
  await mkdir(storageDirectory, { NSURLIsExcludedFromBackupKey: true });
  await mkdir(mediaDirectory);
  return mediaDirectory;
}
