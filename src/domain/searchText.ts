const INVISIBLE_CHARACTERS = /[\0\p{Default_Ignorable_Code_Point}]/gu;

/** NFKC would join standalone Hangul letters into syllables, so "ㅋㅋ" would not find "ㅋㅋㅠㅠ". */
const RUNS_WITHOUT_HANGUL_LETTERS = /[^\u3131-\u318E]+/g;

const PLAIN_FORMS: Record<string, string> = {
  ẞ: 'SS',
  İ: 'I',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '〜': '~',
};
const VARIANT_CHARACTERS = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Folds case, character width and typographic punctuation, so that equivalent texts compare equal. */
export function normalizeSearchText(text: string): string {
  return (
    text
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(RUNS_WITHOUT_HANGUL_LETTERS, run => run.normalize('NFKC'))
      // Lower case would keep "ß" apart from "ss" and a final sigma apart from a medial one.
      .toUpperCase()
      .replace(VARIANT_CHARACTERS, character => PLAIN_FORMS[character] ?? character)
  );
}

/** Splits a query into normalised terms, without the "@" that precedes a handle. */
export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/\s+/)
    .map(term => term.replace(/^@/, ''))
    .filter(term => term !== '');
}
