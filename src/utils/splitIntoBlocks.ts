/** Splits `text` at line breaks into blocks of at most `maxLength`. A longer line stays whole. */
export function splitIntoBlocks(text: string, maxLength: number): string[] {
  const blocks: string[] = [];
  for (const line of text.split('\n')) {
    const lastBlock = blocks.at(-1);
    if (lastBlock !== undefined && (lastBlock.length + line.length < maxLength || line === '')) {
      blocks[blocks.length - 1] = `${lastBlock}\n${line}`;
    } else {
      blocks.push(line);
    }
  }
  return blocks;
}
