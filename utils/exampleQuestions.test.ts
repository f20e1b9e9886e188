import { Database } from '../dev/testing/api/Database';
import { buildExampleQuestions } from './exampleQuestions';

test('asks about the main part of a title', () => {
  const item = new Database().addItem({ title: 'Lemon pasta | A Blog', category: 'recipe' });
  expect(buildExampleQuestions([item])).toEqual(['How do I make “Lemon pasta”?']);
});

test('uses one ready item per category', () => {
  const db = new Database();
  const items = [
    db.addItem({ title: 'Porto', category: 'travel', status: 'queued' }),
    db.addItem({ title: 'Lisbon', category: 'travel' }),
    db.addItem({ title: 'Kyoto', category: 'travel' }),
  ];
  expect(buildExampleQuestions(items)).toEqual(['What did I save about “Lisbon”?']);
});

test('shortens a long title at a word boundary', () => {
  const title = 'The lemon pasta that everybody has been asking about all week';
  const item = new Database().addItem({ title, category: 'recipe' });
  expect(buildExampleQuestions([item])).toEqual([
    'How do I make “The lemon pasta that everybody has been asking…”?',
  ]);
});
