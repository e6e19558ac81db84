import { alignToCharacter } from './alignToCharacter';

/** Blank lines start the next block, because some platforms draw no trailing one. */
const UP_TO_LAST_LINE_BREAK = /^.*[^\n](?=\n)/s;
const UP_TO_LAST_WORD_BREAK = /^.*[\s。]/s;

function getFirstBlock(text: string, maxLength: number): string {
  const prefix = text.slice(0, alignToCharacter(text, maxLength));
  const match = prefix.match(UP_TO_LAST_LINE_BREAK) ?? prefix.match(UP_TO_LAST_WORD_BREAK);
  return match?.[0] ?? prefix;
}

/**
 * Splits `text` into blocks of about `maxLength` at most: at a line break, which is dropped, else
 * between words, else between characters.
 */
export function splitIntoBlocks(text: string, maxLength: number): string[] {
  const blocks: string[] = [];
  let remainder = text;
  while (remainder !== '') {
    const block = remainder.length > maxLength ? getFirstBlock(remainder, maxLength) : remainder;
    blocks.push(block);
    remainder = remainder.slice(block.length).replace(/^\n/, '');
  }
  return blocks;
}
