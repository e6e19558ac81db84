import { MAX_FULL_TEXT_LENGTH } from './limits';
import { matchesPartialText } from './partialText';

describe('matchesPartialText', () => {
  it.each([
    ['other whitespace', 'one two', 'one\n\n two three'],
    ['equal text', 'one two', 'one two'],
    ['a cut inside Japanese text', '今日は晴れ\n明日', '今日は晴れ明日は雨'],
    ['another case and width', 'Recipe ラーメン', 'ｒｅｃｉｐｅ ﾗｰﾒﾝ です'],
    ['invisible characters', 'one two', '\uFEFFone\u200B two three'],
    ['a trailing ellipsis', 'one two…', 'one two three'],
    ['a trailing ellipsis and link', 'one two… https://t.co/abc', 'one two three'],
    [
      'a shortened link',
      'read https://a.example/long/path now',
      'read a.example/long/p… now and more',
    ],
    ['an expanded link', 'read https://t.co/abc now', 'read https://a.example/path now and more'],
    [
      'a link that touches Japanese',
      '詳細はhttps://a.example/xyを見て',
      '詳細は a.example/x… を見て。続き',
    ],
    [
      'line breaks in a link',
      'read https://a.example/long/path now',
      'read https://\na.example/lo\nng/path\n… now!',
    ],
    ['a sentence without a space after it', 'It rose.', 'It rose.Then it fell.'],
    ['a leading mention and no emoji', 'ready 🚀 set', '@bob ready set go'],
    ['no leading mention', '@bob ready', 'ready set'],
    ['no flags, skin tones or keycaps', '1️⃣ go 🇯🇵 👩🏽‍🚀 now', 'go now please'],
    ['only emoji saved', '🚀 🚀', '🚀\n🚀 lift-off'],
    ['only a link saved', 'https://a.example/x', 'https://a.example/x is the source'],
  ])('accepts %s', (_description, partialText, fullText) => {
    expect(matchesPartialText(partialText, fullText)).toBe(true);
  });

  it.each([
    ['a shorter text', 'one two', 'one'],
    ['a text that only contains the saved text', 'one two', 'two one two'],
    ['an empty text', 'one two', ''],
    ['whitespace for an empty saved text', '', ' \n'],
    ['other digits', 'step 1 of 3', 'step 2 of 3 and more'],
    ['another mention after the start', 'hi @bob there', 'hi @eve there and more'],
    ['words in place of a link', 'read https://a.example/x now', 'read something else now'],
    [
      'other Japanese after a link',
      '詳細はhttps://a.example/xを見て',
      '詳細はhttps://a.example/x別の話',
    ],
    ['any other text when only emoji are saved', '🚀', 'unrelated'],
    ['any other text when only a link is saved', 'https://a.example/x', 'unrelated'],
  ])('rejects %s', (_description, partialText, fullText) => {
    expect(matchesPartialText(partialText, fullText)).toBe(false);
  });

  it.each(['a', 'a.', '1.', '@a ', ' ', 'http'])('terminates on a maximal run of %j', unit => {
    const fullText = unit.repeat(MAX_FULL_TEXT_LENGTH / unit.length);

    expect(matchesPartialText('one two', fullText)).toBe(false);
  });
});
