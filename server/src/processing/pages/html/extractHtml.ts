import { decodeText } from '../decodeText.js';
import type { DocumentInput, PageFields, ParsedPage } from '../parsedPage.js';
import { readArticle } from './article.js';
import { removeBoilerplate } from './boilerplate.js';
import {
  detectInterstitial,
  isConsentNotice,
  isPlaceholder,
  readInterstitialSignals,
} from './interstitial.js';
import { findVideoUrl, isVideoMainContent } from './mainVideo.js';
import { listCoverUrls, readAuthor, readDescription, readTitle } from './metadata.js';
import { appendRemainder } from './pageText.js';
import { readProduct, renderProduct } from './product.js';
import { readStructuredRecipes, renderRecipe } from './recipe.js';
import { readRecipeSections } from './recipeSections.js';
import { SourcePage } from './sourcePage.js';
import { listLines } from './structuredData.js';
import { readBlocks, renderBlocks } from './textBlocks.js';

export function extractHtml(input: DocumentInput): ParsedPage {
  const page = new SourcePage(decodeText(input), input.url);
  const signals = readInterstitialSignals(page);
  const title = readTitle(page);
  const coverUrls = listCoverUrls(page);
  const videoUrl = findVideoUrl(page);
  const [structuredRecipe] = readStructuredRecipes(page);
  const product = structuredRecipe ? undefined : readProduct(page, title);

  removeBoilerplate(page.document.body);
  const sections = product ? undefined : readRecipeSections(readBlocks(page.document.body));
  const recipe =
    (structuredRecipe && {
      ...structuredRecipe,
      ingredients: structuredRecipe.ingredients.length
        ? structuredRecipe.ingredients
        : (sections?.ingredients ?? []),
      steps: structuredRecipe.steps.length ? structuredRecipe.steps : (sections?.steps ?? []),
    }) ||
    sections;
  const article = readArticle(page.document, title);
  const blocks =
    isPlaceholder(article.blocks) || isConsentNotice(article.blocks) ? [] : article.blocks;

  const fields: PageFields = {
    title,
    author: readAuthor(page, article.byline),
    description: readDescription(page),
  };
  if (recipe) {
    fields.pageText = appendRemainder(renderRecipe(recipe), blocks);
    fields.categoryHint = 'recipe';
  } else if (product) {
    fields.pageText = appendRemainder(renderProduct(product), blocks);
    fields.categoryHint = 'product';
  } else {
    const type = detectInterstitial(signals, article.blocks);
    if (type) return { status: 'interstitial', type };
    fields.pageText =
      renderBlocks(blocks) || listLines(page.articleEntity?.articleBody).join('\n\n');
  }
  if (videoUrl && !product && isVideoMainContent(page, fields.pageText.length)) {
    return { status: 'content', fields, coverUrls, videoUrl };
  }
  if (fields.pageText) return { status: 'content', fields, coverUrls };
  if (!signals.hasOpenGraphTags) return { status: 'empty' };
  return { status: 'content', fields: { ...fields, notice: 'metadata_only' }, coverUrls };
}
