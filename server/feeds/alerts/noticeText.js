import { compile } from 'html-to-text';

const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const MARKUP_PATTERN = /<\/?[a-z][^>]*>/i;
const REPAIR_PATTERN = /\b(?:back in|returned to) service\b|\brestored\b/i;
const PENDING_REPAIR_PATTERN = /\b(?:out|closed|until|expected|estimated|will|be|being|not)\b/i;

const convertHtml = compile({
  wordwrap: false,
  selectors: [
    ...['img', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...HEADING_TAGS.map((selector) => ({ selector, options: { uppercase: false } })),
    { selector: 'a', options: { linkBrackets: ['(', ')'], hideLinkHrefIfSameAsText: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'hr', format: 'block' },
    { selector: 'tr', format: 'block' },
    { selector: 'td', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    { selector: 'th', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
  ],
});

/** Converts a notice, HTML or plain, to plain text with a blank line between paragraphs. */
export function toPlainText(source) {
  const html = MARKUP_PATTERN.test(source) ? source : source.replaceAll('\n', '<br>');
  return (
    convertHtml(html)
      .split('\n')
      .map(toSingleLine)
      // CTA puts this heading over a map image, which plain text cannot show.
      .filter((line) => !/^maps?:?$/i.test(line))
      .join('\n')
      .replace(/\n{3,}/g, '\n\n')
      .trim()
  );
}

export const toSingleLine = (text) => text.replace(/\s+/g, ' ').trim();

/** Returns an http or https URL, or null. Metra omits the scheme. */
export function toWebUrl(text) {
  if (!text?.trim()) return null;
  const url = URL.parse(text) ?? URL.parse(`https://${text.trim()}`);
  return url && /^https?:$/.test(url.protocol) ? url.href : null;
}

/** Both agencies also announce the end of an outage, with the outage's keywords. */
export const announcesRepair = (header) =>
  REPAIR_PATTERN.test(header) && !PENDING_REPAIR_PATTERN.test(header);
