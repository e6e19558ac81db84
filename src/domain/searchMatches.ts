import { normalizeSearchText } from './searchText';
import { alignToCharacter } from '../utils/alignToCharacter';
import { collapseWhitespace } from '../utils/collapseWhitespace';

const EXCERPT_LEAD_LENGTH = 24;
const EXCERPT_LENGTH = 240;

export interface MatchSegment {
  text: string;
  isMatch: boolean;
}

/**
 * Returns the length of the longest prefix of `text` whose normalised form has at most
 * `normalizedLength` characters. Normalisation changes lengths ("ß" gives "SS", "ｶﾞ" gives "ガ"), so
 * offsets differ between the two forms; the binary search avoids normalising each character alone.
 */
function toOriginalOffset(text: string, normalizedLength: number): number {
  const isWithinLength = (offset: number) =>
    normalizeSearchText(text.slice(0, alignToCharacter(text, offset))).length <= normalizedLength;

  // Most text keeps its length.
  if (isWithinLength(normalizedLength) && !isWithinLength(normalizedLength + 1)) {
    return normalizedLength;
  }
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isWithinLength(middle)) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Returns the normalised ranges that any term covers, in order and without overlaps. */
function findMatchRanges(normalizedText: string, terms: string[]) {
  const ranges: { start: number; end: number }[] = [];
  for (let start = 0; start < normalizedText.length; start++) {
    for (const term of terms.filter(candidate => normalizedText.startsWith(candidate, start))) {
      const previous = ranges.at(-1);
      if (previous !== undefined && start <= previous.end) {
        previous.end = Math.max(previous.end, start + term.length);
      } else {
        ranges.push({ start, end: start + term.length });
      }
    }
  }
  return ranges;
}

/** Splits a short text into the segments that match one of the normalised `terms`, and the rest. */
export function splitByMatches(text: string, terms: string[]): MatchSegment[] {
  const ranges = terms.length > 0 ? findMatchRanges(normalizeSearchText(text), terms) : [];
  const segments: MatchSegment[] = [];
  let offset = 0;
  for (const range of ranges) {
    // A range can cover part of a character, such as one "S" of "ß". The whole character matches.
    const start = Math.max(toOriginalOffset(text, range.start), offset);
    const end = alignToCharacter(text, toOriginalOffset(text, range.end - 1) + 1);
    segments.push({ text: text.slice(offset, start), isMatch: false });
    segments.push({ text: text.slice(start, end), isMatch: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter(segment => segment.text !== '');
}

/** Returns one line of `text` that starts shortly before the first match, or null without a match. */
export function createExcerpt(text: string, terms: string[]): string | null {
  if (text === '' || terms.length === 0) {
    return null;
  }
  const normalizedText = normalizeSearchText(text);
  const offsets = terms.map(term => normalizedText.indexOf(term)).filter(offset => offset >= 0);
  if (offsets.length === 0) {
    return null;
  }
  const matchStart = toOriginalOffset(text, Math.min(...offsets));
  const leadStart = alignToCharacter(text, Math.max(matchStart - EXCERPT_LEAD_LENGTH, 0));
  const wordStart = leadStart + text.slice(leadStart, matchStart).search(/\s/) + 1;
  const start = leadStart === 0 ? 0 : wordStart;
  const end = alignToCharacter(text, start + EXCERPT_LENGTH);
  const excerpt = collapseWhitespace(text.slice(start, end));
  return `${start > 0 ? '…' : ''}${excerpt}${end < text.length ? '…' : ''}`;
}
