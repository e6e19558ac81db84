import { normalizeSearchText, parseSearchTerms } from './searchText';

describe('normalizeSearchText', () => {
  it.each([
    ['half-width voiced kana', 'ｶﾞｲﾄﾞ', 'ガイド'],
    ['a combining accent', 'cafe\u0301', 'café'],
    ['a capital sharp s', 'STRAẞE', 'straße'],
    ['a final sigma', 'οδος', 'οδοσ'],
    ['a dotted capital I', 'İzmir', 'izmir'],
    ['curly double quotes', '“rye”', '"rye"'],
    ['the two wave dashes', '9〜5', '9～5'],
    ['a zero-width space and a soft hyphen', 'sour\u200Bdo\u00ADugh', 'sourdough'],
    ['a variation selector', '❤\uFE0F', '❤'],
  ])('folds %s', (_description, firstText, secondText) => {
    expect(normalizeSearchText(firstText)).toBe(normalizeSearchText(secondText));
  });

  it('keeps voiced and unvoiced kana apart', () => {
    expect(normalizeSearchText('ガラス')).not.toContain(normalizeSearchText('カ'));
  });

  it('does not join standalone Hangul letters into a syllable', () => {
    expect(normalizeSearchText('ㅋㅋㅠㅠ')).toContain(normalizeSearchText('ㅋㅋ'));
  });
});

describe('parseSearchTerms', () => {
  it.each([
    ['splits at any whitespace', ' rye\n猫\u3000salt ', ['RYE', '猫', 'SALT']],
    ['ignores a leading @ of either width', '@mika ＠tom', ['MIKA', 'TOM']],
    ['keeps an inner @', 'a@b', ['A@B']],
    ['gives no term for a blank query', ' \u200B @ ', []],
  ])('%s', (_description, query, expectedTerms) => {
    expect(parseSearchTerms(query)).toEqual(expectedTerms);
  });
});
