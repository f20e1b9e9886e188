import { afterAll, expect, it } from 'vitest';
import { createTextAnalyzer } from '../../src/processing/summary/textAnalyzer.js';
import { createTextEmbedder } from '../../src/search/textEmbedder.js';

const embedder = createTextEmbedder();
const analyzer = createTextAnalyzer(embedder);
afterAll(() => Promise.all([analyzer.close(), embedder.close()]));

async function getCategory(fields) {
  const text = { url: 'https://blog.example/1', kind: 'post', ...fields };
  return (await analyzer.analyzeText(text, new AbortController().signal)).category;
}

it.each([
  ['recipe', 'Roast the cauliflower with cumin and serve it with yogurt.'],
  ['travel', 'Ten days in Georgia: our route, the trains and where we stayed.'],
  ['place', 'A tiny noodle restaurant on Canal Street, open late, no bookings.'],
  ['product', 'These earbuds cost $59, last eight hours and come in three colours.'],
  ['article', 'Researchers report that glaciers are shrinking faster than models predicted.'],
  ['howto', 'How to fix a squeaky door: remove the hinge pin and oil it.'],
  ['fitness', 'Three sets of push-ups, lunges and planks for a full body workout.'],
  ['other', 'My dog when I say the word walk, I cannot stop laughing'],
])('assigns %s', async (expected, caption) => {
  expect(await getCategory({ caption })).toBe(expected);
});

it('follows the category that structured data states', async () => {
  const caption = 'Roast the cauliflower with cumin.';
  expect(await getCategory({ caption, categoryHint: 'product' })).toBe('product');
});

it('assigns other to an item without text', async () => {
  expect(await getCategory({})).toBe('other');
});
