import { describe, expect, test } from 'vitest';
import { composePhotoText, composeVideoText } from '../../src/processing/screenText/composeText.js';

/** A row as the recogniser reports it, centred in a frame 720 pixels wide. */
function createRow(text, centerY = 100, { minConfidence = 0.99, centerX = 360 } = {}) {
  const box = { centerX, centerY, width: 20 * text.length + 20, height: 40, angle: 0 };
  return { text, box, confidence: 0.95, minConfidence };
}

const createBlock = (...texts) => texts.map((text, index) => createRow(text, 100 + 50 * index));

const composeLines = (...samples) => composeVideoText(samples)?.split('\n');
const createUncertainRow = (text, centerY = 100) =>
  createRow(text, centerY, { minConfidence: 0.6 });

describe('rows of one frame', () => {
  test.each([
    ['a step', ['1. Rinse the rice until', 'the water is clear']],
    ['a step that wraps before a number', ['Step 2: Simmer it for', '20 minutes']],
    ['a step under its number', ['Step 3', 'Fluff with a fork']],
    ['a title in capitals', ['QUICK GARLIC', 'NOODLES']],
    ['a sentence', ['This is the one trick', 'that nobody tells you', 'about sourdough']],
  ])('joins %s', (_name, rows) => {
    expect(composeLines(createBlock(...rows))).toEqual([rows.join(' ')]);
  });

  test.each([
    ['quantities', ['2 large onions', '400 g tinned tomatoes', 'salt']],
    ['short lower-case entries', ['olive oil', 'sea salt', 'black pepper']],
    ['capitalised entries', ['Pack a rain jacket', 'Book the ferry early', 'Carry some cash']],
    ['bullets', ['- two ripe avocados', '- one lime']],
    ['steps', ['1. Chop the onion', '2. Fry it']],
  ])('keeps a list of %s on separate lines', (_name, rows) => {
    expect(composeLines(createBlock(...rows))).toEqual(rows);
  });

  test('reads two columns one after the other', () => {
    const rows = [
      createRow('Apples', 100, { centerX: 150 }),
      createRow('Leeks', 100, { centerX: 550 }),
      createRow('Pears', 150, { centerX: 150 }),
      createRow('Onions', 150, { centerX: 550 }),
    ];
    expect(composeLines(rows)).toEqual(['Apples', 'Pears', 'Leeks', 'Onions']);
  });

  test('keeps a quantity in a table with its label', () => {
    const rows = [
      createRow('Flour', 100, { centerX: 150 }),
      createRow('200 g', 100, { centerX: 550 }),
    ];
    expect(composeLines(rows)).toEqual(['Flour 200 g']);
  });

  test('marks a quantity that was not read', () => {
    expect(composeLines([createRow('tsp cinnamon')])).toEqual(['[?] tsp cinnamon']);
  });

  test('drops stray characters', () => {
    expect(composeLines([createRow('o'), createRow('-', 400)])).toBeUndefined();
  });
});

describe('rows across frames', () => {
  test('lists each line once, in first-seen order', () => {
    const title = createRow('Weekend in Porto', 600);
    const later = createRow('Book the train');
    expect(composeLines([title], [later, title], [], [], [title])).toEqual([
      title.text,
      later.text,
    ]);
  });

  test('keeps lines that differ only in a number', () => {
    const lines = ['Hold the plank for 30 seconds', 'Hold the plank for 45 seconds'];
    expect(composeLines(...lines.map((text) => [createRow(text)]))).toEqual(lines);
  });

  test('keeps lines that differ only in a decimal point', () => {
    expect(composeLines([createRow('Lift 1.5 kg')], [createRow('Lift 15 kg')])).toHaveLength(2);
  });

  test('keeps similar lines that were both read with certainty', () => {
    const lines = ['Lunge with the left leg', 'Lunge with the right leg'];
    expect(composeLines(...lines.map((text) => [createRow(text)]))).toEqual(lines);
  });

  test('votes on the spelling', () => {
    const readings = ['Fold the clough', 'Fold the dough', 'Fold the dough'];
    expect(composeLines(...readings.map((text) => [createUncertainRow(text)]))).toEqual([
      'Fold the dough',
    ]);
  });

  test('prefers a reading that has all its spaces', () => {
    const readings = ['Rest60 sec', 'Rest 60 sec', 'Rest60 sec'];
    expect(composeLines(...readings.map((text) => [createRow(text)]))).toEqual(['Rest 60 sec']);
  });

  test('replaces one uncertain number with the certain reading next to it', () => {
    expect(composeLines([createUncertainRow('Bake at 130')], [createRow('Bake at 180')])).toEqual([
      'Bake at 180',
    ]);
  });

  test('prefers an identified fraction to the unknown marker', () => {
    const marked = createRow('[?] cup of milk', 100, { minConfidence: 0 });
    expect(composeLines([marked], [marked], [createRow('⅔ cup of milk')])).toEqual([
      '⅔ cup of milk',
    ]);
  });

  test('keeps only the complete form of a line that is typed out', () => {
    expect(
      composeLines([createRow('Preheat the ov')], [createRow('Preheat the oven first')]),
    ).toEqual(['Preheat the oven first']);
  });

  test('does not take "5 reps" for a part of "15 reps"', () => {
    expect(composeLines([createRow('5 reps')], [createRow('15 reps')])).toEqual([
      '5 reps',
      '15 reps',
    ]);
  });

  test('sorts a step that was read late', () => {
    const [first, second, third] = createBlock('1. Wash', '2. Peel', '3. Slice');
    expect(composeLines([first, third], [first, second, third])).toEqual([
      '1. Wash',
      '2. Peel',
      '3. Slice',
    ]);
  });

  test('does not interleave two step lists', () => {
    const lines = ['1. Wash', '2. Peel', '1. Whisk', '2. Pour'];
    expect(composeLines(...lines.map((text) => [createRow(text)]))).toEqual(lines);
  });
});

describe('watermarks', () => {
  const handle = createRow('@green.kitchen', 60);

  test('lists an account handle last', () => {
    expect(composeLines([handle, createRow('Pea soup', 400)])).toEqual(['Pea soup', handle.text]);
  });

  test.each([
    ['at the same position', createUncertainRow('qreen.kitcnen', 60)],
    ['at another position', createUncertainRow('@green.kitchem', 1200)],
  ])('drops a misreading of the handle %s', (_name, misreading) => {
    expect(composeLines([handle], [misreading])).toEqual([handle.text]);
  });

  test('drops a platform logo', () => {
    expect(composeLines([createRow('TikTok', 20), handle])).toEqual([handle.text]);
  });
});

test('keeps an ingredient that repeats within one photo', () => {
  const rows = ['Dough:', '1 tsp salt', 'Filling:', '1 tsp salt'];
  expect(composePhotoText([createBlock(...rows)])).toBe(rows.join('\n'));
});
