import { parseEmbedPost } from './embedPost';
import {
  buildEmbedCard,
  buildEmbedPhoto,
  buildEmbedPost,
  buildEmbedUser,
  POST_ID,
} from '../../test/support/xResponses';

describe('parseEmbedPost', () => {
  it('converts a text post', () => {
    expect(parseEmbedPost(buildEmbedPost())).toEqual({
      sourcePostId: POST_ID,
      sourceUrl: `https://x.com/mika_bakes/status/${POST_ID}`,
      author: {
        sourceAuthorId: '5001',
        handle: 'mika_bakes',
        name: 'Mika Arai',
        iconUrls: [
          'https://pbs.twimg.com/profile_images/1/mika_400x400.jpg',
          'https://pbs.twimg.com/profile_images/1/mika_normal.jpg',
        ],
      },
      text: 'Fresh bread',
      isTruncated: false,
      isTextOnly: false,
      postedAt: '2024-06-10T03:04:05.000Z',
      media: [],
      quote: null,
      pollChoices: [],
    });
  });

  it.each([
    ['a long post', { note_tweet: { id: 'note' } }],
    ['an Article', { article: { title: 'On rye', preview_text: 'Rye needs time' } }],
  ])('marks %s as truncated', (_description, fields) => {
    expect(parseEmbedPost(buildEmbedPost(fields)).isTruncated).toBe(true);
  });

  it("does not treat the author's own ellipsis as truncation", () => {
    expect(parseEmbedPost(buildEmbedPost({ text: 'Well…' })).isTruncated).toBe(false);
  });

  it('keeps the author, text and link of a quoted post, but not its media', () => {
    const quotedPost = buildEmbedPost({
      id_str: '21',
      text: 'Salt &amp; flour',
      user: buildEmbedUser({ name: 'Tom Reed', screen_name: 'tomreed' }),
      mediaDetails: [buildEmbedPhoto('a')],
    });

    expect(parseEmbedPost(buildEmbedPost({ quoted_tweet: quotedPost }))).toMatchObject({
      media: [],
      quote: {
        authorName: 'Tom Reed',
        authorHandle: 'tomreed',
        text: 'Salt & flour',
        sourceUrl: 'https://x.com/tomreed/status/21',
      },
    });
  });

  it('ignores the parent of a reply', () => {
    const parent = buildEmbedPost({ text: 'Parent', mediaDetails: [buildEmbedPhoto('a')] });

    expect(parseEmbedPost(buildEmbedPost({ parent }))).toEqual(parseEmbedPost(buildEmbedPost()));
  });

  it.each(['poll2choice_text_only', '1:poll_choice_images'])('reads the choices of %s', name => {
    const card = buildEmbedCard(name, {
      choice2_label: 'Wheat',
      choice1_label: 'Rye',
      choice1_count: '12',
    });

    expect(parseEmbedPost(buildEmbedPost({ card })).pollChoices).toEqual([
      { label: 'Rye', voteCount: 12 },
      { label: 'Wheat', voteCount: 0 },
    ]);
  });

  it.each([
    { card: 'poll' },
    { card: { name: 'poll2choice_text_only', binding_values: [null] } },
    { quoted_tweet: { __typename: 'TweetTombstone' } },
    { article: 7 },
    { note_tweet: null },
  ])('ignores the invalid optional part %j', fields => {
    expect(parseEmbedPost(buildEmbedPost(fields))).toEqual(parseEmbedPost(buildEmbedPost()));
  });

  it('accepts an author that has only a handle', () => {
    expect(parseEmbedPost(buildEmbedPost({ user: { screen_name: 'mika' } })).author).toEqual({
      sourceAuthorId: null,
      handle: 'mika',
      name: 'mika',
      iconUrls: [],
    });
  });

  it('derives the time from the id when created_at is invalid', () => {
    const post = buildEmbedPost({ id_str: '1585341984679469056', created_at: 'yesterday' });

    expect(parseEmbedPost(post).postedAt).toMatch(/^2022-10-26T18:45:58/);
  });

  it.each([
    ['id_str', { id_str: 20 }],
    ['text', { text: null }],
    ['user.screen_name', { user: {} }],
    ['created_at', { id_str: '20', created_at: undefined }],
  ])('names an invalid %s in the error', (fieldPath, fields) => {
    expect(() => parseEmbedPost(buildEmbedPost(fields))).toThrow(`invalid ${fieldPath}`);
  });
});
