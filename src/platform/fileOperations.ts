import { exists, stat, unlink } from '@dr.pogodin/react-native-fs';

/** Resolves to 0 when there is no file at `path`. */
export async function getFileBytes(path: string): Promise<number> {
  return (await exists(path)) ? (await stat(path)).size : 0;
}

export async function deleteIfExists(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // Android reports a missing file with the code that it gives every failure.
    if (await exists(path)) {
      throw error;
    }
  }
}
