import { describe, expect, test } from 'vitest';
import {
  ARTICLE_HTML,
  ARTICLE_TEXT,
  buildJsonLd,
  buildList,
  extractFields,
  extractPage,
  PARAGRAPHS_HTML,
} from './support/html.js';

const INGREDIENTS = ['200 g spaghetti', '2 tbsp butter', '½ cup cream', 'Salt'];
const STEPS = [
  'Boil the spaghetti in salted water for nine minutes.',
  'Melt the butter and warm the cream over a low heat.',
  'Toss everything together and serve it at once.',
];
const RECIPE_TEXT = `Ingredients
- 200 g spaghetti
- 2 tbsp butter
- ½ cup cream
- Salt

Steps
1. ${STEPS[0]}
2. ${STEPS[1]}
3. ${STEPS[2]}`;

const ingredientList = buildList('ul', INGREDIENTS);
const stepList = buildList('ol', STEPS);
const cardHtml = `<h2>Ingredients</h2>${ingredientList}<h2>Method</h2>${stepList}`;
const buildRecipe = (overrides = {}) =>
  buildJsonLd({
    '@type': 'Recipe',
    recipeIngredient: INGREDIENTS,
    recipeInstructions: STEPS,
    ...overrides,
  });

describe('structured recipe', () => {
  test('comes first, then the story, with nothing repeated', () => {
    const fields = extractFields(buildRecipe(), `<article>${PARAGRAPHS_HTML}${cardHtml}</article>`);
    expect(fields).toMatchObject({
      pageText: `${RECIPE_TEXT}\n\n${ARTICLE_TEXT}`,
      categoryHint: 'recipe',
    });
  });

  test('states the yield and the times', () => {
    const head = buildRecipe({
      recipeYield: [2, '2 bowls'],
      prepTime: 'PT0M',
      cookTime: 'PT15M',
      totalTime: 'PT90M',
    });
    expect(extractFields(head, '').pageText).toBe(
      `${RECIPE_TEXT}\n\nYield: 2 bowls\nCook time: 15 min\nTotal time: 1 h 30 min`,
    );
  });

  test.each([
    [
      'HowToStep entities',
      STEPS.map((text) => ({ '@type': 'HowToStep', name: text.slice(0, 8), text })),
    ],
    ['one string of lines', STEPS.join('\n')],
    ['one line of numbered steps', STEPS.map((text, index) => `${index + 1}. ${text}`).join(' ')],
    ['ListItem entities', STEPS.map((text) => ({ '@type': 'ListItem', item: { text } }))],
    ['an HTML list', stepList],
    ['steps with their own numbers', STEPS.map((text, index) => `Step ${index + 1}: ${text}`)],
  ])('reads instructions given as %s', (_name, recipeInstructions) => {
    expect(extractFields(buildRecipe({ recipeInstructions }), '').pageText).toBe(RECIPE_TEXT);
  });

  test.each([
    ['an ItemList', { '@type': 'ItemList', itemListElement: INGREDIENTS }],
    [
      'PropertyValue entities',
      [{ value: 200, unitText: 'g', name: 'spaghetti' }, ...INGREDIENTS.slice(1)],
    ],
  ])('reads ingredients given as %s', (_name, recipeIngredient) => {
    expect(extractFields(buildRecipe({ recipeIngredient }), '').pageText).toBe(RECIPE_TEXT);
  });

  test('is the one that the title names', () => {
    const sideDish = buildRecipe({ name: 'Green salad', recipeIngredient: ['1 lettuce'] });
    const head = `<title>Creamy pasta</title>${sideDish}${buildRecipe({ name: 'Creamy pasta' })}`;
    expect(extractFields(head, '').pageText).toBe(RECIPE_TEXT);
  });

  test('numbers steps across sections', () => {
    const recipeInstructions = [
      { '@type': 'HowToSection', name: 'Pasta', itemListElement: ['Boil.'] },
      { '@type': 'HowToSection', name: 'Sauce', itemListElement: ['Stir.'] },
    ];
    expect(extractFields(buildRecipe({ recipeInstructions }), '').pageText).toContain(
      'Steps\nPasta\n1. Boil.\nSauce\n2. Stir.',
    );
  });

  test('keeps a step that starts with a decimal quantity', () => {
    const head = buildRecipe({ recipeInstructions: ['1.5 litres of water go in first.'] });
    expect(extractFields(head, '').pageText).toContain('1. 1.5 litres of water go in first.');
  });

  test('survives a raw line feed and a trailing comma in JSON-LD', () => {
    const head = buildRecipe({ name: 'Pasta' }).replace('"Pasta"', '"Lemon\npasta",');
    expect(extractFields(head, '').pageText).toBe(RECIPE_TEXT);
  });

  test.each([
    ['a final semicolon', buildRecipe().replace('}<', '};<')],
    ['a comment wrapper', buildRecipe().replace('>{', '><!-- {').replace('}<', '} --><')],
    ['a CDATA wrapper', buildRecipe().replace('>{', '>//<![CDATA[\n{').replace('}<', '}\n//]]><')],
    ['an escaped type', buildRecipe().replace('ld+json', 'ld&#x2B;json')],
  ])('is read from JSON-LD with %s', (_name, head) => {
    expect(extractFields(head, '').pageText).toBe(RECIPE_TEXT);
  });

  test('is read from microdata', () => {
    const ingredients = INGREDIENTS.map((text) => `<p itemprop="recipeIngredient">${text}</p>`);
    const body = `<div itemscope itemtype="https://schema.org/Recipe">${ingredients.join('')}<div itemprop="recipeInstructions">${stepList}</div></div>`;
    expect(extractFields('', body).pageText).toBe(RECIPE_TEXT);
  });

  test('takes quantities and group headings from the page', () => {
    const head = buildRecipe({ recipeIngredient: ['spaghetti', 'butter', 'cream', 'Salt'] });
    const body = `<h3>Pasta</h3>${buildList('ul', INGREDIENTS.slice(0, 1))}<h3>Sauce</h3>${buildList('ul', INGREDIENTS.slice(1))}`;
    expect(extractFields(head, body).pageText).toContain(
      'Ingredients\nPasta\n- 200 g spaghetti\nSauce\n- 2 tbsp butter',
    );
  });

  test('takes missing steps from the page', () => {
    expect(extractFields(buildRecipe({ recipeInstructions: [] }), cardHtml).pageText).toBe(
      RECIPE_TEXT,
    );
  });

  test('keeps a bounded part of a long story, in whole paragraphs', () => {
    const story = Array.from(
      { length: 300 },
      (_, index) => `<p>Memory ${index}: ${STEPS.join(' ')}</p>`,
    );
    const { pageText } = extractFields(buildRecipe(), story.join(''));
    expect(pageText.length).toBeLessThan(11_000);
    expect(pageText).toMatch(/at once\.$/);
  });

  test('keeps its text on a video page', () => {
    expect(extractPage(buildRecipe(), '<video controls src="/pasta.mp4"></video>')).toMatchObject({
      videoUrl: 'https://blog.example/pasta.mp4',
      fields: { pageText: RECIPE_TEXT },
    });
  });
});

describe('recipe without structured data', () => {
  const toParagraphs = (lines) => lines.map((line) => `<p>${line}</p>`).join('');

  test.each([
    ['lists under headings', cardHtml],
    ['the method first', `<h2>Method</h2>${stepList}<h2>Ingredients</h2>${ingredientList}`],
    [
      'German headings',
      `<h2>Zutaten</h2>${ingredientList}<h2>Zubereitung</h2>${toParagraphs(STEPS)}`,
    ],
    [
      'line breaks',
      `<p><b>Ingredients:</b><br>${INGREDIENTS.join('<br>')}</p>${toParagraphs(STEPS)}`,
    ],
    ['no heading', ingredientList + stepList],
  ])('is read from %s', (_name, body) => {
    expect(extractFields('', body)).toMatchObject({
      pageText: RECIPE_TEXT,
      categoryHint: 'recipe',
    });
  });

  test.each([
    ['a teaser entity', buildJsonLd({ '@type': 'Recipe', name: 'Pasta' }), ARTICLE_HTML],
    [
      'a list without quantities',
      '',
      `<h2>Ingredients</h2>${buildList('ul', ['Trust', 'Luck'])}${ARTICLE_HTML}`,
    ],
    [
      'a list of years',
      '',
      `<h2>Ingredients of a boom</h2>${buildList('ul', ['1999 rates', '2004 credit'])}${ARTICLE_HTML}`,
    ],
    [
      'a list of weights',
      '',
      buildList('ul', ['20 kg squat', '12 kg row', '30 lb press']) + ARTICLE_HTML,
    ],
    [
      'a list of nutrients',
      '',
      buildList('ul', ['20 g protein', '9 g fat', '40 g carbs']) + ARTICLE_HTML,
    ],
  ])('is not inferred from %s', (_name, head, body) => {
    expect(extractFields(head, body).categoryHint).toBeUndefined();
  });
});
