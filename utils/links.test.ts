import { getHostname, getSource, parseSharedText } from './links';

describe('parseSharedText', () => {
  test.each([
    [
      'Lemon pasta – a weeknight dinner https://blog.example/lemon-pasta',
      'https://blog.example/lemon-pasta',
      'Lemon pasta – a weeknight dinner',
    ],
    ['Recipe:https://blog.example/a', 'https://blog.example/a', 'Recipe:'],
    ['Try it (https://blog.example/a).', 'https://blog.example/a', 'Try it.'],
    ['Read “https://blog.example/a” later', 'https://blog.example/a', 'Read later'],
    ['看看https://blog.example/a，很好', 'https://blog.example/a', '看看，很好'],
    ['Yum https://blog.example/a😀 wow', 'https://blog.example/a', 'Yum 😀 wow'],
    ['Great.So good https://blog.example/a', 'https://blog.example/a', 'Great.So good'],
    ['See www.example.com today', 'https://www.example.com', 'See today'],
  ])('separates the link from the caption in %j', (text, url, caption) => {
    expect(parseSharedText(text)).toEqual({ urls: [url], caption });
  });

  test.each([
    'https://wiki.example/wiki/Mole_(sauce)',
    'https://blog.example/crème',
    'https://wiki.example/wiki/Washington,_D.C.',
    'https://www.instagram.com/reel/Cx_-a-/?igsh=MW==',
    'https://archive.example/web/2020/https://blog.example/a',
    'https://www.tiktok.com/@cook/video/7000000000000000001',
    'http://127.0.0.1:4000/a.html',
  ])('keeps %s whole', (url) => {
    expect(parseSharedText(url)).toEqual({ urls: [url], caption: null });
  });

  test('keeps parentheses and accents of a link inside a sentence', () => {
    expect(parseSharedText('See https://wiki.example/Crème_(sauce) now').urls).toEqual([
      'https://wiki.example/Crème_(sauce)',
    ]);
  });

  test.each([
    '  Blog.Example/soup ',
    'HTTPS://BLOG.EXAMPLE/soup',
    '\u200ehttps://blog.example/soup\u200e\n',
    '<https://blog.example/soup>',
  ])('normalizes the typed link %j', (text) => {
    expect(parseSharedText(text)).toEqual({ urls: ['https://blog.example/soup'], caption: null });
  });

  test.each([
    'TODO: buy milk',
    'javascript:alert(1)',
    'file:///a',
    'ftp://example.com/a',
    'cook@example.com',
    '3.14',
    'https://',
    '',
  ])('finds no link in %j', (text) => {
    expect(parseSharedText(text).urls).toEqual([]);
  });

  test('returns each of several links once', () => {
    const text = 'https://blog.example/a\nhttps://blog.example/b\nhttps://blog.example/a';
    expect(parseSharedText(text).urls).toEqual([
      'https://blog.example/a',
      'https://blog.example/b',
    ]);
  });

  test('truncates the caption to the API limit without splitting a surrogate pair', () => {
    const { caption } = parseSharedText(`https://blog.example/a x${'😀'.repeat(6_000)}`);
    expect(caption).toBe(`x${'😀'.repeat(4_999)}`);
  });
});

test('getHostname omits the credentials, the www prefix and the port', () => {
  expect(getHostname('https://user@WWW.Blog.Example:8443/a')).toBe('blog.example');
});

test.each([
  ['https://www.instagram.com/p/abc/', 'instagram'],
  ['https://vm.tiktok.com/abc/', 'tiktok'],
  ['https://mobile.twitter.com/a/status/1', 'x'],
  ['https://netflix.com/title', 'web'],
  ['https://instagram.com.blog.example/', 'web'],
])('getSource(%s) is %s', (url, source) => {
  expect(getSource(url)).toBe(source);
});
