import { parseEmbedPost } from './embedPost';
import {
  buildEmbedCard,
  buildEmbedPhoto,
  buildEmbedPost,
  buildEmbedVideo,
} from '../../test/support/xResponses';

function parseMedia(...mediaDetails) {
  return parseEmbedPost(buildEmbedPost({ mediaDetails })).media;
}

function buildUnifiedCard(cardJson) {
  return buildEmbedCard('unified_card', { unified_card: JSON.stringify(cardJson) });
}

describe('the media of an embed post', () => {
  it('keeps the order of mixed media', () => {
    const media = parseMedia(buildEmbedVideo('a'), buildEmbedPhoto('b'), buildEmbedVideo('c'));

    expect(media.map(item => item.kind)).toEqual(['video', 'image', 'video']);
  });

  it('includes all of four images', () => {
    expect(parseMedia(...['a', 'b', 'c', 'd'].map(name => buildEmbedPhoto(name)))).toHaveLength(4);
  });

  it('describes an image by its original size, then its large size', () => {
    expect(parseMedia(buildEmbedPhoto('a', { ext_alt_text: 'A loaf' }))).toEqual([
      {
        kind: 'image',
        width: 1600,
        height: 1200,
        altText: 'A loaf',
        urls: [
          'https://pbs.twimg.com/media/a.jpg?name=orig',
          'https://pbs.twimg.com/media/a.jpg?name=large',
        ],
      },
    ]);
  });

  it('replaces the size in an image URL that has a query', () => {
    const url = 'https://pbs.twimg.com/media/a?format=png&name=small';

    const [image] = parseMedia(buildEmbedPhoto('a', { media_url_https: url }));

    expect(image.urls[0]).toBe('https://pbs.twimg.com/media/a?format=png&name=orig');
  });

  it('keeps an image whose alt text and dimensions are invalid', () => {
    const photo = buildEmbedPhoto('a', { ext_alt_text: 7, original_info: { width: 0 } });

    expect(parseMedia(photo)).toMatchObject([{ altText: null, width: 1280, height: 720 }]);
  });

  it('lists the MP4 variants by descending bitrate, with resolution and estimate', () => {
    const [video] = parseMedia(buildEmbedVideo('a'));

    expect(video.variants).toMatchObject([
      { width: 1280, height: 720, estimatedBytes: 2_720_000 },
      { width: 640, height: 360, estimatedBytes: 1_040_000 },
      { width: 480, height: 270, estimatedBytes: 320_000 },
    ]);
  });

  it('gives a GIF one variant without an estimate', () => {
    const url = 'https://video.twimg.com/tweet_video/a.mp4';
    const gif = buildEmbedVideo('a', {
      type: 'animated_gif',
      video_info: { variants: [{ content_type: 'video/mp4', bitrate: 0, url }] },
    });

    expect(parseMedia(gif)).toMatchObject([
      {
        isGif: true,
        durationMs: null,
        variants: [{ url, width: 1920, height: 1080, estimatedBytes: null }],
      },
    ]);
  });

  it('keeps the thumbnail of a video without variants', () => {
    expect(parseMedia(buildEmbedVideo('a', { video_info: undefined }))).toMatchObject([
      { kind: 'video', thumbnailUrl: 'https://pbs.twimg.com/video_thumb/a.jpg', variants: [] },
    ]);
  });

  it('includes the video of a unified card', () => {
    const card = buildUnifiedCard({ media_entities: { '13_1': buildEmbedVideo('a') } });

    expect(parseEmbedPost(buildEmbedPost({ card })).media).toMatchObject([{ kind: 'video' }]);
  });

  it.each([
    ['mediaDetails is null', { mediaDetails: null, photos: [] }],
    ['a unified card has no media', { card: buildUnifiedCard({}) }],
    ['the card is a link preview', { card: buildEmbedCard('summary', { title: 'Rye' }) }],
  ])('is complete and empty when %s', (_description, fields) => {
    expect(parseEmbedPost(buildEmbedPost(fields))).toMatchObject({ isTextOnly: false, media: [] });
  });

  it.each([
    ['an item has an unknown type', { mediaDetails: [buildEmbedPhoto('a'), { type: 'model3d' }] }],
    ['an item has no URL', { mediaDetails: [buildEmbedPhoto('a', { media_url_https: null })] }],
    ['mediaDetails is not an array', { mediaDetails: { first: buildEmbedPhoto('a') } }],
    ['there are 1,000 items', { mediaDetails: Array(1_000).fill(buildEmbedPhoto('a')) }],
    ['only entities lists media', { entities: { media: [{ url: 'https://t.co/m' }] } }],
    ['only photos lists media', { photos: [{ url: 'https://pbs.twimg.com/media/a.jpg' }] }],
    ['only video lists media', { video: { variants: [] } }],
    ['a unified card is not JSON', { card: buildEmbedCard('unified_card', { unified_card: '{' }) }],
  ])('makes the record text only when %s', (_description, fields) => {
    expect(parseEmbedPost(buildEmbedPost(fields))).toMatchObject({
      text: 'Fresh bread',
      isTextOnly: true,
      media: [],
    });
  });
});
