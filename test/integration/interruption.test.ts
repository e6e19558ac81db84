import { toTextOnlyRecord } from '../../dev/samples/sampleRecord';
import { getPost } from '../../src/database/postReads';
import { deleteMedia, deletePosts } from '../../src/mediaFiles/deletion';
import { collectGarbage } from '../../src/mediaFiles/garbageCollection';
import { retryFullCopy } from '../../src/save/retryFullCopy';
import { retryVideos } from '../../src/save/retryVideos';
import { MS_PER_DAY } from '../../src/utils/time';
import { advanceClock } from '../support/advanceClock';
import { createTestServices, shutDownServices } from '../support/createTestServices';
import { interruptOperation } from '../support/interruption';
import { findInconsistencies, findMissingFiles } from '../support/libraryState';
import { buildAuthor, buildImage, buildRecord, buildVideo } from '../support/records';
import { chooseLargestVariant, saveRecord } from '../support/saveRecord';

const STORED_RECORD = buildRecord({ media: [buildImage('a'), buildVideo('b', [80])] });
const TEXT_RECORD = buildRecord({
  author: buildAuthor({ handle: 'tom' }),
  media: [buildImage('c')],
});
// Its icon is already stored, and the original size of its image is missing.
const NEW_RECORD = buildRecord({ media: [buildImage('d'), buildVideo('e')] });

const OPTIONS = { chooseVideoVariant: chooseLargestVariant };

let initialDiskState;
let storedPost;
let textOnlyPost;

beforeAll(async () => {
  const services = await createTestServices();
  storedPost = await saveRecord(services, STORED_RECORD);
  textOnlyPost = await saveRecord(services, toTextOnlyRecord(TEXT_RECORD));
  initialDiskState = shutDownServices(services);
});

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

async function startFromInitialState() {
  const services = await createTestServices(initialDiskState);
  services.postSource.setRecord(TEXT_RECORD);
  services.fileStore.setResponses(NEW_RECORD.media[0].urls[0], { status: 404 });
  return services;
}

/** What the user can see of the library, without the generated ids and file names. */
async function describePosts({ database, fileStore }) {
  const getUrl = fileName => fileStore.files.get(fileName)?.url;
  const rows = await database.execute('SELECT id FROM posts ORDER BY sequence');
  const posts = await Promise.all(rows.map(row => getPost(database, row.id)));
  return posts.map(({ sourcePostId, isTextOnly, author, media }) => ({
    sourcePostId,
    isTextOnly,
    icon: getUrl(author.iconFileName),
    media: media.map(item => [item.state, getUrl(item.fileName), getUrl(item.thumbnailFileName)]),
  }));
}

async function collectGarbageAfterExpiry(services) {
  const clock = advanceClock(2 * MS_PER_DAY);
  await collectGarbage(services);
  clock.mockRestore();
}

/** Runs `action` with one operation interrupted, restarts, and returns what the restart finds. */
async function runInterrupted(action, operationIndex, mode) {
  const services = await startFromInitialState();
  const { killed, operations } = interruptOperation(services, operationIndex, mode);
  const [{ status }] = await Promise.allSettled([Promise.race([action(services), killed])]);

  const restarted = await createTestServices(shutDownServices(services));
  const missingFiles = await findMissingFiles(restarted);
  await collectGarbageAfterExpiry(restarted);
  const problems = [...missingFiles, ...(await findInconsistencies(restarted))];
  const posts = await describePosts(restarted);
  shutDownServices(restarted);
  return { isRejected: status === 'rejected', operations, problems, posts };
}

describe.each([
  ['save', services => saveRecord(services, NEW_RECORD)],
  ['retry video', services => retryVideos(services, storedPost.id, OPTIONS)],
  ['retry full copy', services => retryFullCopy(services, textOnlyPost.id, OPTIONS)],
  ['delete media', services => deleteMedia(services, [storedPost.id])],
  ['delete post', services => deletePosts(services, [storedPost.id])],
])('%s', (_name, action) => {
  it.each(['error', 'lateError', 'kill'])(
    'is applied wholly or not at all after "%s" at any operation',
    async mode => {
      const postsBefore = await describePosts(await startFromInitialState());
      const { operations, posts: postsAfter } = await runInterrupted(action, Infinity, mode);
      expect(postsAfter).not.toEqual(postsBefore);

      for (const [index, operation] of operations.entries()) {
        const { isRejected, problems, posts } = await runInterrupted(action, index, mode);

        // Only a plain error tells the caller whether the commit happened.
        const reportedPosts = isRejected ? postsBefore : postsAfter;
        const allowedPosts = mode === 'error' ? [reportedPosts] : [postsBefore, postsAfter];
        expect({ operation, problems }).toEqual({ operation, problems: [] });
        expect(allowedPosts).toContainEqual(posts);
      }
    },
  );
});
