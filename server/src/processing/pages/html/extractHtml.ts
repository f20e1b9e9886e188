import { decodeText } from '../decodeText.js';
import type { DocumentInput, PageFields, ParsedPage } from '../parsedPage.js';
import { readArticle } from './article/article.js';
import { removeBoilerplate } from './article/boilerplate.js';
import { removeConsentBanners } from './article/consentBanners.js';
import { SourcePage } from './dom/sourcePage.js';
import { toComparisonKey } from './dom/strings.js';
import { listLines } from './dom/structuredData.js';
import { countCharacters, readBlocks, type TextBlock } from './dom/textBlocks.js';
import { detectInterstitial, readInterstitialSignals } from './interstitial.js';
import { findVideoUrl, isVideoMainContent } from './mainVideo.js';
import { listCoverUrls, readAuthor, readDescription, readTitle } from './metadata.js';
import { buildPageText } from './pageText.js';
import { isConsentNotice, isPlaceholder } from './placeholder.js';
import { readProduct } from './product/product.js';
import { readStructuredRecipe } from './recipe/structuredRecipe.js';

/** A page with more text than this is worth saving even if it then refreshes to another URL. */
const MAX_REDIRECT_PAGE_LENGTH = 300;
/** A longer text about cookies is an article or a policy that the user meant to save. */
const MAX_CONSENT_NOTICE_LENGTH = 1_500;
/** A delay below 10 s, then a URL that may be quoted. */
const REFRESH_PATTERN = /^\d(?:\.\d*)?\s*[;,]\s*(?:url\s*=\s*)?['"]?(.*[^'"])/i;

function readRefreshUrl(page: SourcePage): string | undefined {
  const target = REFRESH_PATTERN.exec(page.getMetaValue('refresh') ?? '')?.[1];
  const url = page.resolveUrl(target);
  return url === page.url ? undefined : url;
}

/** True when the only text is a masthead that the page's titles already hold. */
function repeatsTitle(page: SourcePage, blocks: TextBlock[]): boolean {
  const titles = [
    page.documentTitle,
    page.getMetaText('og:title'),
    page.getMetaText('og:site_name'),
  ];
  const titlesKey = toComparisonKey(titles.join(' '));
  return blocks.every(({ text }) => titlesKey.includes(toComparisonKey(text)));
}

export function extractHtml(input: DocumentInput): ParsedPage {
  const page = new SourcePage(decodeText(input), input.url);
  const signals = readInterstitialSignals(page);
  const title = readTitle(page);
  const coverUrls = listCoverUrls(page);
  const videoUrl = findVideoUrl(page);
  const structuredRecipe = readStructuredRecipe(page, title);
  const product = structuredRecipe ? undefined : readProduct(page, title);

  // From here on, the document no longer holds the whole page.
  const hasConsentBanner = removeConsentBanners(page.document.body) > 0;
  removeBoilerplate(page.document.body);
  const pageBlocks = readBlocks(page.document.body);
  const { blocks, byline } = readArticle(page.document, pageBlocks, {
    title,
    isSupplementary: Boolean(structuredRecipe ?? product),
  });
  const hasConsentNotice =
    countCharacters(blocks) <= MAX_CONSENT_NOTICE_LENGTH &&
    [blocks, pageBlocks].some(isConsentNotice);
  const isShell =
    isPlaceholder(blocks) ||
    ((hasConsentBanner || signals.hasOpenGraphTags) && repeatsTitle(page, blocks));
  const articleBlocks = hasConsentNotice || isShell ? [] : blocks;
  const { pageText, categoryHint } = buildPageText({
    structuredRecipe,
    product,
    pageBlocks,
    articleBlocks,
  });

  if (!categoryHint) {
    const type = detectInterstitial(signals, blocks);
    if (type) return { status: 'interstitial', type };
    const url = readRefreshUrl(page);
    const isRedirectPage = countCharacters(blocks) <= MAX_REDIRECT_PAGE_LENGTH;
    if (url && isRedirectPage && !signals.hasOpenGraphTags) return { status: 'redirect', url };
  }

  const fields: PageFields = {
    title: product?.name ?? title,
    author: readAuthor(page, byline),
    description: readDescription(page),
    pageText: pageText || listLines(page.articleEntity?.articleBody).join('\n\n'),
    categoryHint,
  };
  if (videoUrl && !product && isVideoMainContent(page, countCharacters(articleBlocks))) {
    return { status: 'content', fields, coverUrls, videoUrl };
  }
  if (fields.pageText) return { status: 'content', fields, coverUrls };
  if (signals.hasOpenGraphTags) {
    return { status: 'content', fields: { ...fields, notice: 'metadata_only' }, coverUrls };
  }
  if (hasConsentBanner || hasConsentNotice) return { status: 'interstitial', type: 'consent' };
  return { status: page.isTruncated ? 'oversized' : 'empty' };
}
