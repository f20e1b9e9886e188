import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseLink } from '../../src/links/parseLink.js';

const RUN_OPTIONS = { seed: 20_270_110, numRuns: 1000 };

const URL_TEMPLATES = {
  instagram: [
    'https://www.instagram.com/p/ID/',
    'https://instagram.com/reel/ID',
    'https://m.instagram.com/USER/p/ID/',
    'http://instagr.am/tv/ID',
  ],
  tiktok: [
    'https://www.tiktok.com/@USER/video/ID',
    'https://tiktok.com/@/photo/ID',
    'https://www.tiktokv.com/share/video/ID/',
    'https://m.tiktok.com/v/ID.html',
  ],
  x: [
    'https://x.com/USER/status/ID',
    'https://twitter.com/i/web/status/ID',
    'https://fixupx.com/USER/status/ID/photo/1',
  ],
};

// Neighbouring IDs above 2^53 and codes that differ only in case are the ones at risk of merging.
const numericId = fc
  .oneof(fc.bigInt(1n, 2n ** 64n), fc.bigInt(7n * 10n ** 18n, 7n * 10n ** 18n + 9n))
  .map(String);
const shortcode = fc.oneof(fc.stringMatching(/^[\w-]{11}$/), fc.stringMatching(/^C[aA_-]{2}$/));
const post = fc.oneof(
  fc.record({ source: fc.constant('instagram'), id: shortcode }),
  fc.record({ source: fc.constantFrom('tiktok', 'x'), id: numericId }),
);

function generatePostUrl({ source, id }) {
  return fc
    .tuple(
      fc.constantFrom(...URL_TEMPLATES[source]),
      fc.stringMatching(/^[a-z]\w{0,8}_$/),
      fc.webQueryParameters(),
      fc.webFragments(),
    )
    .map(([template, user, query, fragment]) => {
      const url = template.replace(/USER|ID/g, (name) => (name === 'ID' ? id : user));
      return `${url}?${query}#${fragment}`;
    });
}

const sharedPost = post.chain((value) => generatePostUrl(value).map((url) => ({ ...value, url })));
const webUrl = fc.webUrl({
  withQueryParameters: true,
  withFragments: true,
  authoritySettings: { withPort: true, withUserInfo: true },
});
const irregularUrl = fc
  .tuple(
    fc.constantFrom('instagram.com', 'vm.tiktok.com', 'tiktok.com', 'x.com', 't.co', 'a.example'),
    fc.array(
      fc.oneof(
        fc.constantFrom('/', '/p/', '/t/', '/share/', '/status/', '/@/video/', '/..', '1', '%2e'),
        fc.constantFrom('?', '&', '#', '#/', 'utm_id=1', 's=1', '%c3', 'link/v2', 'target=a'),
        fc.string({ unit: 'grapheme', maxLength: 3 }),
      ),
    ),
  )
  .map(([host, parts]) => `https://${host}/${parts.join('')}`);

const getCanonicalUrl = (url) => parseLink(url)?.canonicalUrl;

it('maps a canonical URL to itself', () => {
  const anyUrl = fc.oneof(
    webUrl,
    irregularUrl,
    sharedPost.map(({ url }) => url),
  );
  fc.assert(
    fc.property(anyUrl, (url) => {
      const canonicalUrl = getCanonicalUrl(url);
      fc.pre(canonicalUrl !== undefined);
      expect(getCanonicalUrl(canonicalUrl)).toBe(canonicalUrl);
    }),
    RUN_OPTIONS,
  );
});

it('gives all shares of a post one canonical URL', () => {
  const urlPair = post.chain((value) => fc.tuple(generatePostUrl(value), generatePostUrl(value)));
  fc.assert(
    fc.property(urlPair, ([firstUrl, secondUrl]) => {
      expect(parseLink(firstUrl).canonicalUrl).toBe(parseLink(secondUrl).canonicalUrl);
    }),
    RUN_OPTIONS,
  );
});

it('never merges distinct posts', () => {
  fc.assert(
    fc.property(sharedPost, sharedPost, (first, second) => {
      fc.pre(first.source !== second.source || first.id !== second.id);
      expect(getCanonicalUrl(first.url)).not.toBe(getCanonicalUrl(second.url));
    }),
    RUN_OPTIONS,
  );
});

it('never merges pages that differ in the value of a content parameter', () => {
  const valuePair = fc.uniqueArray(fc.string({ unit: 'grapheme' }), { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(valuePair, (values) => {
      const [first, second] = values.map((value) =>
        getCanonicalUrl(`https://blog.example/?id=${encodeURIComponent(value)}&utm_id=1`),
      );
      expect(first).not.toBe(second);
    }),
    RUN_OPTIONS,
  );
});
