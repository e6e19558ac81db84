import { createXPostSource } from './xPostSource';
import {
  buildEmbedPost,
  buildJsonResponse,
  buildOEmbed,
  buildTombstone,
  POST_ID,
} from '../../test/support/xResponses';
import { USER_AGENT } from '../domain/appVersion';
import { FETCH_TIMEOUT_MS, MAX_POST_RESPONSE_BYTES } from '../domain/limits';
import { SaveError } from '../domain/saveError';

const FORBIDDEN = { status: 403, body: '' };
const PRIVATE_NOTICE =
  'You’re unable to view this Post because this account owner limits who can view their Posts.';

function createHttpClient(...responses) {
  return { getText: jest.fn(async () => responses.shift()) };
}

function fetchPost(httpClient, signal?) {
  return createXPostSource(httpClient).fetch('mika_bakes', POST_ID, signal);
}

function delayResponse(delayMs, response) {
  return new Promise(resolve => setTimeout(resolve, delayMs, response));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the embed request', () => {
  it.each([
    ['20', '6dq1a2xwd93'],
    ['463440424141459456', '14fxvks611f'],
    ['1683920951807971329', '42y6zv7ufp'],
  ])('for id %s has the token %s and only a User-Agent header', async (postId, token) => {
    const httpClient = createHttpClient(buildJsonResponse(buildEmbedPost()));

    await createXPostSource(httpClient).fetch(null, postId);

    expect(httpClient.getText.mock.calls).toEqual([
      [
        `https://cdn.syndication.twimg.com/tweet-result?id=${postId}&lang=en&token=${token}`,
        { headers: { 'User-Agent': USER_AGENT }, timeoutMs: FETCH_TIMEOUT_MS },
      ],
    ]);
  });

  it.each([
    [PRIVATE_NOTICE, 'Private'],
    ['This Post was deleted by the Post author.', 'Deleted'],
    ['This Post is from an account that no longer exists.', 'Deleted'],
    ['This Post is from a suspended account.', 'Unavailable'],
    ['This Post is unavailable.', 'Unavailable'],
  ])('rejects the tombstone "%s" as %s', async (notice, kind) => {
    const httpClient = createHttpClient(buildJsonResponse(buildTombstone(notice)));

    await expect(fetchPost(httpClient)).rejects.toMatchObject({ kind });
  });

  it.each([
    [200, '{"__typename":"TweetTombstone","tombstone":{}}', 'Unavailable'],
    [200, '{"__typename":"TweetTombstone"}', 'Unavailable'],
    [200, '{}', 'UnexpectedResponse'],
    [200, 'null', 'UnexpectedResponse'],
    [200, '', 'UnexpectedResponse'],
    [200, '<html>Sign in to the Wi-Fi</html>', 'UnexpectedResponse'],
    [400, '', 'UnexpectedResponse'],
    [404, '<html>Nothing to see here</html>', 'NotFound'],
    [429, '', 'RateLimited'],
    [500, '', 'UnexpectedResponse'],
    [503, '<html>Over capacity</html>', 'UnexpectedResponse'],
  ])('rejects status %i with %j as %s, without a second request', async (status, body, kind) => {
    const httpClient = createHttpClient({ status, body });

    await expect(fetchPost(httpClient)).rejects.toMatchObject({ kind });
    expect(httpClient.getText).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['ASCII', 'a'.repeat(MAX_POST_RESPONSE_BYTES)],
    ['three-byte characters', '猫'.repeat(MAX_POST_RESPONSE_BYTES / 2)],
  ])('rejects a body of more than 2 MB of %s', async (_description, text) => {
    const httpClient = createHttpClient(buildJsonResponse(buildEmbedPost({ text })));

    await expect(fetchPost(httpClient)).rejects.toMatchObject({ kind: 'UnexpectedResponse' });
  });
});

describe('the oEmbed fallback', () => {
  it('returns a text-only record after a 403', async () => {
    const httpClient = createHttpClient(FORBIDDEN, buildJsonResponse(buildOEmbed()));

    expect(await fetchPost(httpClient)).toMatchObject({ text: 'Fresh bread', isTextOnly: true });
  });

  it.each([
    ['mika_bakes', 'mika_bakes'],
    [null, 'i'],
  ])('requests the post URL for the handle %s', async (handle, pathSegment) => {
    const httpClient = createHttpClient(FORBIDDEN, buildJsonResponse(buildOEmbed()));

    await createXPostSource(httpClient).fetch(handle, '20');

    expect(httpClient.getText.mock.calls[1][0]).toBe(
      `https://publish.x.com/oembed?url=https%3A%2F%2Fx.com%2F${pathSegment}%2Fstatus%2F20&omit_script=true&dnt=true`,
    );
  });

  it.each([
    [403, '{"error":"Sorry, you are not authorized to see this status."}', 'Unavailable'],
    [403, '{"error":"Blocked"}', 'Forbidden'],
    [403, '<html>Not authorized</html>', 'Forbidden'],
    [404, '', 'NotFound'],
    [429, '', 'RateLimited'],
    [502, '', 'UnexpectedResponse'],
    [200, '{}', 'UnexpectedResponse'],
  ])('rejects status %i with %j as %s', async (status, body, kind) => {
    const httpClient = createHttpClient(FORBIDDEN, { status, body });

    await expect(fetchPost(httpClient)).rejects.toMatchObject({ kind });
  });
});

describe('a failed request', () => {
  it.each([
    ['Offline', new Error('Network request failed')],
    ['Timeout', new SaveError('Timeout', 'No response')],
  ])('rejects as %s when the client rejects', async (kind, error) => {
    await expect(fetchPost({ getText: () => Promise.reject(error) })).rejects.toMatchObject({
      kind,
    });
  });

  it('times out when both requests together exceed the timeout', async () => {
    const getText = jest
      .fn()
      .mockImplementationOnce(() => delayResponse(15_000, FORBIDDEN))
      .mockImplementationOnce(() => delayResponse(6_000, buildJsonResponse(buildOEmbed())));

    const outcome = fetchPost({ getText }).catch(error => error);
    await jest.advanceTimersByTimeAsync(FETCH_TIMEOUT_MS);

    expect(await outcome).toMatchObject({ kind: 'Timeout' });
    expect(getText.mock.calls[1][1].timeoutMs).toBe(5_000);
  });

  it('is cancelled at once when the signal is aborted', async () => {
    const controller = new AbortController();

    const fetching = fetchPost({ getText: () => new Promise(() => {}) }, controller.signal);
    controller.abort();

    await expect(fetching).rejects.toMatchObject({ kind: 'Cancelled' });
  });

  it('is not sent when the signal is already aborted', async () => {
    const httpClient = createHttpClient();

    await expect(fetchPost(httpClient, AbortSignal.abort())).rejects.toMatchObject({
      kind: 'Cancelled',
    });
    expect(httpClient.getText).not.toHaveBeenCalled();
  });

  it('leaves no timer running', async () => {
    await expect(fetchPost(createHttpClient({ status: 404, body: '' }))).rejects.toThrow();

    expect(jest.getTimerCount()).toBe(0);
  });
});
