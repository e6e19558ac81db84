import { parseEmbedPost } from './embedPost';
import { buildEmbedPost } from '../../test/support/xResponses';

function parseText(fields) {
  return parseEmbedPost(buildEmbedPost(fields)).text;
}

function buildUrlEntities(expandedUrlByLink) {
  return {
    urls: Object.entries(expandedUrlByLink).map(([url, expandedUrl]) => ({
      url,
      expanded_url: expandedUrl,
    })),
  };
}

describe('the text of an embed post', () => {
  it.each([[{}], [[]], [null], [undefined], [{ urls: null, media: {} }], [{ urls: [null, {}] }]])(
    'is read when entities is %j',
    entities => {
      expect(parseText({ text: 'hi', entities })).toBe('hi');
    },
  );

  it('has character references decoded once', () => {
    expect(parseText({ text: 'a &gt; b &amp;lt;' })).toBe('a > b &lt;');
  });

  it('is sliced before it is decoded', () => {
    expect(parseText({ text: 'A &amp; B https://t.co/m', display_text_range: [0, 9] })).toBe(
      'A & B',
    );
  });

  it('is sliced by UTF-16 code units', () => {
    expect(parseText({ text: '🍞🍞 ok https://t.co/m', display_text_range: [0, 7] })).toBe(
      '🍞🍞 ok',
    );
  });

  it('omits only the automatic mentions of a reply', () => {
    expect(parseText({ text: '@a @b hi', display_text_range: [3, 8] })).toBe('@b hi');
  });

  it('is not cut by a range that ends inside the words', () => {
    expect(parseText({ text: '@a fresh bread', display_text_range: [3, 11] })).toBe('fresh bread');
  });

  it('is empty for a media-only post', () => {
    expect(parseText({ text: 'https://t.co/m', display_text_range: [0, 0] })).toBe('');
  });

  it.each([[undefined], [[2]], [[4, 1]], [[-1, 2]], ['0,2']])(
    'is whole when the range is %j',
    range => {
      expect(parseText({ text: 'whole', display_text_range: range })).toBe('whole');
    },
  );

  it.each(['https://a.example/$&', 'https://a.example/?a=1&amp;b=2', 'https://t.co/q2'])(
    'has a link expanded literally to %s',
    expandedUrl => {
      const entities = buildUrlEntities({
        'https://t.co/q': expandedUrl,
        'https://t.co/q2': 'https://b.example',
      });

      expect(parseText({ text: 'see https://t.co/q now', entities })).toBe(
        `see ${expandedUrl} now`,
      );
    },
  );

  it('distinguishes a link from a longer one with the same prefix', () => {
    const entities = buildUrlEntities({
      'https://t.co/a': 'https://one.example',
      'https://t.co/ab': 'https://two.example',
    });

    expect(parseText({ text: 'https://t.co/ab https://t.co/a', entities })).toBe(
      'https://two.example https://one.example',
    );
  });

  it('keeps a link that has no expansion', () => {
    const entities = buildUrlEntities({ 'https://t.co/q': null });

    expect(parseText({ text: 'see https://t.co/q', entities })).toBe('see https://t.co/q');
  });

  it('omits a media link inside the range, even when it is also a URL entity', () => {
    const entities = {
      ...buildUrlEntities({ 'http://t.co/m': 'https://x.com/b/status/21/video/1' }),
      media: [{ url: 'http://t.co/m' }],
    };

    expect(parseText({ text: 'Sunset http://t.co/m', entities })).toBe('Sunset');
  });

  it('is the title, a blank line and the preview for an Article', () => {
    const article = { title: 'On rye', preview_text: 'Rye needs time' };

    expect(parseText({ text: 'https://t.co/a', article })).toBe('On rye\n\nRye needs time');
  });

  it("keeps the author's comment before an Article", () => {
    const article = { title: 'On rye' };

    expect(parseText({ text: 'New essay', article })).toBe('New essay\n\nOn rye');
  });
});
