import { createTestServices } from '../../test/support/createTestServices';
import {
  EMPTY_LIBRARY,
  findInconsistencies,
  readLibraryState,
} from '../../test/support/libraryState';
import { buildGif, buildImage, buildRecord, buildVideo } from '../../test/support/records';
import { chooseLargestVariant, saveRecord } from '../../test/support/saveRecord';
import { waitUntil } from '../../test/support/waitUntil';
import { setAutoVideoLimit } from '../database/settings';
import { BYTES_PER_MB as MB } from '../domain/limits';

let services;
let fileStore;

beforeEach(async () => {
  services = await createTestServices();
  fileStore = services.fileStore;
});
afterEach(() => jest.restoreAllMocks());

async function saveAndListMedia(media, options?) {
  return (await saveRecord(services, buildRecord({ media }), options)).media;
}

function serveVideo(video, response) {
  fileStore.setResponses(video.variants[0].url, response);
  return video;
}

describe('the real size of a video', () => {
  it('is recorded instead of the estimate', async () => {
    const video = serveVideo(buildVideo('a', [78]), { bytes: 20 * MB });

    expect(
      await saveAndListMedia([video], { chooseVideoVariant: chooseLargestVariant }),
    ).toMatchObject([{ state: 'saved', bytes: 20 * MB, chosenVariantUrl: video.variants[0].url }]);
  });

  it.each([60 * MB, null])(
    'over the auto limit, announced as %s, saves only the thumbnail',
    async announcedBytes => {
      const video = serveVideo(buildVideo('a', [40]), { bytes: 60 * MB, announcedBytes });

      expect(await saveAndListMedia([video])).toMatchObject([
        { state: 'notSaved', skipReason: 'overAutoLimit', thumbnailFileName: expect.any(String) },
      ]);
      expect(await findInconsistencies(services)).toEqual([]);
    },
  );

  it('may exceed the auto limit when the user chose the variant', async () => {
    const video = serveVideo(buildVideo('a', [55]), { bytes: 60 * MB });

    expect(
      await saveAndListMedia([video], { chooseVideoVariant: chooseLargestVariant }),
    ).toMatchObject([{ state: 'saved', bytes: 60 * MB }]);
  });

  it.each([
    [501, 10_000, 'overCap'],
    [101, 300, 'overFreeSpace'],
  ])('of %i MB with %i MB free is %s even when chosen', async (sizeMb, freeMb, skipReason) => {
    const video = serveVideo(buildVideo('a', [80]), { bytes: sizeMb * MB, announcedBytes: null });
    fileStore.setFreeBytes(freeMb * MB);

    expect(
      await saveAndListMedia([video], { chooseVideoVariant: chooseLargestVariant }),
    ).toMatchObject([{ state: 'notSaved', skipReason }]);
  });

  it.each([
    [50, 'notSaved'],
    [null, 'saved'],
  ])('of 60 MB, for a GIF with the auto limit %s, gives the state %s', async (limitMb, state) => {
    await setAutoVideoLimit(services.database, limitMb);

    expect(await saveAndListMedia([serveVideo(buildGif('a'), { bytes: 60 * MB })])).toMatchObject([
      { isGif: true, state },
    ]);
  });
});

describe('several videos', () => {
  it('are prompted for in turn, each with its thumbnail', async () => {
    const videos = [buildVideo('a', [80]), buildVideo('b', [90])];
    const chooseVideoVariant = jest.fn(chooseLargestVariant);

    const media = await saveAndListMedia(videos, { chooseVideoVariant });

    expect(chooseVideoVariant.mock.calls).toMatchObject([
      [{ videoIndex: 0, videoCount: 2, thumbnailFileName: media[0].thumbnailFileName }],
      [{ videoIndex: 1, videoCount: 2, thumbnailFileName: media[1].thumbnailFileName }],
    ]);
  });

  it('share the free space', async () => {
    fileStore.setFreeBytes(270 * MB);

    const media = await saveAndListMedia([buildVideo('a', [40]), buildVideo('b', [40])]);

    expect(media.map(item => item.skipReason)).toEqual([null, 'overFreeSpace']);
  });

  it('reuse the space of an aborted download', async () => {
    fileStore.setFreeBytes(240 * MB);
    const videos = [
      serveVideo(buildVideo('a', [10]), { bytes: 45 * MB, announcedBytes: null }),
      serveVideo(buildVideo('b', [10]), { bytes: 10 * MB }),
    ];

    expect((await saveAndListMedia(videos)).map(item => item.state)).toEqual(['notSaved', 'saved']);
  });
});

describe('a video transfer', () => {
  it.each([
    [{ errorKind: 'Offline' }, 'Offline'],
    [{ status: 404 }, 'MediaUnavailable'],
    [{ bytes: 10, announcedBytes: 20 }, 'Offline'],
  ])(
    'that fails with %j saves nothing and is reported as a video failure',
    async (response, kind) => {
      const media = [buildImage('a'), serveVideo(buildVideo('b'), response)];

      await expect(saveAndListMedia(media)).rejects.toMatchObject({
        kind,
        details: { isVideoFailure: true },
      });
      expect(await readLibraryState(services)).toEqual(EMPTY_LIBRARY);
    },
  );

  it('that is cancelled is not a video failure', async () => {
    const video = buildVideo('a');
    const controller = new AbortController();
    fileStore.pauseDownload(video.variants[0].url);

    const saving = saveAndListMedia([video], { signal: controller.signal });
    await waitUntil(() => fileStore.files.size === 3);
    controller.abort();

    await expect(saving).rejects.toMatchObject({
      kind: 'Cancelled',
      details: { isVideoFailure: false },
    });
  });

  it('is not started with skipVideos', async () => {
    const video = buildVideo('a');

    const media = await saveAndListMedia([video], { skipVideos: true });

    expect(media).toMatchObject([{ state: 'notSaved', variants: video.variants }]);
    expect(fileStore.requestedUrls).not.toContain(video.variants[0].url);
  });

  it('is not prompted for when an image fails', async () => {
    const image = buildImage('a');
    const chooseVideoVariant = jest.fn();
    fileStore.failDownload(image.urls[0]);

    await expect(
      saveAndListMedia([buildVideo('b', [80]), image], { chooseVideoVariant }),
    ).rejects.toThrow();

    expect(chooseVideoVariant).not.toHaveBeenCalled();
  });

  it('reports the estimate, then the announced size at most ten times a second', async () => {
    const video = buildVideo('a', [10]);
    const { download } = fileStore;
    const clock = jest.spyOn(Date, 'now').mockReturnValue(1_000);
    fileStore.download = request => {
      for (let elapsedMs = 1; request.url.endsWith('.mp4') && elapsedMs <= 1_000; elapsedMs++) {
        clock.mockReturnValue(1_000 + elapsedMs);
        request.onProgress({ receivedBytes: elapsedMs, announcedBytes: 1_000 });
      }
      return download(request);
    };
    const updates = new Set();

    await saveAndListMedia([video], {
      onProgress: progress => progress.video && updates.add(progress.video),
    });

    expect([...updates].map(update => update.expectedBytes)).toEqual([
      10 * MB,
      ...Array(8).fill(1_000),
    ]);
  });
});
