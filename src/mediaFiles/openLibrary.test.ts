import { collectGarbage } from './garbageCollection';
import { openLibrary } from './openLibrary';
import {
  createTestServices,
  createUnopenedTestServices,
  shutDownServices,
} from '../../test/support/createTestServices';
import { buildImages, buildRecord } from '../../test/support/records';
import { saveRecord } from '../../test/support/saveRecord';
import { NewerDatabaseError } from '../database/migrations';

async function createDiskState({ userVersion = 1 } = {}) {
  const services = await createTestServices();
  await saveRecord(services, buildRecord({ media: buildImages(2) }));
  await services.database.execute(`PRAGMA user_version = ${userVersion}`);
  return shutDownServices(services);
}

describe('openLibrary', () => {
  it('opens the media directory before the database', async () => {
    const openedNames = [];
    const createOpenable = name => ({ open: async () => openedNames.push(name) });

    await openLibrary({ fileStore: createOpenable('files'), database: createOpenable('database') });

    expect(openedNames).toEqual(['files', 'database']);
  });

  it.each([
    [16, 'not a database'],
    [100, 'user_version is -1'],
  ])('rejects a database with %i corrupt bytes and changes no file', async (byteCount, message) => {
    const diskState = await createDiskState();
    diskState.databaseBytes.fill(0xff, 0, byteCount);
    const services = createUnopenedTestServices(diskState);

    await expect(openLibrary(services)).rejects.toMatchObject({
      message: expect.stringContaining(message),
    });

    expect(shutDownServices(services)).toEqual(diskState);
  });

  it('rejects a newer database and changes no file', async () => {
    const diskState = await createDiskState({ userVersion: 999 });
    const services = createUnopenedTestServices(diskState);

    await expect(openLibrary(services)).rejects.toBeInstanceOf(NewerDatabaseError);

    expect(shutDownServices(services)).toEqual(diskState);
  });

  it('keeps every media file when the database is missing', async () => {
    const { files } = await createDiskState();
    const services = createUnopenedTestServices({ files });

    await openLibrary(services);
    await collectGarbage(services);

    expect(services.fileStore.files).toEqual(files);
  });
});
