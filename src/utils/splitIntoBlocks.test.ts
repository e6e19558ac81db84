import { splitIntoBlocks } from './splitIntoBlocks';

const MAX_LENGTH = 10;

describe('splitIntoBlocks', () => {
  it.each([
    ['keeps a text of maxLength whole', 'one\ntwo si', ['one\ntwo si']],
    ['splits at the last line break that fits', 'one\ntwo\na b c', ['one\ntwo', 'a b c']],
    ['starts a block with the blank line before it', 'one two\n\nthree', ['one two', '\nthree']],
    ['splits a long line between words', 'one two three four', ['one two ', 'three four']],
    [
      'splits a long Japanese line between sentences',
      '猫がいる。犬もいるらしい。',
      ['猫がいる。', '犬もいるらしい。'],
    ],
    ['splits a long word between characters', 'a🍞🍞🍞🍞🍞🍞', ['a🍞🍞🍞🍞🍞', '🍞']],
    ['gives no block for an empty text', '', []],
  ])('%s', (_description, text, expectedBlocks) => {
    expect(splitIntoBlocks(text, MAX_LENGTH)).toEqual(expectedBlocks);
  });

  it('limits the length of a block of blank lines', () => {
    const blocks = splitIntoBlocks(`a${'\n'.repeat(100)}b`, MAX_LENGTH);

    expect(blocks.filter(block => block.length > MAX_LENGTH)).toEqual([]);
  });
});
