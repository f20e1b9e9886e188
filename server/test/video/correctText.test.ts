import { expect, test } from 'vitest';
import { correctText } from '../../src/processing/screenText/correctText.js';

test.each([
  ['2 Ib beef', '2 lb beef'],
  ['½ Ibs', '½ lbs'],
  ['250 mI milk', '250 ml milk'],
  ['8 0z pasta', '8 oz pasta'],
  ['18O°C', '180°C'],
  ['2 1b beef', '2 lb beef'],
  ['Rows 3×20', 'Rows 3 x 20'],
  ['10 MIn ABS', '10 MIN ABS'],
  ['[Miso soup .', 'Miso soup'],
  ['1.Boil water', '1. Boil water'],
  ['Step1:Boil', 'Step 1: Boil'],
  ['Juice of 2limes', 'Juice of 2 limes'],
  ['11/2 cups flour', '1 1/2 cups flour'],
  ['% cup sugar', '[?] cup sugar'],
  ['/4 tsp salt', '[?] tsp salt'],
])('corrects "%s" to "%s"', (input, expected) => {
  expect(correctText(input)).toBe(expected);
});

test.each([
  'Ibiza in 2 days',
  '1.5 kg',
  '300g rice',
  'Opens 11/2 at 7:30',
  '20% off',
  '70 % cocoa',
  '@cook4you',
  'CHEAP DVDs',
  '5000 mAh',
])('leaves "%s" unchanged', (text) => {
  expect(correctText(text)).toBe(text);
});
