import { IMPORT_LIMITS } from '@safety/core/imports/limits';
import { compile } from 'html-to-text';

const HTML_TAG = /<\/[a-z]\w*>|<(?:br|hr|img|p)\b/i;

/** Bounds the time that one text can take. */
const MAX_TAG_COUNT = 2000;

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: IMPORT_LIMITS.nestingDepth },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    ...['td', 'th'].map((selector) => ({ selector, format: 'inlineSurround', options: { suffix: ' ' } })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

/** Text without tags is returned as it is, so that it keeps its line breaks. */
export function convertHtmlToText(text: string): string {
  if (!HTML_TAG.test(text)) return text.trim();
  return convertHtml(text.slice(0, IMPORT_LIMITS.cellLength).split('<', MAX_TAG_COUNT).join('<')).trim();
}
