import fc from 'fast-check';

import { parseEmbedResponse } from './embedEndpoint';
import { parseOEmbedResponse } from './oEmbedEndpoint';
import {
  buildEmbedCard,
  buildEmbedPhoto,
  buildEmbedPost,
  buildEmbedVideo,
  buildJsonResponse,
  buildOEmbed,
  POST_ID,
} from '../../test/support/xResponses';
import { SaveError } from '../domain/saveError';

const FULL_EMBED_POST = buildEmbedPost({
  text: 'see https://t.co/q https://t.co/m',
  entities: {
    urls: [{ url: 'https://t.co/q', expanded_url: 'https://a.example' }],
    media: [{ url: 'https://t.co/m' }],
  },
  mediaDetails: [buildEmbedPhoto('a', { ext_alt_text: 'A loaf' }), buildEmbedVideo('b')],
  quoted_tweet: buildEmbedPost(),
  card: buildEmbedCard('poll2choice_text_only', { choice1_label: 'Rye', choice1_count: '1' }),
  article: { title: 'On rye', preview_text: 'Rye needs time' },
});

const parseOEmbed = response => parseOEmbedResponse(response, POST_ID);

function listPaths(json) {
  if (typeof json !== 'object') {
    return [];
  }
  return Object.keys(json).flatMap(key => [
    [key],
    ...listPaths(json[key]).map(path => [key, ...path]),
  ]);
}

function replaceAtPath(json, [key, ...remainingKeys], value) {
  const copy = Array.isArray(json) ? [...json] : { ...json };
  copy[key] = remainingKeys.length > 0 ? replaceAtPath(json[key], remainingKeys, value) : value;
  return copy;
}

function expectRecordOrSaveError(parseResponse, response) {
  let record;
  try {
    record = parseResponse(response);
  } catch (error) {
    expect(error).toBeInstanceOf(SaveError);
    return;
  }
  expect(record.sourceUrl).toMatch(/^https:\/\/x\.com\/\w+\/status\/\d+$/);
  expect(typeof record.text).toBe('string');
  expect(new Date(record.postedAt).toISOString()).toBe(record.postedAt);
}

describe.each([
  ['parseEmbedResponse', parseEmbedResponse, FULL_EMBED_POST],
  ['parseOEmbedResponse', parseOEmbed, buildOEmbed()],
])('%s returns a record or throws a SaveError', (_name, parseResponse, validJson) => {
  it('for any status and body', () => {
    const response = fc.record({
      status: fc.oneof(fc.constant(200), fc.integer({ min: 0, max: 599 })),
      body: fc.oneof(fc.string({ unit: 'binary' }), fc.json()),
    });

    fc.assert(
      fc.property(response, value => expectRecordOrSaveError(parseResponse, value)),
      { seed: 1, numRuns: 300 },
    );
  });

  it('for any value in any field', () => {
    const path = fc.constantFrom(...listPaths(validJson));

    fc.assert(
      fc.property(path, fc.option(fc.jsonValue(), { nil: undefined }), (keys, value) => {
        const response = buildJsonResponse(replaceAtPath(validJson, keys, value));
        expectRecordOrSaveError(parseResponse, response);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  // Quadratic parsing of 300,000 characters would take minutes for each field.
  it.each([' ', '&', '&#', '/1', '_normal', '…https://t.co/', '<a '])(
    'for a long run of %j in any string field',
    unit => {
      const longText = `${unit.repeat(300_000 / unit.length)} !`;
      const stringPaths = listPaths(validJson).filter(
        keys => typeof keys.reduce((json, key) => json[key], validJson) === 'string',
      );

      for (const keys of stringPaths) {
        const json = { ...replaceAtPath(validJson, keys, longText), display_text_range: null };
        expectRecordOrSaveError(parseResponse, buildJsonResponse(json));
      }
    },
  );
});
