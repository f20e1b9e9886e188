import { parseTextBlocks } from './parseTextBlocks';

test.each(['2. Boil the pasta', '2) Boil the pasta', 'Step 2: Boil the pasta'])(
  'reads "%s" as a step with its number',
  (line) => {
    expect(parseTextBlocks(line)).toEqual([
      { type: 'list', entries: [{ number: '2', text: 'Boil the pasta' }] },
    ]);
  },
);

test.each([' * 2 lemons', '- 2 lemons', '• 2 lemons'])('reads "%s" as a bullet', (line) => {
  expect(parseTextBlocks(line)).toEqual([
    { type: 'list', entries: [{ number: null, text: '2 lemons' }] },
  ]);
});

test.each(['1.5 cups of flour', '-5 degrees at night', '2024. What a year'])(
  'does not read "%s" as a list entry',
  (line) => {
    expect(parseTextBlocks(line)).toEqual([{ type: 'paragraph', text: line }]);
  },
);

test('reads a recipe as two headings with a list each', () => {
  const blocks = parseTextBlocks('Ingredients\n- 2 lemons\n- Pasta\n\nSteps\n1. Boil\n2. Toss');

  expect(blocks.map((block) => block.type)).toEqual(['heading', 'list', 'heading', 'list']);
});

test('lists unmarked lines under Ingredients as bullets, up to the next heading', () => {
  expect(parseTextBlocks('Ingredients\n2 lemons\nSalt\nMethod\n1. Boil')).toEqual([
    { type: 'heading', text: 'Ingredients' },
    {
      type: 'list',
      entries: [
        { number: null, text: '2 lemons' },
        { number: null, text: 'Salt' },
      ],
    },
    { type: 'heading', text: 'Method' },
    { type: 'list', entries: [{ number: '1', text: 'Boil' }] },
  ]);
});

test('does not read a quantity before a list as a heading', () => {
  expect(parseTextBlocks('50 g parmesan\n1. Boil')[0]?.type).toBe('paragraph');
});

test('starts a new list where steps follow bullets', () => {
  expect(parseTextBlocks('- 2 lemons\n1. Boil')).toHaveLength(2);
});

test('does not read a short sentence before a list as a heading', () => {
  expect(parseTextBlocks('This is easy.\n- Boil')[0]?.type).toBe('paragraph');
});

test.each([
  ['sentences', 'The water boils first. '.repeat(2600)],
  ['words without punctuation', 'boil the water '.repeat(4000)],
  ['text without spaces', '水を沸かす'.repeat(12_000)],
  ['emoji', `a${'🍋'.repeat(30_000)}`],
])('splits 60,000 characters of %s into short, intact paragraphs', (_name, text) => {
  const parts = parseTextBlocks(text).map((block) => ('text' in block ? block.text : ''));

  expect(Math.max(...parts.map((part) => part.length))).toBeLessThanOrEqual(700);
  expect(parts.filter((part) => /\p{Surrogate}/u.test(part))).toEqual([]);
  expect(parts.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
});

test('splits a very long list into several blocks', () => {
  expect(parseTextBlocks('- Lemon\n'.repeat(100))).toHaveLength(4);
});
