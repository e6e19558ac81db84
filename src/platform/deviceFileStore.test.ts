import { createFakeFsModule } from '../../test/support/native/fakeFsModule';
import { installNativeModules } from '../../test/support/native/platform';

function createFileStore(platform) {
  const fakeFs = createFakeFsModule(platform);
  installNativeModules(platform, { ReactNativeFs: fakeFs.nativeModule });
  return { ...fakeFs, fileStore: require('./deviceFileStore').createDeviceFileStore() };
}

describe.each([
  ['android', '/app documents/Stillpost'],
  ['ios', '/app groups/group.app.stillpost/Stillpost'],
])('deviceFileStore on %s', (platform, storageDirectory) => {
  const photoPath = `${storageDirectory}/media/photo.jpg`;
  let fileStore;
  let nativeModule;
  let fileSizes;
  let jobs;

  beforeEach(async () => {
    ({ fileStore, nativeModule, fileSizes, jobs } = createFileStore(platform));
    await fileStore.open();
  });

  it('creates the media directory', () => {
    expect(nativeModule.mkdir).toHaveBeenCalledWith(`${storageDirectory}/media`, {});
  });

  it('excludes the storage directory from backups', () => {
    expect(nativeModule.mkdir).toHaveBeenCalledWith(storageDirectory, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('returns a percent-encoded file URI', () => {
    expect(fileStore.getUri('photo.jpg')).toBe(`file://${photoPath.replace(' ', '%20')}`);
  });

  it('downloads into the media directory', async () => {
    const result = fileStore.download({
      url: 'https://media.example/photo',
      fileName: 'photo.jpg',
      idleTimeoutMs: 20_000,
      signal: new AbortController().signal,
      onProgress: jest.fn(),
    });
    jobs[0].receiveHeaders(200, 300);
    jobs[0].receiveBytes(300);
    jobs[0].finish();
    await result;

    expect(fileSizes.get(photoPath)).toBe(300);
  });

  it('deletes a file', async () => {
    fileSizes.set(photoPath, 300);

    await fileStore.deleteFile('photo.jpg');

    expect(fileSizes.has(photoPath)).toBe(false);
  });

  it('resolves when the file to delete does not exist', async () => {
    await expect(fileStore.deleteFile('photo.jpg')).resolves.toBeUndefined();
  });

  it('rejects when an existing file cannot be deleted', async () => {
    fileSizes.set(photoPath, 300);
    nativeModule.unlink.mockRejectedValueOnce(new Error('Permission denied'));

    await expect(fileStore.deleteFile('photo.jpg')).rejects.toThrow('Permission denied');
  });

  it('reports the free space', async () => {
    expect(await fileStore.getFreeBytes()).toBe(18_000_000_000);
  });
});

it('rejects open() when the iOS App Group is missing', async () => {
  const { fileStore, nativeModule } = createFileStore('ios');
  nativeModule.pathForGroup.mockRejectedValueOnce(new Error('no directory for group'));

  await expect(fileStore.open()).rejects.toThrow('no directory for group');
});

it('throws when a URI is requested before open()', () => {
  const { fileStore } = createFileStore('android');

  expect(() => fileStore.getUri('photo.jpg')).toThrow('before open()');
});
