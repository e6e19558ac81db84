/** Printable ASCII only, because Japanese text can follow a link without a space. */
const URL_PATTERN = /https?:\/\/[a-z0-9][!#-;=?-~]*/gi;

const SENTENCE_PUNCTUATION = ".,:;!?'";

export interface TextSegment {
  text: string;
  isLink: boolean;
}

/** Returns how many more `closing` than `opening` brackets `url` has. */
function countSurplusBrackets(url: string, opening: string, closing: string): number {
  return url.split(closing).length - url.split(opening).length;
}

/** Removes the punctuation and the unbalanced brackets that belong to the surrounding sentence. */
function trimUrl(url: string): string {
  const surplusCountByBracket = new Map([
    [')', countSurplusBrackets(url, '(', ')')],
    [']', countSurplusBrackets(url, '[', ']')],
  ]);
  for (let end = url.length; ; end--) {
    const character = url.charAt(end - 1);
    const surplusCount = surplusCountByBracket.get(character) ?? 0;
    if (surplusCount > 0) {
      surplusCountByBracket.set(character, surplusCount - 1);
    } else if (!SENTENCE_PUNCTUATION.includes(character)) {
      return url.slice(0, end);
    }
  }
}

/** Splits `text` into plain segments and http or https links. */
export function splitByLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of text.matchAll(URL_PATTERN)) {
    const url = trimUrl(match[0]);
    segments.push({ text: text.slice(offset, match.index), isLink: false });
    segments.push({ text: url, isLink: true });
    offset = match.index + url.length;
  }
  segments.push({ text: text.slice(offset), isLink: false });
  return segments.filter(segment => segment.text !== '');
}

/** Removes the scheme of every link in `text`, for display. */
export function removeUrlSchemes(text: string): string {
  return text.replace(URL_PATTERN, url => url.replace(/^https?:\/\//i, ''));
}
