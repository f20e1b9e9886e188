import { CATEGORIES, type Category, type ItemKind } from '../../items/itemEnums.js';
import { computeCosine } from '../../search/vectors.js';
import centroids from './centroids.json' with { type: 'json' };

/** Added to the similarity: a page is rarely a joke or a clip, and a video is rarely an article. */
const PRIORS: Record<ItemKind, Partial<Record<Category, number>>> = {
  page: { article: 0.04, other: -0.04 },
  video: { article: -0.04 },
  post: {},
};

/** For measured ingredients with steps. Only a text that is clearly about something else loses it. */
const RECIPE_LAYOUT_PRIOR = 0.25;

export function measureCategorySimilarity(embedding: Float32Array, category: Category): number {
  return computeCosine(embedding, centroids[category]);
}

/** Returns the category whose example texts are nearest to `embedding` on average. */
export function classifyItem(
  embedding: Float32Array,
  kind: ItemKind,
  hasRecipeLayout = false,
): Category {
  const priors = { ...PRIORS[kind], recipe: hasRecipeLayout ? RECIPE_LAYOUT_PRIOR : 0 };
  const scores = CATEGORIES.map(
    (category) => measureCategorySimilarity(embedding, category) + (priors[category] ?? 0),
  );
  return CATEGORIES[scores.indexOf(Math.max(...scores))] ?? 'other';
}
