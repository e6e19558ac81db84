import { parseOEmbedResponse } from './oEmbedEndpoint';
import { buildJsonResponse, buildOEmbed, POST_ID } from '../../test/support/xResponses';

function parseOEmbed(json, requestedPostId = POST_ID) {
  return parseOEmbedResponse(buildJsonResponse(json), requestedPostId);
}

describe('parseOEmbedResponse', () => {
  it('returns a text-only record with the time of the id', () => {
    expect(parseOEmbed(buildOEmbed())).toEqual({
      sourcePostId: POST_ID,
      sourceUrl: `https://x.com/mika_bakes/status/${POST_ID}`,
      author: { sourceAuthorId: null, handle: 'mika_bakes', name: 'Mika Arai', iconUrls: [] },
      text: 'Fresh bread',
      isTruncated: false,
      isTextOnly: true,
      postedAt: '2024-06-10T03:00:17.039Z',
      media: [],
      quote: null,
      pollChoices: [],
    });
  });

  it('uses the displayed day for an id from before November 2010', () => {
    expect(parseOEmbed(buildOEmbed('hi', '20'), '20').postedAt).toBe('2009-03-21T00:00:00.000Z');
  });

  it('prefers the id in the response to the requested id', () => {
    expect(parseOEmbed(buildOEmbed(), '21').sourcePostId).toBe(POST_ID);
  });

  it.each([
    ['one<br><br/>two', 'one\n\ntwo'],
    ['it&#39;s &lt;b&gt; &amp;lt;', "it's <b> &lt;"],
    ['<a href="https://twitter.com/b">@b</a> <a href="h">https://t.co/q</a>', '@b https://t.co/q'],
    ['Sunset <a href="https://t.co/m">pic.twitter.com/m</a>', 'Sunset'],
    ['<a href="https://t.co/m">pic.x.com/m</a>', ''],
  ])('reads the html %j as %j', (textHtml, text) => {
    expect(parseOEmbed(buildOEmbed(textHtml)).text).toBe(text);
  });

  it.each([
    ['It was…', true],
    ['It was… <a href="https://t.co/q">https://t.co/q</a>', true],
    ['It was… <a href="https://t.co/m">pic.twitter.com/m</a>', true],
    ['It was… fine', false],
    ['It was <a href="https://t.co/q">https://t.co/q</a>', false],
    ['', false],
  ])('reads the truncation of %j as %s', (textHtml, isTruncated) => {
    expect(parseOEmbed(buildOEmbed(textHtml)).isTruncated).toBe(isTruncated);
  });

  it.each([
    ['no html', { html: undefined }],
    ['no paragraph', { html: '<blockquote><a>March 21, 2009</a></blockquote>' }],
    ['no blockquote', { html: '<p>Sign in</p>' }],
    ['no handle', { author_url: 'https://twitter.com/' }],
    ['no date for an old id', { url: 'x.com/a/status/20', html: '<blockquote><p>hi</p>' }],
    ['deeply nested html', { html: `<blockquote><p>${'<b>'.repeat(500_000)}` }],
  ])('rejects a response with %s', (_description, fields) => {
    expect(() => parseOEmbed({ ...buildOEmbed(), ...fields })).toThrow(
      expect.objectContaining({ kind: 'UnexpectedResponse' }),
    );
  });
});
