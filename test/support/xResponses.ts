import type { HttpResponse } from '../../src/services/httpClient';

/** Builders of made-up responses in the shapes that X's embed and oEmbed endpoints return. */

type Fields = Record<string, unknown>;

export const POST_ID = '1800000000000000001';

export function buildJsonResponse(json: unknown, status = 200): HttpResponse {
  return { status, body: JSON.stringify(json) };
}

export function buildEmbedUser(overrides: Fields = {}) {
  return {
    id_str: '5001',
    name: 'Mika Arai',
    screen_name: 'mika_bakes',
    profile_image_url_https: 'https://pbs.twimg.com/profile_images/1/mika_normal.jpg',
    ...overrides,
  };
}

export function buildEmbedPost(overrides: Fields = {}) {
  const text = overrides.text ?? 'Fresh bread';
  return {
    __typename: 'Tweet',
    id_str: POST_ID,
    created_at: '2024-06-10T03:04:05.000Z',
    text,
    display_text_range: [0, String(text).length],
    entities: {},
    user: buildEmbedUser(),
    ...overrides,
  };
}

export function buildEmbedPhoto(name: string, overrides: Fields = {}) {
  return {
    type: 'photo',
    media_url_https: `https://pbs.twimg.com/media/${name}.jpg`,
    original_info: { width: 1600, height: 1200 },
    ...overrides,
  };
}

/** A 10-second video whose variants are estimated at 0.32, 2.72 and 1.04 MB, in that order. */
export function buildEmbedVideo(name: string, overrides: Fields = {}) {
  const buildMp4Variant = (resolution: string, bitrate: number) => ({
    content_type: 'video/mp4',
    bitrate,
    url: `https://video.twimg.com/${name}/vid/avc1/${resolution}/clip.mp4?tag=12`,
  });
  return {
    type: 'video',
    media_url_https: `https://pbs.twimg.com/video_thumb/${name}.jpg`,
    original_info: { width: 1920, height: 1080 },
    video_info: {
      duration_millis: 10_000,
      variants: [
        { content_type: 'application/x-mpegURL', url: `https://video.twimg.com/${name}/list.m3u8` },
        buildMp4Variant('480x270', 256_000),
        buildMp4Variant('1280x720', 2_176_000),
        buildMp4Variant('640x360', 832_000),
      ],
    },
    ...overrides,
  };
}

export function buildEmbedCard(name: string, stringValues: Record<string, string>) {
  const entries = Object.entries(stringValues).map(([key, value]) => [
    key,
    { type: 'STRING', string_value: value },
  ]);
  return { name, url: 'https://t.co/card', binding_values: Object.fromEntries(entries) };
}

export function buildTombstone(notice: string) {
  return { __typename: 'TweetTombstone', tombstone: { text: { text: `${notice} Learn more` } } };
}

export function buildOEmbed(textHtml = 'Fresh bread', postId = POST_ID) {
  const url = `https://twitter.com/mika_bakes/status/${postId}`;
  return {
    url,
    author_name: 'Mika Arai',
    author_url: 'https://twitter.com/mika_bakes',
    html:
      `<blockquote class="twitter-tweet"><p lang="en" dir="ltr">${textHtml}</p>` +
      `&mdash; Mika Arai (@mika_bakes) <a href="${url}">March 21, 2009</a></blockquote>\n`,
  };
}
