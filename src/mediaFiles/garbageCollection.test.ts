import { deletePosts } from './deletion';
import { collectGarbage } from './garbageCollection';
import { advanceClock } from '../../test/support/advanceClock';
import { createTestServices } from '../../test/support/createTestServices';
import {
  EMPTY_LIBRARY,
  findInconsistencies,
  readLibraryState,
} from '../../test/support/libraryState';
import { buildImage, buildRecord } from '../../test/support/records';
import { saveRecord } from '../../test/support/saveRecord';
import { waitUntil } from '../../test/support/waitUntil';
import { insertPendingFile } from '../database/pendingFiles';
import { countRows } from '../database/sql';

const MS_PER_HOUR = 60 * 60 * 1000;
const IMAGE = buildImage('a');
const RECORD = buildRecord({ media: [IMAGE] });

let services;
let fileStore;

beforeEach(async () => {
  services = await createTestServices();
  fileStore = services.fileStore;
});
afterEach(() => jest.restoreAllMocks());

async function writeAbandonedFile() {
  await insertPendingFile(services.database, 'abandoned.jpg');
  fileStore.files.set('abandoned.jpg', { url: '', bytes: 1 });
}

function failDeletions() {
  return jest.spyOn(fileStore, 'deleteFile').mockRejectedValue(new Error('EBUSY'));
}

describe('collectGarbage', () => {
  it.each([
    [23, ['abandoned.jpg']],
    [24, []],
  ])('%i hours after a file was journalled leaves %j', async (hourCount, fileNames) => {
    await writeAbandonedFile();
    advanceClock(hourCount * MS_PER_HOUR);

    await collectGarbage(services);

    expect(fileStore.listFileNames()).toEqual(fileNames);
  });

  it('keeps the files of a save in progress', async () => {
    const resume = fileStore.pauseDownload(IMAGE.urls[0]);
    const saving = saveRecord(services, RECORD);
    await waitUntil(() => fileStore.files.size === 2);

    await collectGarbage(services);
    resume();
    await saving;

    expect(await findInconsistencies(services)).toEqual([]);
  });

  it('deletes a file that an earlier run could not unlink, even after the clock went back', async () => {
    const post = await saveRecord(services, RECORD);
    const deleteFile = failDeletions();
    await deletePosts(services, [post.id]);
    deleteFile.mockRestore();
    advanceClock(-1_000 * MS_PER_HOUR);

    await collectGarbage(services);

    expect(await readLibraryState(services)).toEqual(EMPTY_LIBRARY);
  });

  it('logs a database failure instead of rejecting', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(services.connection, 'execute').mockRejectedValue(new Error('database is locked'));

    await collectGarbage(services);

    expect(warn).toHaveBeenCalledTimes(1);
  });
});

describe('the pending files of a save', () => {
  it('are journalled before they are written', async () => {
    const { download } = fileStore;
    const pendingRowCounts = [];
    fileStore.download = async request => {
      const sql = 'SELECT 1 FROM pending_files WHERE file_name = ?';
      pendingRowCounts.push((await services.database.execute(sql, [request.fileName])).length);
      return download(request);
    };

    await saveRecord(services, RECORD);

    expect(pendingRowCounts).toEqual([1, 1]);
  });

  it('are not committed once expired, and are deleted even if written afterwards', async () => {
    const resume = fileStore.pauseDownload(IMAGE.urls[0]);
    const saving = saveRecord(services, RECORD);
    await waitUntil(() => fileStore.files.size === 2);

    advanceClock(25 * MS_PER_HOUR);
    await collectGarbage(services);
    resume();

    await expect(saving).rejects.toMatchObject({ kind: 'StorageFailure' });
    expect(await readLibraryState(services)).toEqual(EMPTY_LIBRARY);
  });

  it('are deleted by the next collection when the clean-up cannot unlink them', async () => {
    fileStore.failDownload(IMAGE.urls[0]);
    const deleteFile = failDeletions();
    await expect(saveRecord(services, RECORD)).rejects.toMatchObject({ kind: 'Offline' });
    deleteFile.mockRestore();

    await collectGarbage(services);

    expect(await readLibraryState(services)).toEqual(EMPTY_LIBRARY);
  });

  it('are deleted when the disk becomes too full for any database write', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { execute } = services.connection;
    services.connection.execute = (sql, parameters) =>
      fileStore.files.size === 2 && /^(INSERT|UPDATE|DELETE)/.test(sql)
        ? Promise.reject(new Error('database or disk is full (code 13 SQLITE_FULL)'))
        : execute(sql, parameters);

    await expect(saveRecord(services, RECORD)).rejects.toMatchObject({ kind: 'DiskFull' });

    expect(await readLibraryState(services)).toEqual(EMPTY_LIBRARY);
  });

  it("are collected together with an earlier process's abandoned files", async () => {
    await writeAbandonedFile();
    advanceClock(25 * MS_PER_HOUR);

    await saveRecord(services, RECORD);

    expect(await countRows(services.database, 'pending_files')).toBe(0);
    expect(fileStore.listFileNames()).not.toContain('abandoned.jpg');
  });
});
