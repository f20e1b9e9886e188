import { expect, it, vi } from 'vitest';
import { parseLink } from '../../src/links/parseLink.js';
import { resolveShortLink } from '../../src/links/resolveShortLink.js';
import { ProcessingError } from '../../src/processing/processingError.js';

const signal = new AbortController().signal;

/** `responses` maps a URL to its redirect target or to the error that its request throws. */
function createClient(responses) {
  return {
    readRedirect: vi.fn(async (url) => {
      if (responses[url] instanceof Error) throw responses[url];
      return responses[url];
    }),
  };
}

function resolveUrl(url, response) {
  return resolveShortLink(parseLink(url), createClient({ [url]: response }), signal);
}

it('returns the target post with the shared URL', async () => {
  const url = 'https://vm.tiktok.com/ZMabc/';
  expect(await resolveUrl(url, 'https://www.tiktok.com/@cook/photo/71?_r=1')).toEqual({
    url,
    fetchUrl: 'https://www.tiktok.com/@_/video/71',
    canonicalUrl: 'https://www.tiktok.com/@_/video/71',
    source: 'tiktok',
    type: 'post',
  });
});

it('follows a chain of shorteners and does not request the first other address', async () => {
  const client = createClient({
    'https://t.co/a': 'https://bit.ly/b',
    'https://bit.ly/b': 'https://blog.example/soup?utm_source=x',
    'https://blog.example/soup?utm_source=x': 'https://blog.example/other',
  });
  const link = await resolveShortLink(parseLink('https://t.co/a'), client, signal);
  expect(link.canonicalUrl).toBe('https://blog.example/soup');
  expect(client.readRedirect).toHaveBeenCalledTimes(2);
});

it('returns any other link without a request', async () => {
  const client = createClient({});
  const link = parseLink('https://blog.example/soup');
  expect(await resolveShortLink(link, client, signal)).toEqual(link);
  expect(client.readRedirect).not.toHaveBeenCalled();
});

it.each([
  ['a login page', 'https://blog.example/accounts/login/?next=/soup'],
  ['a login script', 'https://blog.example/login.php'],
  ['a consent page', 'https://consent.blog.example/m?continue=a'],
  ['a home page', 'https://blog.example/?ref=expired'],
  ['a localised home page', 'https://blog.example/en-gb/'],
  ['an app', 'shop://product/1'],
  ['no redirect', undefined],
  ['status 404', new ProcessingError('not_found', 'Status 404')],
])("keeps a web short link's own canonical URL when it leads to %s", async (_name, response) => {
  expect(await resolveUrl('https://bit.ly/a', response)).toMatchObject({
    canonicalUrl: 'https://bit.ly/a',
    type: 'page',
  });
});

it.each([
  ['https://vm.tiktok.com/ZMabc', 'https://www.tiktok.com/?_r=1'],
  ['https://www.tiktok.com/t/ZTabc', 'https://www.tiktok.com/foryou'],
  ['https://www.instagram.com/share/reel/BAbc', 'https://www.instagram.com/accounts/login/'],
])('keeps %s as a post of its own when it leads to %s', async (url, targetUrl) => {
  expect(await resolveUrl(url, targetUrl)).toMatchObject({ canonicalUrl: url, type: 'post' });
});

it('accepts an article whose slug mentions logging in', async () => {
  const targetUrl = 'https://blog.example/login-forms-explained';
  expect((await resolveUrl('https://bit.ly/a', targetUrl)).canonicalUrl).toBe(targetUrl);
});

it('throws on a network failure', async () => {
  const error = new ProcessingError('fetch_failed', 'Connection reset');
  await expect(resolveUrl('https://bit.ly/a', error)).rejects.toBe(error);
});

it('throws on a redirect loop', async () => {
  await expect(resolveUrl('https://bit.ly/a', 'https://bit.ly/a')).rejects.toMatchObject({
    code: 'fetch_failed',
  });
});

it('passes the signal to the client', async () => {
  const client = createClient({});
  await resolveShortLink(parseLink('https://bit.ly/a'), client, signal);
  expect(client.readRedirect.mock.calls[0][1].signal).toBe(signal);
});
