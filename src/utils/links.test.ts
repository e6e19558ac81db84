import { removeUrlSchemes, splitByLinks } from './links';

const getLinks = text =>
  splitByLinks(text)
    .filter(segment => segment.isLink)
    .map(segment => segment.text);

describe('splitByLinks', () => {
  it('returns the links and the text between them in order', () => {
    expect(splitByLinks('http://a.example, then HTTPS://b.example/?q=1#top.')).toEqual([
      { text: 'http://a.example', isLink: true },
      { text: ', then ', isLink: false },
      { text: 'HTTPS://b.example/?q=1#top', isLink: true },
      { text: '.', isLink: false },
    ]);
  });

  it.each([
    'Really https://a.example/p?!',
    '(see https://a.example/p).',
    '[https://a.example/p]',
    '"https://a.example/p"',
    '<https://a.example/p>',
    'これhttps://a.example/pを見て',
  ])('leaves the surrounding sentence out of the link in %s', text => {
    expect(getLinks(text)).toEqual(['https://a.example/p']);
  });

  it.each(['https://a.example/Rye_(grain)', 'https://a.example/?ids[]'])(
    'keeps the balanced brackets of %s',
    url => {
      expect(getLinks(`(${url})`)).toEqual([url]);
    },
  );

  it.each(['ftp://a.example', 'file:///a', 'tel:110', 'a.example/p', 'https://', 'https://...'])(
    'finds no link in %s',
    text => {
      expect(getLinks(text)).toEqual([]);
    },
  );
});

describe('removeUrlSchemes', () => {
  it('removes the scheme of each link, but not one inside a link', () => {
    expect(removeUrlSchemes('http://a.example https://b.example/?to=https://c.example')).toBe(
      'a.example b.example/?to=https://c.example',
    );
  });
});
