import { describe, expect, it } from 'vitest';
import { parseLink } from '../../src/links/parseLink.js';

const getCanonicalUrl = (url) => parseLink(url).canonicalUrl;

describe('validation', () => {
  it.each([
    '',
    'TODO: buy milk',
    'javascript:alert(1)',
    'file:///a',
    'ftp://blog.example/a',
    'blog.example/soup',
    'https://',
    'https:blog.example',
    'https://blog example/',
    'https://a.example/\nhttps://b.example/',
  ])('rejects %j', (text) => {
    expect(parseLink(text)).toBeNull();
  });

  it('keeps the shared text, trimmed, as url', () => {
    expect(parseLink(' HTTPS://Blog.Example/soup?utm_source=a\n').url).toBe(
      'HTTPS://Blog.Example/soup?utm_source=a',
    );
  });

  it('removes NUL characters', () => {
    expect(parseLink('https://blog.example/so\0up').url).toBe('https://blog.example/soup');
  });

  it.each([
    'https://ada:secret@blog.example/soup',
    'https://l.instagram.com/?u=https%3A%2F%2Fada%3Asecret%40blog.example%2Fsoup',
  ])('removes the credentials from every field of %s', (url) => {
    const expectedUrl = 'https://blog.example/soup';
    expect(parseLink(url)).toMatchObject({
      url: expectedUrl,
      fetchUrl: expectedUrl,
      canonicalUrl: expectedUrl,
    });
  });
});

describe('posts', () => {
  it.each([
    'https://www.instagram.com/p/Cx_9-aBcDeF/',
    'http://instagram.com/p/Cx_9-aBcDeF',
    'https://www.instagram.com/reel/Cx_9-aBcDeF/?igsh=abc#comments',
    'https://www.instagram.com/reels/Cx_9-aBcDeF/',
    'https://www.instagram.com/tv/Cx_9-aBcDeF/',
    'https://www.instagram.com/home.cook/p/Cx_9-aBcDeF/?img_index=2',
    'https://www.instagram.com/home.cook/reel/Cx_9-aBcDeF/',
    'https://www.instagram.com/p/Cx_9-aBcDeF/embed/captioned/',
    'https://m.instagram.com/p/Cx_9-aBcDeF/',
    'https://instagr.am/p/Cx_9-aBcDeF/',
    'HTTPS://WWW.INSTAGRAM.COM:443/p/Cx_9-aBcDeF/',
  ])('recognises the Instagram post %s', (url) => {
    const postUrl = 'https://www.instagram.com/p/Cx_9-aBcDeF/';
    expect(parseLink(url)).toEqual({
      url,
      fetchUrl: postUrl,
      canonicalUrl: postUrl,
      source: 'instagram',
      type: 'post',
    });
  });

  it('keeps the token of a private Instagram share only in fetchUrl', () => {
    const url = `https://www.instagram.com/p/Cx_9-aBcDeF${'t'.repeat(28)}/`;
    expect(parseLink(url)).toMatchObject({
      fetchUrl: url,
      canonicalUrl: 'https://www.instagram.com/p/Cx_9-aBcDeF/',
    });
  });

  it.each([
    'https://www.tiktok.com/@cook/video/7000000000000000001?_t=x',
    'https://tiktok.com/@/video/7000000000000000001',
    'https://www.tiktok.com/%40cook/video/7000000000000000001/',
    'https://www.tiktok.com/@home.cook/photo/7000000000000000001',
    'https://www.tiktok.com/embed/7000000000000000001',
    'https://www.tiktok.com/embed/v2/7000000000000000001',
    'https://www.tiktok.com/share/video/7000000000000000001/',
    'https://www.tiktokv.com/share/photo/7000000000000000001',
    'https://m.tiktok.com/v/7000000000000000001.html?u_code=a',
  ])('recognises the TikTok post %s', (url) => {
    const postUrl = 'https://www.tiktok.com/@_/video/7000000000000000001';
    expect(parseLink(url)).toEqual({
      url,
      fetchUrl: postUrl,
      canonicalUrl: postUrl,
      source: 'tiktok',
      type: 'post',
    });
  });

  it.each([
    'https://x.com/cook/status/1800000000000000001?s=20&t=abc',
    'https://twitter.com/cook/status/1800000000000000001',
    'https://mobile.twitter.com/cook/status/1800000000000000001/photo/2',
    'https://m.x.com/cook/status/1800000000000000001/video/1',
    'https://www.x.com/i/status/1800000000000000001',
    'https://x.com/i/web/status/1800000000000000001',
    'https://twitter.com/statuses/1800000000000000001',
    'https://fxtwitter.com/cook/status/1800000000000000001',
    'https://vxtwitter.com/cook/status/1800000000000000001',
    'https://fixupx.com/cook/status/1800000000000000001',
    'https://fixvx.com/cook/status/1800000000000000001',
  ])('recognises the X post %s', (url) => {
    const postUrl = 'https://x.com/i/status/1800000000000000001';
    expect(parseLink(url)).toEqual({
      url,
      fetchUrl: postUrl,
      canonicalUrl: postUrl,
      source: 'x',
      type: 'post',
    });
  });

  it.each([
    'https://instagram.com.blog.example/p/Cx_9-aBcDeF/',
    'https://instagram.com@blog.example/p/Cx_9-aBcDeF/',
    'https://netflix.com/cook/status/1800000000000000001',
    'https://x.com:8443/cook/status/1800000000000000001',
    'https://help.instagram.com/p/Cx_9-aBcDeF/',
  ])('treats the look-alike %s as a web page', (url) => {
    expect(parseLink(url)).toMatchObject({ source: 'web', type: 'page' });
  });
});

describe('other platform URLs', () => {
  it.each([
    ['https://www.instagram.com/cook/', 'instagram'],
    ['https://www.instagram.com/cook/reels/', 'instagram'],
    ['https://www.instagram.com/stories/cook/3100000000000000001/', 'instagram'],
    ['https://www.instagram.com/stories/reel/3100000000000000001/', 'instagram'],
    ['https://www.instagram.com/s/aGlnaGxpZ2h0', 'instagram'],
    ['https://www.instagram.com/reels/audio/123456/', 'instagram'],
    ['https://www.tiktok.com/@cook', 'tiktok'],
    ['https://www.tiktok.com/tag/pasta', 'tiktok'],
    ['https://x.com/cook', 'x'],
    ['https://x.com/i/spaces/1abc', 'x'],
    ['https://x.com/i/broadcasts/1abc', 'x'],
  ])('treats %s as a page of %s', (url, source) => {
    expect(parseLink(url)).toMatchObject({ source, type: 'page', fetchUrl: url });
  });

  it.each([
    ['https://instagram.com/cook/?igsh=a', 'https://www.instagram.com/cook'],
    ['https://m.tiktok.com/@cook?_t=a&_r=1', 'https://www.tiktok.com/@cook'],
    ['http://twitter.com/search?q=pasta&s=09', 'https://x.com/search?q=pasta'],
  ])('canonicalises %s', (url, expectedUrl) => {
    expect(getCanonicalUrl(url)).toBe(expectedUrl);
  });
});

describe('short links', () => {
  it.each([
    ['https://www.instagram.com/share/BAbc123', 'instagram'],
    ['https://www.instagram.com/share/p/BAbc123/', 'instagram'],
    ['https://www.instagram.com/share/reel/BAbc123', 'instagram'],
    ['https://vm.tiktok.com/ZMabc123/', 'tiktok'],
    ['https://vt.tiktok.com/ZSabc123/', 'tiktok'],
    ['https://www.tiktok.com/t/ZTabc123/', 'tiktok'],
    ['https://t.co/abc123', 'web'],
    ['https://bit.ly/abc123', 'web'],
  ])('recognises %s with source %s', (url, source) => {
    expect(parseLink(url)).toMatchObject({ source, type: 'short_link', fetchUrl: url });
  });

  it("treats a shortener's home page as a page", () => {
    expect(parseLink('https://bit.ly/').type).toBe('page');
  });
});

describe('wrappers', () => {
  it.each([
    'https://www.google.com/url?sa=t&url=https://blog.example/soup',
    'https://www.google.co.uk/url?q=https%3A%2F%2Fblog.example%2Fsoup&sa=D',
    'https://l.instagram.com/?u=https%3A%2F%2Fblog.example%2Fsoup&e=AT0',
    'https://l.facebook.com/l.php?u=https%3A%2F%2Fblog.example%2Fsoup',
    'https://www.tiktok.com/link/v2?aid=1988&target=https%3A%2F%2Fblog.example%2Fsoup',
    'https://www.google.com/url?q=https://l.instagram.com/?u=https://blog.example/soup',
  ])('unwraps %s', (url) => {
    const targetUrl = 'https://blog.example/soup';
    expect(parseLink(url)).toEqual({
      url,
      fetchUrl: targetUrl,
      canonicalUrl: targetUrl,
      source: 'web',
      type: 'page',
    });
  });

  it('classifies the target', () => {
    expect(parseLink('https://www.google.com/url?q=https://x.com/cook/status/1')).toMatchObject({
      source: 'x',
      type: 'post',
    });
  });

  it('validates the target', () => {
    expect(parseLink('https://l.instagram.com/?u=javascript:alert(1)')).toBeNull();
  });

  it('does not unwrap a url parameter on other sites', () => {
    const url = 'https://blog.example/url?url=https://shop.example/';
    expect(getCanonicalUrl(url)).toBe(url);
  });
});

describe('web pages', () => {
  it.each([
    ['HTTPS://BLOG.EXAMPLE:443/Soup', 'https://blog.example/Soup'],
    ['https://blog.example', 'https://blog.example/'],
    ['https://blog.example/soup?utm_source=feed', 'https://blog.example/soup'],
    ['https://blog.example/soup?fbclid=a&page=2&UTM_MEDIUM=b', 'https://blog.example/soup?page=2'],
    ['https://blog.example/soup?#step-2', 'https://blog.example/soup'],
    ['https://blog.example/crème', 'https://blog.example/cr%C3%A8me'],
    ['https://blog.example/cr%c3%a8me', 'https://blog.example/cr%C3%A8me'],
    ['https://youtube.com/watch?v=abc&si=def', 'https://youtube.com/watch?v=abc'],
  ])('canonicalises %s', (url, expectedUrl) => {
    expect(getCanonicalUrl(url)).toBe(expectedUrl);
  });

  it.each([
    'https://blog.example:8443/soup',
    'https://blog.example/#/recipes/soup',
    'https://blog.example/#!soup',
    'https://blog.example/?s=soup&t=90&source=garden',
    'https://blog.example/search?q=a%20b+c&print',
    'https://wiki.example/wiki/Mole_(sauce)',
  ])('leaves %s unchanged', (url) => {
    expect(getCanonicalUrl(url)).toBe(url);
  });
});
