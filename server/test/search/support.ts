import { afterAll } from 'vitest';
import { createTextAnalyzer } from '../../src/processing/summary/textAnalyzer.js';
import { storeSearchIndex } from '../../src/search/searchIndex.js';
import { createTextEmbedder } from '../../src/search/textEmbedder.js';
import { saveItem } from '../support/actions.js';

export const PASTA = {
  kind: 'video',
  title: 'Creamy lemon pasta',
  caption: 'weeknight favourite #easyrecipe',
  screenText: '200g spaghetti\n2 lemons\n50g parmesan\n1. Boil for 9 minutes\n2. Toss with butter',
  transcript: 'Zest the lemons while the water heats. Keep a cup of it for the sauce.',
};

export const BREAD = {
  title: 'Banana bread',
  pageText: [
    'Ingredients\n- 3 ripe bananas\n- 240 g flour\n- 1 teaspoon baking soda',
    'Steps\n1. Heat the oven to 175°C.\n2. Fold in the baking soda until smooth.\n3. Bake for 55 minutes.',
    'Toasting the walnuts adds five minutes to this banana bread, and the loaf is better for it.',
    'Storing\nWrapped in a cloth, the loaf keeps for four days on the counter or longer in the freezer.',
  ].join('\n\n'),
};

export const SQUATS = {
  kind: 'video',
  title: 'Leg day',
  transcript: 'Do four sets of barbell squats, then lunges. Rest for two minutes between sets.',
};

export const RUNNING = {
  title: 'Interval running plan',
  pageText: 'Warm up, sprint for thirty seconds and jog to recover. Train three times a week.',
};

export const MUSEUM = {
  title: 'Musée Carnavalet',
  pageText: 'The museum tells the history of Paris in two old mansions. It is closed on Mondays.',
};

/** Returns a function that gives a user a ready item, analysed as the worker would analyse it. */
export function createItemFactory(server) {
  const embedder = createTextEmbedder();
  const analyzer = createTextAnalyzer(embedder);
  afterAll(() => Promise.all([analyzer.close(), embedder.close()]));

  return async function addItem(user, fields, saveFields = {}) {
    const item = await saveItem(user, saveFields);
    const text = { url: item.url, kind: 'page', ...fields };
    const analysis = await analyzer.analyzeText(text, new AbortController().signal);
    const { kind, caption, transcript, screenText, pageText, notice } = text;
    const { title, summary, category, searchIndex } = analysis;
    await server.pool.query(
      `UPDATE items
       SET status = 'ready', processed_at = now(), kind = $2, caption = $3, transcript = $4,
         screen_text = $5, page_text = $6, processing_notice = $7, title = $8, summary = $9,
         category = $10
       WHERE id = $1`,
      [item.id, kind, caption, transcript, screenText, pageText, notice, title, summary, category],
    );
    await storeSearchIndex(server.pool, item.id, searchIndex);
    return { ...item, title };
  };
}

export async function searchItems(user, q, parameters = {}) {
  const response = await user
    .get('/search')
    .query({ q, ...parameters })
    .expect(200);
  return response.body.results;
}

/** Returns the events of the stream, and the answer and the sources that they carry. */
export async function askQuestion(user, text) {
  const response = await user.post('/questions').send({ text }).buffer().expect(200);
  const events = Array.from(response.text.matchAll(/^event: (\w+)\ndata: (.*)\n\n/gm), (match) => ({
    event: match[1],
    data: JSON.parse(match[2]),
  }));
  return {
    events,
    headers: response.headers,
    answer: events.map(({ data }) => data.text ?? '').join(''),
    sourceIds: events.at(-1).data.item_ids,
  };
}
