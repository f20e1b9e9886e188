import { extractHtml } from '../../../src/processing/pages/html/extractHtml.js';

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
