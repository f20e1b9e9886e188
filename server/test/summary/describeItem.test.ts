import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeItem } from '../../src/processing/summary/describeItem.js';

const describeText = (fields) =>
  describeItem({ url: 'https://www.clips.example/1', kind: 'video', ...fields });

const DAL_SCREEN_TEXT =
  'RED LENTIL DAL\n1 cup red lentils\n1 can coconut milk\n1. Fry the onion\n2. Simmer\n@cook';
const LOW_ACCURACY_SPEECH = {
  notice: 'low_accuracy_transcript',
  transcript: 'fry the union and simmer',
};
const LAMP_TITLE = 'Nordlicht Stirnlampe Pro 400 Schwarz';
const LEAD = 'The council voted on Monday to close the old bridge to cars.';

describe('title', () => {
  it.each([
    ["the publisher's title", { title: 'Dal', caption: 'Something else' }, 'Dal'],
    [
      "the caption's first sentence",
      { caption: 'hey guys! crisp gnocchi tonight. So good #fyp' },
      'Crisp gnocchi tonight',
    ],
    [
      'the heading above a list on screen',
      { caption: 'so good', screenText: DAL_SCREEN_TEXT },
      'Red Lentil Dal',
    ],
    [
      'a name on screen before a vague caption',
      { caption: 'worth the wait', screenText: 'Casa Lupe\nopens at 7' },
      'Casa Lupe',
    ],
    [
      'the author before a low-accuracy transcript',
      { ...LOW_ACCURACY_SPEECH, author: 'Mia' },
      'Video by Mia',
    ],
    ['the host when there is nothing else', { caption: '#fyp' }, 'Video from clips.example'],
  ])('is %s', (_name, fields, expected) => {
    expect(describeText(fields).title).toBe(expected);
  });
});

describe('summary', () => {
  it('is written from the lists on screen when the transcript has low accuracy', () => {
    expect(describeText({ screenText: DAL_SCREEN_TEXT, ...LOW_ACCURACY_SPEECH }).summary).toBe(
      'Red Lentil Dal: a recipe with red lentils and coconut milk. Fry the onion, then simmer.',
    );
  });

  it("starts with a video's description when that names the subject", () => {
    const description = 'A red lentil dal that cooks in one pot.';
    expect(describeText({ description, screenText: DAL_SCREEN_TEXT }).summary).toBe(
      `${description} Fry the onion, then simmer.`,
    );
  });

  it('does not call a repair with one measured material a recipe', () => {
    const screenText = 'Fix a chair\n2 wood clamps\n50 ml glue\n1. Glue the joint\n2. Clamp it';
    expect(describeText({ screenText }).summary).toMatch(/^Fix a chair: a guide in 2 steps/);
  });

  it('leaves out greetings, hashtags and calls to follow', () => {
    const caption =
      'Hi everyone! This trail follows the cliffs to a lighthouse. Follow me for more #hiking';
    expect(describeText({ caption }).summary).toBe(
      'This trail follows the cliffs to a lighthouse.',
    );
  });

  it('marks a low-accuracy transcript as such when there is no other text', () => {
    expect(describeText(LOW_ACCURACY_SPEECH).summary).toMatch(/says roughly: “Fry the union/);
  });

  it('skips the byline and the dateline of an article', () => {
    const pageText = `By A. Writer and B. Writer, City Desk.\nLEEDS (Wire) — ${LEAD}`;
    expect(describeText({ kind: 'page', title: 'Vote', pageText }).summary).toBe(LEAD);
  });

  it.each([
    ['is cut off', 'The council voted on Monday to close the o...'],
    ['is about the site', 'Breaking news, sport and weather, every day.'],
  ])('ignores a description that %s', (_name, description) => {
    expect(describeText({ kind: 'page', title: 'Vote', description, pageText: LEAD }).summary).toBe(
      LEAD,
    );
  });

  it("states a product's price", () => {
    const pageText = 'Trail lamp\nPrice: $39\nA rechargeable lamp that runs for twelve hours.';
    expect(describeText({ kind: 'page', title: 'Trail lamp', pageText }).summary).toBe(
      'Trail lamp: listed at $39. A rechargeable lamp that runs for twelve hours.',
    );
  });

  it.each([
    ['a notice that does not name it', 'Versandkostenfrei ab 50 Euro bis zum Ende des Monats.'],
    ['a line that repeats its title', `${LAMP_TITLE} kaufen. ${LAMP_TITLE} im Angebot.`],
    ['a truncated preview', 'Die Stirnlampe leuchtet bis zu zwölf Stunden und...'],
    ['a table row', 'Stirnlampe | Gurt, Kabel, Tasche und Anleitung liegen bei.'],
  ])("skips %s on a product's page", (_name, line) => {
    const paragraph = 'Diese Stirnlampe wiegt nur achtzig Gramm und ist wasserdicht.';
    const pageText = `Price: €39\n${line}\n${paragraph}`;
    expect(
      describeText({ kind: 'page', categoryHint: 'product', title: LAMP_TITLE, pageText }).summary,
    ).toBe(`${LAMP_TITLE}: listed at €39. ${paragraph}`);
  });

  it('joins steps in another language without an English word', () => {
    const screenText = '1. Zwiebeln schneiden\n2. Linsen hinzugeben';
    expect(describeText({ screenText }).summary).not.toContain('then');
  });

  it('is null for an item without text', () => {
    expect(describeText({}).summary).toBeNull();
  });

  it('never exceeds 60 words', () => {
    const word = fc.oneof(
      fc.lorem({ maxCount: 1 }),
      fc.constantFrom('end.', '\n', '\n1.', '\n2.', '\n2 cups', '#tag', '😍', '中文'),
    );
    const text = fc.array(word, { maxLength: 200, size: 'max' }).map((words) => words.join(' '));
    const fields = fc.record(
      {
        kind: fc.constantFrom('page', 'video'),
        notice: fc.constant('low_accuracy_transcript'),
        caption: text,
        description: text,
        pageText: text,
        screenText: text,
        transcript: text,
      },
      { requiredKeys: ['kind'] },
    );
    fc.assert(
      fc.property(fields, (item) => {
        expect((describeText(item).summary ?? '').split(/\s+/).length).toBeLessThanOrEqual(60);
      }),
      { numRuns: 100, seed: 1 },
    );
  });
});
