import { describe, expect, it } from 'vitest';
import {
  askQuestion,
  BREAD,
  createItemFactory,
  MUSEUM,
  PASTA,
  RUNNING,
  SQUATS,
} from '../search/support.js';
import { applyReceipt, saveItem } from '../support/actions.js';
import { startTestServer } from '../support/testServer.js';

const NOT_FOUND = { answer: "I couldn't find that in your saves", sourceIds: [] };

const server = await startTestServer();
const addItem = createItemFactory(server);
const user = await server.signIn();
await applyReceipt(user);
const pasta = await addItem(user, PASTA);
const bread = await addItem(user, BREAD);
const squats = await addItem(user, SQUATS);
const running = await addItem(user, RUNNING);
await addItem(user, MUSEUM);

describe('a question about a save', () => {
  it('names the save and says what it is', async () => {
    expect(await askQuestion(user, 'what was the lemon pasta')).toMatchObject({
      answer: expect.stringMatching(
        /^That's “Creamy lemon pasta”, a video from blog.example. It's a recipe with spaghetti.* \[1\]$/,
      ),
      sourceIds: [pasta.id],
    });
  });

  it('hedges when the save matches only part of the question', async () => {
    expect((await askQuestion(user, 'what was the lemon pasta with shrimp')).answer).toMatch(
      /^The closest match is “Creamy lemon pasta”/,
    );
  });

  it('does not read a quoted title as the wording of the question', async () => {
    const owner = await server.signIn();
    await addItem(owner, {
      title: 'How long to nap: 3 steps',
      pageText: 'Twenty minutes is enough to wake up fresh.',
    });
    expect((await askQuestion(owner, 'What was “How long to nap: 3 steps” about?')).answer).toMatch(
      /^That's/,
    );
  });

  it('is answered in a library of one item', async () => {
    const newUser = await server.signIn();
    const item = await addItem(newUser, PASTA);
    expect((await askQuestion(newUser, 'How long do I cook the lemon pasta?')).sourceIds).toEqual([
      item.id,
    ]);
  });
});

describe('a question about a detail', () => {
  it.each([
    ['how long do I bake the banana bread', 'Bake for 55 minutes. [1]'],
    ['what temperature for the banana bread?', 'Heat the oven to 175°C. [1]'],
    ['how much parmesan goes in the lemon pasta', '50g parmesan. [1]'],
    ['which day is the carnavalet closed', 'It is closed on Mondays. [1]'],
  ])('%s', async (question, expected) => {
    expect((await askQuestion(user, question)).answer).toBe(expected);
  });

  it('quotes the text below a matching heading', async () => {
    expect((await askQuestion(user, 'how do I store banana bread')).answer).toMatch(
      /^Wrapped in a cloth/,
    );
  });

  it('prefers screen text to a low-accuracy transcript', async () => {
    const owner = await server.signIn();
    await addItem(owner, {
      ...PASTA,
      notice: 'low_accuracy_transcript',
      transcript: 'boil four nine minutes and say the water',
    });
    expect((await askQuestion(owner, 'how long do I boil the pasta')).answer).toBe(
      'Boil for 9 minutes. [1]',
    );
  });

  it('cites each of two saves that answer equally', async () => {
    const owner = await server.signIn();
    await addItem(owner, { title: 'Rye loaf', pageText: 'Bake the loaf for 50 minutes.' });
    await addItem(owner, { title: 'Spelt loaf', pageText: 'Bake the loaf for 40 minutes.' });
    const { answer, sourceIds } = await askQuestion(owner, 'how long do I bake the loaf');
    expect(answer).toMatch(/^From “\w+ loaf”: Bake .* \[1\]\n\nFrom “\w+ loaf”: Bake .* \[2\]$/);
    expect(sourceIds).toHaveLength(2);
  });
});

describe('a question with a misspelt question word', () => {
  it.each(['hw long to boil spagetti', 'how lnog do I boil the pasta'])('%s', async (question) => {
    expect((await askQuestion(user, question)).answer).toBe('Boil for 9 minutes. [1]');
  });

  it('keeps a word that a save contains', async () => {
    const owner = await server.signIn();
    const item = await addItem(owner, { title: 'Wat Arun', pageText: 'A temple by the river.' });
    expect((await askQuestion(owner, 'wat')).sourceIds).toEqual([item.id]);
  });
});

describe('a question in other words than the save', () => {
  const PRAWNS = {
    title: 'Garlic prawns',
    pageText: 'Peel the prawns. Slice six cloves of garlic. Serve with bread.',
  };

  it('accepts a related word beside a word of the title', async () => {
    const owner = await server.signIn();
    await addItem(owner, PRAWNS);
    expect((await askQuestion(owner, 'how much garlic for the shrimp')).answer).toMatch(
      /^Slice six cloves of garlic/,
    );
  });

  it('is refused when related words are all that match', async () => {
    const owner = await server.signIn();
    await addItem(owner, PRAWNS);
    expect(await askQuestion(owner, 'how do I skin shrimp')).toMatchObject(NOT_FOUND);
  });

  it('offers the article whose title has its verb', async () => {
    const owner = await server.signIn();
    await addItem(owner, {
      title: 'Why we forget',
      categoryHint: 'article',
      pageText: 'Research suggests that recalling an idea is what makes a memory last.',
    });
    expect((await askQuestion(owner, 'how do i stop forgetting things')).answer).toMatch(
      /^The closest match is “Why we forget”.* recalling an idea/,
    );
  });
});

describe('a question for a list', () => {
  it('gives the ingredients', async () => {
    expect(await askQuestion(user, 'what are the ingredients for banana bread')).toMatchObject({
      answer:
        'What you need for “Banana bread” [1]\n- 3 ripe bananas\n- 240 g flour\n- 1 teaspoon baking soda',
      sourceIds: [bread.id],
    });
  });

  it.each(['how do I make the lemon pasta', 'what is the second step of the lemon pasta'])(
    'gives the steps for "%s"',
    async (question) => {
      expect((await askQuestion(user, question)).answer).toBe(
        'Steps for “Creamy lemon pasta” [1]\n1. Boil for 9 minutes\n2. Toss with butter',
      );
    },
  );

  it('lists the saves of a category', async () => {
    const { sourceIds } = await askQuestion(user, 'which workouts did I save');
    expect(sourceIds.toSorted()).toEqual([squats.id, running.id].toSorted());
  });

  it('lists the saves that have an ingredient', async () => {
    const owner = await server.signIn();
    await addItem(owner, PASTA);
    await addItem(owner, { ...BREAD, pageText: BREAD.pageText.replace('flour', 'butter') });
    expect((await askQuestion(owner, 'which recipes use butter')).sourceIds).toHaveLength(2);
  });

  it('lists the latest saves when it names no topic', async () => {
    expect((await askQuestion(user, 'what did I save this week')).answer).toMatch(
      /^Here are your latest saves:\n- Musée Carnavalet \[1\]\n/,
    );
  });
});

describe('a question that the saves do not answer', () => {
  it.each([
    'how do I file my taxes',
    'what was that sushi recipe',
    'lemon cheesecake',
    'how many calories are in the lemon pasta',
    'how much does the carnavalet cost',
    '???',
  ])('%s', async (question) => {
    expect(await askQuestion(user, question)).toMatchObject(NOT_FOUND);
  });

  it('ignores an item that is not ready', async () => {
    await saveItem(user, { caption: 'Quince jelly' });
    expect(await askQuestion(user, 'what was the quince jelly')).toMatchObject(NOT_FOUND);
  });

  it("ignores other users' items", async () => {
    expect(await askQuestion(await server.signIn(), 'what was the lemon pasta')).toMatchObject(
      NOT_FOUND,
    );
  });
});
