import { createTestServices } from '../../test/support/createTestServices';
import {
  EMPTY_LIBRARY,
  findInconsistencies,
  readLibraryState,
} from '../../test/support/libraryState';
import {
  buildAuthor,
  buildImage,
  buildImages,
  buildRecord,
  buildVideo,
} from '../../test/support/records';
import { saveMedia, saveRecord } from '../../test/support/saveRecord';
import { waitUntil } from '../../test/support/waitUntil';
import { MAX_IMAGE_BYTES } from '../domain/limits';

const IMAGE = buildImage('loaf');
const [ORIGINAL_URL, LARGE_URL] = IMAGE.urls;
const [LARGE_ICON_URL, NORMAL_ICON_URL] = buildAuthor().iconUrls;

let services;
let fileStore;

beforeEach(async () => {
  services = await createTestServices();
  fileStore = services.fileStore;
});

function countRequests(url) {
  return fileStore.requestedUrls.filter(requestedUrl => requestedUrl === url).length;
}

describe('an image', () => {
  it.each([403, 404])('is saved at the large size when the original gives %i', async status => {
    fileStore.setResponses(ORIGINAL_URL, { status });

    const post = await saveMedia(services, [IMAGE]);

    expect(fileStore.files.get(post.media[0].fileName).url).toBe(LARGE_URL);
  });

  it.each([
    ['a lost connection', { errorKind: 'Offline' }],
    ['a 503', { status: 503 }],
    ['a short body', { bytes: 10, announcedBytes: 20 }],
  ])('is retried after %s', async (_description, firstResponse) => {
    fileStore.setResponses(ORIGINAL_URL, firstResponse, { bytes: 20 });

    const post = await saveMedia(services, [IMAGE]);

    expect(fileStore.files.get(post.media[0].fileName)).toEqual({ url: ORIGINAL_URL, bytes: 20 });
    expect(await findInconsistencies(services)).toEqual([]);
  });

  it.each([
    ['Offline', 2],
    ['Timeout', 1],
    ['DiskFull', 1],
  ])('that always fails as %s is requested %i times', async (kind, requestCount) => {
    fileStore.failDownload(ORIGINAL_URL, kind);

    await expect(saveMedia(services, [IMAGE])).rejects.toMatchObject({ kind });
    expect(countRequests(ORIGINAL_URL)).toBe(requestCount);
  });

  it('is saved without a Content-Length', async () => {
    fileStore.setResponses(ORIGINAL_URL, { bytes: 700, announcedBytes: null });

    expect((await saveMedia(services, [IMAGE])).media[0].bytes).toBe(700);
  });

  it.each([
    ['is missing at every size', { status: 404 }, 'MediaUnavailable'],
    ['always gives 500', { status: 500 }, 'MediaUnavailable'],
    ['is shorter than its Content-Length', { bytes: 10, announcedBytes: 20 }, 'Offline'],
    ['is empty', { bytes: 0 }, 'MediaUnavailable'],
    ['times out', { errorKind: 'Timeout' }, 'Timeout'],
    ['announces more than 100 MB', { announcedBytes: MAX_IMAGE_BYTES + 1 }, 'FileTooLarge'],
    [
      'streams more than 100 MB',
      { bytes: MAX_IMAGE_BYTES + 1, announcedBytes: null },
      'FileTooLarge',
    ],
  ])('that %s fails the save and leaves nothing', async (_description, response, kind) => {
    IMAGE.urls.forEach(url => fileStore.setResponses(url, response));

    await expect(saveMedia(services, [...buildImages(2), IMAGE])).rejects.toMatchObject({ kind });
    expect(await readLibraryState(services)).toEqual(EMPTY_LIBRARY);
  });

  it.each([
    'http://pbs.twimg.com/a.jpg',
    'https://pbs.twimg.com.other.example/a.jpg',
    'https://pbs.twimg.com@other.example/a.jpg',
    'https://nottwimg.com/a.jpg',
    'file:///a.jpg',
  ])('at %s is not requested', async url => {
    await expect(saveMedia(services, [{ ...IMAGE, urls: [url] }])).rejects.toMatchObject({
      kind: 'MediaUnavailable',
    });
    expect(countRequests(url)).toBe(0);
  });
});

describe('an optional image', () => {
  it('is the normal icon when the large icon is missing', async () => {
    fileStore.setResponses(LARGE_ICON_URL, { status: 404 });

    const post = await saveMedia(services, []);

    expect(fileStore.files.get(post.author.iconFileName).url).toBe(NORMAL_ICON_URL);
  });

  it.each([{ status: 404 }, { bytes: MAX_IMAGE_BYTES + 1 }])(
    'is omitted when every icon gives %j',
    async response => {
      fileStore.setResponses(LARGE_ICON_URL, response);
      fileStore.setResponses(NORMAL_ICON_URL, response);

      expect((await saveMedia(services, [])).author.iconFileName).toBeNull();
    },
  );

  it('is omitted when it is the missing thumbnail of a video', async () => {
    const video = buildVideo('a');
    fileStore.setResponses(video.thumbnailUrl, { status: 404 });

    expect((await saveMedia(services, [video])).media).toMatchObject([
      { state: 'saved', thumbnailFileName: null },
    ]);
  });
});

describe('parallel downloads', () => {
  it('request four images and an icon before any of them completes', async () => {
    const images = buildImages(4);
    const urls = [LARGE_ICON_URL, ...images.map(image => image.urls[0])];
    const resumeFunctions = urls.map(url => fileStore.pauseDownload(url));

    const saving = saveMedia(services, images);
    await waitUntil(() => fileStore.files.size === urls.length);
    resumeFunctions.forEach(resume => resume());
    await saving;

    expect(fileStore.requestedUrls).toEqual(urls);
  });

  it('are at most six', async () => {
    const images = buildImages(10);
    const resumeFunctions = images.map(image => fileStore.pauseDownload(image.urls[0]));

    const saving = saveRecord(
      services,
      buildRecord({ media: images, author: buildAuthor({ iconUrls: [] }) }),
    );
    await waitUntil(() => fileStore.files.size >= 6);
    const activeCount = fileStore.requestedUrls.length;
    resumeFunctions.forEach(resume => resume());
    await saving;

    expect(activeCount).toBe(6);
  });

  it('stop at the first failure, which is the one reported', async () => {
    const video = buildVideo('a');
    fileStore.pauseDownload(video.variants[0].url);
    fileStore.failDownload(ORIGINAL_URL, 'Timeout');

    const error = await saveMedia(services, [video, IMAGE]).catch(reason => reason);

    expect([error.kind, error.details]).toEqual(['Timeout', {}]);
  });

  it('report the record first and then each saved image', async () => {
    const imageCounts = new Set();

    await saveMedia(services, buildImages(3), {
      onProgress: progress => imageCounts.add(progress.savedImageCount),
    });

    expect([...imageCounts]).toEqual([0, 1, 2, 3]);
  });
});
