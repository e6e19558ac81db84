import fc from 'fast-check';

import { MAX_FULL_TEXT_LENGTH } from './limits';
import { createExcerpt, splitByMatches } from './searchMatches';
import { parseSearchTerms } from './searchText';

/** Returns `text` with each match in square brackets. */
function markMatches(text, query) {
  return splitByMatches(text, parseSearchTerms(query))
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

const getExcerpt = (text, query) => createExcerpt(text, parseSearchTerms(query));

describe('splitByMatches', () => {
  it.each([
    ['every occurrence of every term', 'Rye, salt, rye', 'rye salt', '[Rye], [salt], [rye]'],
    ['overlapping terms as one match', 'sourdough', 'sourd dough', '[sourdough]'],
    ['nothing without terms', 'Rye', '', 'Rye'],
    ['full-width letters', 'a Ｒｅｃｉｐｅ', 'reci', 'a [Ｒｅｃｉ]ｐｅ'],
    ['half-width kana with their voicing marks', 'ｶﾞｲﾄﾞのﾊﾟﾝ屋', 'パン', 'ｶﾞｲﾄﾞの[ﾊﾟﾝ]屋'],
    ['a word after an ß', 'Große Straße 5', 'strasse', 'Große [Straße] 5'],
    ['a whole ß when the term ends inside it', 'Straße', 'stras', '[Straß]e'],
    ['a whole ligature when the term is inside it', '㈱月見', '株', '[㈱]月見'],
    ['astral letters', '🍞 𝐁𝐨𝐥𝐝 move', 'bold', '🍞 [𝐁𝐨𝐥𝐝] move'],
    ['an emoji with its variation selector', 'I ❤\uFE0F rye', '❤', 'I [❤\uFE0F] rye'],
    ['an emoji with its skin tone', 'ok 👍🏽!', '👍', 'ok [👍🏽]!'],
    ['a whole emoji sequence from its first part', 'a 👩‍🍳 b', '👩', 'a [👩‍🍳] b'],
    ['a whole emoji sequence from its last part', 'a 👩‍🍳 b', '🍳', 'a [👩‍🍳] b'],
  ])('marks %s', (_description, text, query, expectedText) => {
    expect(markMatches(text, query)).toBe(expectedText);
  });

  it('neither loses nor repeats any part of the text', () => {
    const unit = fc.constantFrom(...'sSß㈱()ｶﾞ…. 👩🏽\u200D\u200B\u0301');

    fc.assert(
      fc.property(fc.string({ unit }), fc.string({ unit, maxLength: 3 }), (text, query) => {
        expect(markMatches(text, query).replace(/[[\]]/g, '')).toBe(text);
      }),
      { seed: 1, numRuns: 1_000 },
    );
  });
});

describe('createExcerpt', () => {
  it('is null without a match', () => {
    expect(getExcerpt('Fresh bread', 'rye')).toBeNull();
  });

  it('is the whole of a short text, on one line', () => {
    expect(getExcerpt('Fresh\n\nrye bread', 'rye')).toBe('Fresh rye bread');
  });

  it('starts at a word shortly before the earliest match of any term', () => {
    const text = 'Overnight fermentation develops considerably better rye flavour than salt';

    expect(getExcerpt(text, 'salt rye')).toBe('…considerably better rye flavour than salt');
  });

  it('ends with an ellipsis when the text is longer', () => {
    expect(getExcerpt(`Rye ${'x'.repeat(1_000)}`, 'rye')).toMatch(/^Rye x{236}…$/);
  });

  it('cuts no emoji at either end', () => {
    const text = `${'👩‍🍳'.repeat(50)}猫${'👩‍🍳'.repeat(100)}`;

    expect(getExcerpt(text, '猫')).toMatch(/^…(👩‍🍳)+猫(👩‍🍳)+…$/u);
  });

  it.each(['ß ', 'ｶﾞ', '🍞', 'a\u200B'])('finds a match after 100,000 characters of %j', unit => {
    const text = `${unit.repeat(MAX_FULL_TEXT_LENGTH / [...unit].length)}needle`;

    expect(getExcerpt(text, 'needle')).toMatch(new RegExp(`^…(${unit}){1,12}needle$`, 'u'));
  });
});
