import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createFolder, joinFolder, saveItem } from '../support/actions.js';
import { startTestServer } from '../support/testServer.js';
import {
  BREAD,
  createItemFactory,
  MUSEUM,
  PASTA,
  RUNNING,
  searchItems,
  SQUATS,
} from './support.js';

const server = await startTestServer();
const addItem = createItemFactory(server);

const CAMERA = {
  title: 'Fujifilm X100 review',
  pageText: 'A compact camera with Wi-Fi and a rain cover.',
};
const RAMEN = { title: '東京のラーメン屋', pageText: '新宿駅の近くにある人気の店です。' };
const BORSCHT = { title: 'Борщ со сметаной', pageText: 'Свёкла и капуста варятся час.' };

const user = await server.signIn();
for (const fields of [PASTA, BREAD, SQUATS, RUNNING, MUSEUM, CAMERA, RAMEN, BORSCHT]) {
  await addItem(user, fields);
}

const listTitles = (results) => results.map(({ item }) => item.title);
const listHighlightedWords = ({ text, highlights }) =>
  highlights.map(({ start, end }) => text.slice(start, end));

describe('matching', () => {
  it.each([
    ['filler words', 'what was that lemon video I saved last week', PASTA],
    ['another inflection', 'squatting', SQUATS],
    ['a missing letter', 'spagetti', PASTA],
    ['transposed letters', 'walntus', BREAD],
    ['two errors in a long word', 'carnevallet', MUSEUM],
    ['an unfinished word', 'runni', RUNNING],
    ['an unfinished last word', 'banana br', BREAD],
    ['a word without its accent', 'musee', MUSEUM],
    ['a hashtag', '#easyrecipe', PASTA],
    ['the words of a hashtag', 'easy', PASTA],
    ['two words typed as one', 'raincover', CAMERA],
    ['a hyphenated word typed as one', 'wifi', CAMERA],
    ['a quantity with its unit spelled out', '200 grams', PASTA],
    ['a spoken number typed in digits', '30 secs', RUNNING],
    ['a Japanese word inside a sentence', '新宿', RAMEN],
    ['a Russian word in another case', 'СВЕКЛА', BORSCHT],
    ['a NUL character', 'lemon\u0000 pasta', PASTA],
  ])('finds an item by %s', async (_name, query, expected) => {
    const [result] = await searchItems(user, query);
    expect(result).toMatchObject({ match_type: 'text', item: { title: expected.title } });
  });

  it('finds an item by meaning and marks it as related', async () => {
    const [result] = await searchItems(user, 'citrus noodles');
    expect(result).toMatchObject({
      match_type: 'related',
      snippet: null,
      item: { title: PASTA.title },
    });
  });

  it('finds an item by the meaning of a well-known name', async () => {
    const owner = await server.signIn();
    await addItem(owner, { title: 'Vietnam and Thailand', pageText: 'Our month of backpacking.' });
    expect(listTitles(await searchItems(owner, 'asia'))).toEqual(['Vietnam and Thailand']);
  });

  it('returns nothing for a word that is unrelated to every item', async () => {
    expect(await searchItems(user, 'taxes')).toEqual([]);
  });

  it('lists text matches before related items', async () => {
    const matchTypes = (await searchItems(user, 'flour')).map((result) => result.match_type);
    expect(matchTypes.join(' ')).toMatch(/^text( related)+$/);
  });

  it('ranks a match in the title above a match in the text', async () => {
    const owner = await server.signIn();
    await addItem(owner, { title: 'Winter notes', pageText: 'We bought a kayak and some rope.' });
    await addItem(owner, { title: 'Kayak notes', pageText: 'We bought a boat and some rope.' });
    expect(listTitles(await searchItems(owner, 'kayak'))).toEqual(['Kayak notes', 'Winter notes']);
  });

  it.each(['', '?!', 'asdfgh', 'zxqv wkjh'])('returns nothing for %j', async (query) => {
    expect(await searchItems(user, query)).toEqual([]);
  });

  it('keeps to the requested category', async () => {
    const results = await searchItems(user, 'minutes', { category: 'fitness' });
    expect(new Set(results.map(({ item }) => item.category))).toEqual(new Set(['fitness']));
  });

  it('finds an unprocessed save by the words of its link', async () => {
    const owner = await server.signIn();
    const item = await saveItem(owner, { url: 'https://blog.example/quince-jelly' });
    expect(await searchItems(owner, 'quince')).toMatchObject([{ item: { id: item.id } }]);
  });

  it('indexes a 2 MB transcript of distinct tokens', async () => {
    const owner = await server.signIn();
    const toLetters = (number) =>
      number.toString(26).replace(/\d/g, (digit) => 'qrstuvwxyz'[digit]);
    const tokens = Array.from(
      { length: 200_000 },
      (_, index) => `token${toLetters(20_000 + index)}`,
    );
    await addItem(owner, { kind: 'video', title: 'Long talk', transcript: tokens.join(' ') });
    expect(listTitles(await searchItems(owner, tokens[1_000]))).toEqual(['Long talk']);
  });

  it('answers any query without an error', async () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 12 }),
      fc.constantFrom(...`' \\ : * & | ! ( ) <-> % _ # - the lemon 1.5 中 ½ ℃ \u0301`.split(' ')),
    );
    const query = fc
      .tuple(fc.array(fragment, { maxLength: 8 }), fc.constantFrom('', ' '))
      .map(([fragments, separator]) => fragments.join(separator));
    await fc.assert(
      fc.asyncProperty(query, async (text) => void (await searchItems(user, text))),
      { numRuns: 150, seed: 1 },
    );
  });
});

describe('snippets', () => {
  it('names the field that matched', async () => {
    const [{ snippet }] = await searchItems(user, 'lunge squats');
    expect(snippet.field).toBe('transcript');
  });

  it('highlights each matched word', async () => {
    const [{ snippet }] = await searchItems(user, 'lunge squats');
    expect(listHighlightedWords(snippet)).toEqual(['squats', 'lunges']);
  });

  it('highlights the corrected word with its accents', async () => {
    const [{ snippet }] = await searchItems(user, 'musee carnavalt');
    expect(listHighlightedWords(snippet)).toEqual(['Musée', 'Carnavalet']);
  });

  it('shows list lines without their bullets', async () => {
    const [{ snippet }] = await searchItems(user, 'flour');
    expect(snippet.text).toMatch(/^240 g flour · 1 teaspoon baking soda/);
  });
});

describe('visibility', () => {
  it.each(['spaghetti', 'spagetti', 'spagh', 'citrus noodles'])(
    "does not find another user's item by %j",
    async (query) => {
      expect(await searchItems(await server.signIn(), query)).toEqual([]);
    },
  );

  it("does not correct a word to one that only another user's item has", async () => {
    const other = await server.signIn();
    await addItem(other, { title: 'Notes', pageText: 'We run.' });
    // Through the first user's "running", the typo would reach the stem of "run".
    expect(await searchItems(other, 'runnng')).not.toContainEqual(
      expect.objectContaining({ match_type: 'text' }),
    );
  });

  async function sharePasta() {
    const [owner, member] = [await server.signIn(), await server.signIn()];
    const folder = await createFolder(owner);
    await joinFolder(member, folder);
    await addItem(owner, PASTA, { folder_id: folder.id });
    return { member, folder };
  }

  it('finds a shared item', async () => {
    const { member } = await sharePasta();
    expect(listTitles(await searchItems(member, 'spagetti'))).toEqual([PASTA.title]);
  });

  it('does not find a shared item after the user has left its folder', async () => {
    const { member, folder } = await sharePasta();
    await member.post(`/folders/${folder.id}/leave`).expect(204);
    expect(await searchItems(member, 'spaghetti')).toEqual([]);
  });
});
