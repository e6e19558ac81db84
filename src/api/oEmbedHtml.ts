import { DomUtils, ElementType, parseDocument } from 'htmlparser2';

import { SaveError } from '../domain/saveError';

/** Far above what a post needs. The HTML parser's time is quadratic in the nesting depth. */
const MAX_TAG_COUNT = 1_000;
const MEDIA_LINK = /^(?:https?:\/\/)?pic\.(?:x|twitter)\.com\//;
const DAY_ONLY_DATE = /^([A-Z][a-z]{2})[a-z]* (\d{1,2}), (\d{4})$/;
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

type HtmlNode = ReturnType<typeof parseDocument>['children'][number];

interface OEmbedContent {
  text: string;
  /** Midnight UTC of the displayed date as ISO 8601, or null when there is none. */
  postedOn: string | null;
}

/** Reads `<blockquote><p>TEXT</p>— NAME (@HANDLE) <a>March 21, 2006</a></blockquote>`. */
export function parseOEmbedHtml(html: string): OEmbedContent {
  if (html.split('<').length > MAX_TAG_COUNT) {
    throw new SaveError('UnexpectedResponse', `The oEmbed html exceeds ${MAX_TAG_COUNT} tags`);
  }
  const [blockquote] = DomUtils.getElementsByTagName('blockquote', parseDocument(html));
  const [paragraph] = DomUtils.getElementsByTagName('p', blockquote ?? []);
  if (!blockquote || !paragraph) {
    throw new SaveError('UnexpectedResponse', 'The oEmbed html has no <p> in a <blockquote>');
  }
  const dateLink = DomUtils.getElementsByTagName('a', blockquote.children, false).at(-1);
  return {
    text: getVisibleText(paragraph).trim(),
    postedOn: parseDayOnlyDate(DomUtils.textContent(dateLink ?? [])),
  };
}

function getVisibleText(node: HtmlNode): string {
  if (node.type !== ElementType.Tag) {
    return DomUtils.textContent(node);
  }
  if (node.name === 'br') {
    return '\n';
  }
  const text = node.children.map(getVisibleText).join('');
  return node.name === 'a' && MEDIA_LINK.test(text) ? '' : text;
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
