import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import type { Notice } from '../../components/Callout';
import { MAX_FULL_TEXT_LENGTH } from '../../domain/limits';
import { matchesPartialText } from '../../domain/partialText';
import { countCodePoints, exceedsCodePoints } from '../../utils/codePoints';
import { collapseWhitespace } from '../../utils/collapseWhitespace';
import { formatCount, formatNumber } from '../../utils/format';

const OPENING_LENGTH = 60;

/** Says whether `input` can replace `fetchedText`. Null for a blank input; a match has the tone `success`. */
export function checkFullText(fetchedText: string, input: string): Notice | null {
  const text = input.trim();
  if (text === '') {
    return null;
  }
  if (exceedsCodePoints(text, MAX_FULL_TEXT_LENGTH)) {
    return {
      tone: 'error',
      icon: CircleAlert,
      title: 'This text is too long.',
      message: `A post can have up to ${formatNumber(MAX_FULL_TEXT_LENGTH)} characters.`,
    };
  }
  if (!matchesPartialText(fetchedText, text)) {
    const opening = Array.from(collapseWhitespace(fetchedText)).slice(0, OPENING_LENGTH).join('');
    return {
      tone: 'error',
      icon: CircleAlert,
      title: "This doesn't match the saved text.",
      message: `Copy the whole post, starting from “${opening.trim()}…”`,
    };
  }
  const addedCount = countCodePoints(text) - countCodePoints(fetchedText);
  const title =
    addedCount > 0 ? `Matches. ${formatCount(addedCount, 'more character')}.` : 'Matches.';
  return { tone: 'success', icon: CircleCheck, title };
}
