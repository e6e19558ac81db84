import { normalizeSearchText } from './searchText';
import { collapseWhitespace } from '../utils/collapseWhitespace';

const EMOJI =
  /[#*\d]\uFE0F?\u20E3|\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}/gu;

// These patterns apply to normalised text, in which letters are upper case and "…" is "...".
const LEADING_MENTIONS = /^\s*(?:@\w+\s*)*/;
const LINKS = /HTTPS?:\/\/[!-~]*|(?<![A-Z\d.-])(?:[A-Z\d-]+\.)+[A-Z]{2}[!-~]*/g;
const LINK_PREFIXES = /HTTPS?:\/\/|WWW\./g;

/**
 * Returns whether `fullText`, as copied from X, starts with the saved `partialText`. Copying changes
 * whitespace, links, emoji and leading mentions, so the comparison ignores them.
 */
export function matchesPartialText(partialText: string, fullText: string): boolean {
  const partial = normalizePostText(partialText);
  const full = normalizePostText(fullText);
  const partialWithoutLinks = compactText(partial, LINKS);

  if (partialWithoutLinks === '') {
    const collapsedFullText = collapseWhitespace(fullText);
    return (
      collapsedFullText !== '' && collapsedFullText.startsWith(collapseWhitespace(partialText))
    );
  }
  return (
    compactText(full, LINKS).startsWith(partialWithoutLinks) ||
    // A copy can have line breaks inside a link, which hide its end from the LINKS pattern.
    compactText(full, LINK_PREFIXES).startsWith(compactText(partial, LINK_PREFIXES))
  );
}

function normalizePostText(text: string): string {
  return normalizeSearchText(text.replace(EMOJI, ' ')).replace(LEADING_MENTIONS, '');
}

/** Removes the matches of `ignoredPattern`, whitespace and ellipses. */
function compactText(text: string, ignoredPattern: RegExp): string {
  return text.replace(ignoredPattern, '').replace(/\s+/g, '').replaceAll('...', '');
}
