import { useEffect, useState } from 'react';

import { parsePostUrl } from '../../api/parsePostUrl';
import { useServices } from '../../context/ServicesContext';
import { MAX_LINK_TEXT_LENGTH } from '../../domain/limits';
import { exceedsCodePoints } from '../../utils/codePoints';

/** The text of the link field, prefilled when the clipboard holds a post link. */
export function useLinkText() {
  const { clipboard } = useServices();
  const [typedText, setLinkText] = useState<string | null>(null);
  const [clipboardText, setClipboardText] = useState<string | null>(null);

  useEffect(() => {
    async function readClipboard() {
      const text = await clipboard.readLinkText();
      const hasPostLink =
        !exceedsCodePoints(text, MAX_LINK_TEXT_LENGTH) && parsePostUrl(text) !== null;
      return hasPostLink ? text.trim() : '';
    }
    // An unreadable clipboard leaves the field empty.
    readClipboard().then(setClipboardText, () => setClipboardText(''));
  }, [clipboard]);

  return {
    linkText: typedText ?? clipboardText ?? '',
    setLinkText,
    isClipboardRead: clipboardText !== null,
    isPrefilled: typedText === null && Boolean(clipboardText),
  };
}
