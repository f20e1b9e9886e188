import { Database } from '../dev/testing/api/Database';
import { searchItems } from './offlineSearch';

function createItems(...fieldSets) {
  const db = new Database();
  return fieldSets.map((fields) => db.addItem(fields));
}

const getTitles = (results) => results.map(({ item }) => item.title);

test('ignores case and accents, and matches unfinished words', () => {
  const items = createItems({ title: 'Crème Brûlée' }, { title: 'Soup' });
  expect(getTitles(searchItems(items, 'creme brul'))).toEqual(['Crème Brûlée']);
});

test('leaves out items that match only filler words', () => {
  const items = createItems(
    { title: 'The soup' },
    { title: 'The lemon pasta' },
    { title: 'The hike' },
  );
  expect(getTitles(searchItems(items, 'the lemon thing'))).toEqual(['The lemon pasta']);
});

test('finds words in a script that is written without spaces', () => {
  const items = createItems({ title: '东京的拉面店' }, { title: 'Soup' });
  expect(getTitles(searchItems(items, '拉面'))).toEqual(['东京的拉面店']);
});

test('highlights the match in an excerpt of its field', () => {
  const transcript = `${'stir well '.repeat(20)}add the Crème\nfraîche ${'and wait '.repeat(30)}`;
  const [{ snippet }] = searchItems(createItems({ transcript }), 'creme');

  expect(snippet.field).toBe('transcript');
  expect(snippet.text).toMatch(/^…(stir|well) .*add the Crème fraîche .*(and|wait)…$/);
  expect(snippet.highlights.map(({ start, end }) => snippet.text.slice(start, end))).toEqual([
    'Crème',
  ]);
});

test.each(['zzzz', '(.*', ''])('finds nothing for %j', (text) => {
  expect(searchItems(createItems({ title: 'Soup' }), text)).toEqual([]);
});
