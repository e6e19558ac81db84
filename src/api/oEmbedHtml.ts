import { decodeHTML } from 'entities/decode';

import { SaveError } from '../domain/saveError';

// X escapes "<" and ">" in the text, so each one in the markup belongs to a tag.
const PARAGRAPH_START = /<blockquote\b[^<>]*>\s*<p\b[^<>]*>/;
const TAG = /<[^<>]*>/g;
const LINE_BREAK = /<br\b[^<>]*>/g;
const MEDIA_LINK = /<a\b[^<>]*>(?:https?:\/\/)?pic\.(?:x|twitter)\.com\/[^<>]*<\/a>/g;
const LAST_LINK_TEXT = />([^<>]*)<\/a>\s*<\/blockquote>/;
const DAY_ONLY_DATE = /^([A-Z][a-z]{2})[a-z]* (\d{1,2}), (\d{4})$/;
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

interface OEmbedContent {
  text: string;
  /** Midnight UTC of the displayed date as ISO 8601, or null when there is none. */
  postedOn: string | null;
}

/**
 * Reads `<blockquote><p>TEXT</p>— NAME (@HANDLE) <a>March 21, 2006</a></blockquote>`. The shape is
 * fixed, and an HTML parser would put the app over its bytecode limit.
 */
export function parseOEmbedHtml(html: string): OEmbedContent {
  const [, content = ''] = html.split(PARAGRAPH_START, 2);
  const [paragraph = '', footer] = content.split('</p>', 2);
  if (footer === undefined) {
    throw new SaveError('UnexpectedResponse', 'The oEmbed html has no <p> in a <blockquote>');
  }
  const escapedText = paragraph.replace(MEDIA_LINK, '').replace(LINE_BREAK, '\n').replace(TAG, '');
  return {
    text: decodeHTML(escapedText).trim(),
    postedOn: parseDayOnlyDate(LAST_LINK_TEXT.exec(footer)?.[1] ?? ''),
  };
}

/** `Date.parse` is implementation-defined for this format and would use the local time zone. */
function parseDayOnlyDate(dateText: string): string | null {
  const [, month = '', day, year] = DAY_ONLY_DATE.exec(dateText.trim()) ?? [];
  const monthIndex = MONTHS.indexOf(month);
  if (monthIndex === -1) {
    return null;
  }
  return new Date(Date.UTC(Number(year), monthIndex, Number(day))).toISOString();
}
