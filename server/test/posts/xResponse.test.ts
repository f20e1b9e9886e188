import { expect, it } from 'vitest';
import { parseXResponse } from '../../src/processing/posts/responses/xResponse.js';
import { buildXMedia, buildXPost, buildXResponse } from './support/platformResponses.js';

const parseResult = (result) => parseXResponse(JSON.stringify(buildXResponse(result)), '18');

it('decodes entities and keeps line breaks', () => {
  const post = buildXPost('18', { full_text: 'Salt &amp; pepper\n&lt;3' });
  expect(parseResult(post).caption).toBe('Salt & pepper\n<3');
});

it('expands links and removes the link to its own media', () => {
  const post = buildXPost('18', {
    full_text: 'See https://t.co/a and https://t.co/ab https://t.co/media',
    entities: { urls: [{ url: 'https://t.co/a', expanded_url: 'https://blog.example/?a&copy=1' }] },
    extended_entities: { media: [buildXMedia({ imageUrl: 'https://media.test/1.jpg' })] },
  });
  expect(parseResult(post).caption).toBe('See https://blog.example/?a&copy=1 and https://t.co/ab');
});

it('appends the text of a quoted post', () => {
  const quoted_status_result = { result: buildXPost('17', { full_text: 'Lemon pasta' }) };
  const post = buildXPost('18', { full_text: 'Try this' }, { quoted_status_result });
  expect(parseResult(post).caption).toBe('Try this\n\n@home_cook: Lemon pasta');
});

it('reads a post whose quoted post was deleted', () => {
  const quoted_status_result = { result: { __typename: 'TweetTombstone' } };
  const post = buildXPost('18', { full_text: 'Try this' }, { quoted_status_result });
  expect(parseResult(post).caption).toBe('Try this');
});

it('reads a post with limited visibility', () => {
  expect(parseResult({ tweet: buildXPost('18', { full_text: 'Pasta' }) }).caption).toBe('Pasta');
});

it('ignores the response for another post', () => {
  expect(parseResult(buildXPost('17', { full_text: 'Pasta' }))).toBeUndefined();
});
