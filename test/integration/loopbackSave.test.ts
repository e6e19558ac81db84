import { randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { buildEmbedUrl } from '../../src/api/embedEndpoint';
import { buildOEmbedUrl } from '../../src/api/oEmbedEndpoint';
import { countRows } from '../../src/database/sql';
import { USER_AGENT } from '../../src/domain/appVersion';
import { deletePosts } from '../../src/mediaFiles/deletion';
import { retryFullCopy } from '../../src/save/retryFullCopy';
import { skipVideo } from '../../src/save/saveOptions';
import { savePost } from '../../src/save/savePost';
import { createAndroidSqlConnection } from '../support/androidSqlConnection';
import { createLoopbackServices } from '../support/createLoopbackServices';
import { getStorageTotal } from '../support/libraryState';
import { respondWith, startLoopbackServer } from '../support/loopbackServer';
import {
  buildEmbedPhoto,
  buildEmbedPost,
  buildEmbedVideo,
  buildOEmbed,
  POST_ID,
} from '../support/xResponses';

const EMBED_URL = buildEmbedUrl(POST_ID);
const ICON_URL = 'https://pbs.twimg.com/profile_images/1/mika_400x400.jpg';
const THUMBNAIL_URL = 'https://pbs.twimg.com/video_thumb/clip.jpg';
const VIDEO_URL = 'https://video.twimg.com/clip/vid/avc1/1280x720/clip.mp4?tag=12';
const getImageUrl = (name, size = 'orig') => `https://pbs.twimg.com/media/${name}.jpg?name=${size}`;

let server;
let services;

beforeEach(async () => {
  server = await startLoopbackServer();
  services = await createLoopbackServices(server, createAndroidSqlConnection());
});

afterEach(async () => {
  await server.close();
  await services.deleteMediaDirectory();
});

function servePost(...mediaDetails) {
  server.setRoute(EMBED_URL, respondWith(JSON.stringify(buildEmbedPost({ mediaDetails }))));
}

function serveTextOnlyPost() {
  server.setRoute(EMBED_URL, respondWith('', 403));
  server.setRoute(
    buildOEmbedUrl('mika_bakes', POST_ID),
    respondWith(JSON.stringify(buildOEmbed())),
  );
}

/** Serves random bytes and returns them as hexadecimal text. */
function serveFile(url, byteCount = 5_000) {
  const bytes = randomBytes(byteCount);
  server.setRoute(url, respondWith(bytes));
  return bytes.toString('hex');
}

function readSavedFile(fileName) {
  return readFile(join(services.mediaDirectory, fileName), 'hex');
}

function saveServedPost(options = {}) {
  const link = `https://x.com/mika_bakes/status/${POST_ID}?s=20`;
  return savePost(services, link, { chooseVideoVariant: skipVideo, ...options });
}

async function expectEmptyLibrary() {
  expect(await readdir(services.mediaDirectory)).toEqual([]);
  expect(await countRows(services.database, 'posts')).toBe(0);
  expect(await countRows(services.database, 'pending_files')).toBe(0);
}

describe('a save over HTTP', () => {
  it('stores the bytes that the server sent', async () => {
    servePost(buildEmbedPhoto('a'), buildEmbedVideo('clip'));
    const expectedFiles = [
      serveFile(ICON_URL),
      serveFile(getImageUrl('a')),
      serveFile(THUMBNAIL_URL),
      serveFile(VIDEO_URL, 1_000_000),
    ];

    const { author, media } = await saveServedPost();

    const [image, video] = media;
    const fileNames = [
      author.iconFileName,
      image.fileName,
      video.thumbnailFileName,
      video.fileName,
    ];
    expect(await Promise.all(fileNames.map(readSavedFile))).toEqual(expectedFiles);
    expect(await getStorageTotal(services.database)).toBe(1_015_000);
  });

  it('takes two request rounds for four images and an icon', async () => {
    const names = ['a', 'b', 'c', 'd'];
    const fileUrls = [ICON_URL, ...names.map(name => getImageUrl(name))];
    servePost(...names.map(name => buildEmbedPhoto(name)));
    // No file is sent until all five have been requested.
    const heldResponses = [];
    for (const url of fileUrls) {
      server.setRoute(url, response => {
        if (heldResponses.push(response) === fileUrls.length) {
          heldResponses.forEach(respondWith('bytes'));
        }
      });
    }

    await saveServedPost();

    expect(server.requests).toHaveLength(1 + fileUrls.length);
  });

  it('identifies the app and sends no cookie or origin', async () => {
    servePost();

    await saveServedPost();

    expect(server.requests[0].headers).toEqual({
      'user-agent': USER_AGENT,
      host: expect.any(String),
      connection: expect.any(String),
    });
  });

  it('stores the large image, sent without a Content-Length, when the original is missing', async () => {
    servePost(buildEmbedPhoto('a'));
    server.setRoute(getImageUrl('a', 'large'), response => {
      response.write('ab', 'hex');
      response.end('cd', 'hex');
    });

    const { media } = await saveServedPost();

    expect(await readSavedFile(media[0].fileName)).toBe('abcd');
    expect(await readdir(services.mediaDirectory)).toEqual([media[0].fileName]);
  });

  it('is text only after a 403', async () => {
    serveTextOnlyPost();

    expect((await saveServedPost()).isTextOnly).toBe(true);
  });

  it('is completed by a retry once the embed endpoint responds', async () => {
    serveTextOnlyPost();
    const textOnlyPost = await saveServedPost();
    servePost(buildEmbedPhoto('a'));
    const expectedImage = serveFile(getImageUrl('a'));

    const post = await retryFullCopy(services, textOnlyPost.id, { chooseVideoVariant: skipVideo });

    expect(post.isTextOnly).toBe(false);
    expect(await readSavedFile(post.media[0].fileName)).toBe(expectedImage);
  });

  it('leaves no file once the post is deleted', async () => {
    servePost(buildEmbedVideo('clip'));
    [ICON_URL, THUMBNAIL_URL, VIDEO_URL].forEach(url => serveFile(url));

    await deletePosts(services, [(await saveServedPost()).id]);

    await expectEmptyLibrary();
  });
});

describe('a failed save over HTTP leaves nothing', () => {
  const sendPartialBody = (response, onSent?) =>
    response.writeHead(200, { 'Content-Length': 8 }).write('half', onSent);

  beforeEach(() => {
    servePost(buildEmbedPhoto('a'), buildEmbedPhoto('b'));
    [ICON_URL, getImageUrl('a')].forEach(url => serveFile(url));
  });

  it.each([
    ['a Wi-Fi login page', EMBED_URL, respondWith('<html>Sign in</html>'), 'UnexpectedResponse'],
    ['a reset connection', EMBED_URL, response => response.destroy(), 'Offline'],
    ['an empty image', getImageUrl('b'), respondWith(''), 'MediaUnavailable'],
    [
      'a short image',
      getImageUrl('b'),
      response => sendPartialBody(response, () => response.destroy()),
      'Offline',
    ],
  ])('after %s', async (_description, url, handler, kind) => {
    server.setRoute(url, handler);

    await expect(saveServedPost()).rejects.toMatchObject({ kind });

    await expectEmptyLibrary();
  });

  it.each([
    ['never responds', () => {}],
    ['stalls in the body', sendPartialBody],
  ])('after the 20 s timeout when the server %s', async (_description, handler) => {
    server.setRoute(getImageUrl('b'), handler);
    const { download } = services.fileStore;
    services.fileStore.download = jest.fn(request => download({ ...request, idleTimeoutMs: 100 }));

    await expect(saveServedPost()).rejects.toMatchObject({ kind: 'Timeout' });

    expect(services.fileStore.download.mock.lastCall[0].idleTimeoutMs).toBe(20_000);
    await expectEmptyLibrary();
  });

  it('after a cancel during a download', async () => {
    const controller = new AbortController();
    server.setRoute(getImageUrl('b'), response =>
      sendPartialBody(response, () => controller.abort()),
    );

    await expect(saveServedPost({ signal: controller.signal })).rejects.toMatchObject({
      kind: 'Cancelled',
    });

    await expectEmptyLibrary();
  });
});
