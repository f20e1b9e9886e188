import { constants, deflateRawSync } from 'node:zlib';
import { extractHtml } from '../../src/processing/pages/html/extractHtml.js';

export const PARAGRAPHS = [
  'The harbour wakes before dawn, when the first boats return and the auction hall fills with buyers, porters, gulls and the smell of diesel and strong coffee.',
  'By seven the catch is sold, the floors are washed, and the crews walk up the hill to a bakery that has opened at the same hour for ninety years without a break.',
  'Visitors rarely see any of it, because the ferry arrives at noon, long after the nets are stacked, the ice has melted and the town has gone back to sleep.',
  'Those who stay the night, and who set an alarm, are handed a mug at the door and asked only to keep clear of the forklifts and to leave the bidding to others.',
];
export const ARTICLE_TEXT = PARAGRAPHS.join('\n\n');
export const PARAGRAPHS_HTML = PARAGRAPHS.map((text) => `<p>${text}</p>`).join('');
export const ARTICLE_HTML = `<article>${PARAGRAPHS_HTML}</article>`;

export const buildHtml = (head, body) =>
  `<!doctype html><html><head>${head}</head><body>${body}</body></html>`;

export const buildMeta = (tags) =>
  Object.entries(tags)
    .map(([property, content]) => `<meta property="${property}" content="${content}">`)
    .join('');

export const buildJsonLd = (data) =>
  `<script type="application/ld+json">${JSON.stringify(data)}</script>`;

export const buildList = (tagName, items) =>
  `<${tagName}>${items.map((item) => `<li>${item}</li>`).join('')}</${tagName}>`;

/** Parses in this process and requests nothing: `url` only resolves relative addresses. */
export const extractPage = (head, body, url = 'https://blog.example/posts/harbour') =>
  extractHtml({ bytes: Buffer.from(buildHtml(head, body)), url });

export const extractFields = (head, body) => extractPage(head, body).fields;

/** Builds a one-page PDF whose content is `stream`, a Latin-1 string. */
function assemblePdf(stream, { title = '', filter = '' }) {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${stream.length} ${filter} >>\nstream\n${stream}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    `<< /Title (${title}) >>`,
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<< /Root 1 0 R /Info 6 0 R >>\n%%EOF`, 'latin1');
}

/** Each line is `[y, text]`, in 12-point type. */
export function buildPdf(lines, title = '') {
  const stream = lines.map(([y, text]) => `BT /F1 12 Tf 72 ${y} Td (${text}) Tj ET`).join('\n');
  return assemblePdf(stream, { title });
}

/** Builds a PDF of about 1 MB whose content inflates to 1 GB. */
export function buildInflatingPdf() {
  const block = deflateRawSync(' '.repeat(1024 * 1024), { finishFlush: constants.Z_FULL_FLUSH });
  const zlibHeader = '\x78\x9c';
  return assemblePdf(zlibHeader + block.toString('latin1').repeat(1024), {
    filter: '/Filter /FlateDecode',
  });
}
