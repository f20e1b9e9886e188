import { describe, expect, it } from 'vitest';
import { parseLists } from '../../src/search/language/lists.js';
import { extractSentences } from '../../src/search/language/prose.js';
import { splitSentences } from '../../src/search/language/sentences.js';
import { listRelatedWords } from '../../src/search/language/thesaurus.js';

describe('splitSentences', () => {
  it.each([
    ['Dr. Lee met J. K. Moss in the U.S. today. She left.', 2],
    ['Add 2 tbsp. of oil. Stir.', 2],
    ['so good. make it tonight', 2],
    ['It costs $29.90 today.', 1],
    ['“Wow!” he said.', 1],
    ['晴れです。雨です。', 2],
  ])('splits %j into %i', (text, expectedCount) => {
    expect(splitSentences(text)).toHaveLength(expectedCount);
  });
});

describe('extractSentences', () => {
  it.each([
    ['trailing hashtags', 'Crisp gnocchi #food #fyp', ['Crisp gnocchi']],
    ['the sign of a hashtag in a sentence', 'Best pizza in #Naples', ['Best pizza in Naples']],
    ['a greeting', 'Hey guys! Today we make soup.', ['Today we make soup.']],
    ['a call to follow', 'Chill overnight. Follow for more!', ['Chill overnight.']],
    ['a promotional clause', 'My favourite pan, link in bio', ['My favourite pan']],
    ['emoji and links', 'So crisp 😍 Try it https://t.example/a', ['So crisp', 'Try it']],
    ['a watermark', 'Plank\n@coach.kai', ['Plank']],
  ])('removes %s', (_name, text, expected) => {
    expect(extractSentences(text)).toEqual(expected);
  });

  it('keeps an instruction that only resembles a call to follow', () => {
    expect(extractSentences('Follow the river north.')).toEqual(['Follow the river north.']);
  });
});

describe('parseLists', () => {
  it.each([
    '1. Mix\n2. Bake',
    '1) Mix\n2) Bake',
    'Step 1: Mix\nStep 2: Bake',
    '1️⃣ Mix 2️⃣ Bake',
    'Easy! 1. Mix 2. Bake',
    'Method\nMix\nBake',
  ])('finds the steps of %j', (text) => {
    expect(parseLists(text).steps).toEqual(['Mix', 'Bake']);
  });

  it('finds ingredients without a heading, and the title above them', () => {
    expect(
      parseLists('15 minute dal\n1 cup lentils\n2 onions\nsalt\n1. Fry\n2. Simmer'),
    ).toMatchObject({
      heading: '15 minute dal',
      ingredients: ['1 cup lentils', '2 onions', 'salt'],
      isRecipe: true,
    });
  });

  it('finds an ingredient that ends with an abbreviated unit', () => {
    const ingredient = 'куриное филе без кожи - 4 шт.';
    expect(parseLists(`Ingredients\n${ingredient}`).ingredients).toEqual([ingredient]);
  });

  it('does not take exercises for ingredients', () => {
    expect(parseLists('10 squats\n20 lunges\n3 rounds').ingredients).toEqual([]);
  });

  it('does not take a list of tools for a recipe', () => {
    expect(parseLists('You will need: 2 screws, a drill\n1. Drill\n2. Screw')).toMatchObject({
      ingredients: ['2 screws', 'a drill'],
      isRecipe: false,
    });
  });
});

describe('listRelatedWords', () => {
  it.each([
    ['a synonym', 'couch', 'sofa'],
    ['a synonym of the singular', 'couches', 'sofa'],
    ['a broader word', 'espresso', 'coffee'],
    ['a narrower word', 'cocktail', 'martini'],
  ])('lists %s', (_name, word, expected) => {
    expect(listRelatedWords(word)).toContain(expected);
  });

  it.each(['', 'zxqv', '新宿'])('lists nothing for %j', (word) => {
    expect(listRelatedWords(word)).toEqual([]);
  });
});
