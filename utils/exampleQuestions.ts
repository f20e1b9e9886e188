import type { Category, ItemSummary } from '../services/api/types';

const EXAMPLE_COUNT = 3;
const MAX_TOPIC_LENGTH = 48;

const QUESTION_TEMPLATES: Record<Category, (topic: string) => string> = {
  recipe: (topic) => `How do I make ${topic}?`,
  howto: (topic) => `What are the steps in ${topic}?`,
  fitness: (topic) => `What are the exercises in ${topic}?`,
  travel: (topic) => `What did I save about ${topic}?`,
  place: (topic) => `What did I save about ${topic}?`,
  product: (topic) => `What did I save about ${topic}?`,
  article: (topic) => `What was ${topic} about?`,
  other: (topic) => `What was ${topic} about?`,
};

/** Returns the first part of `title`, cut after the last word within `MAX_TOPIC_LENGTH`. */
function extractTopic(title: string): string {
  const topic = title.split(/\s[-–—|·]\s|[:!?]/)[0]?.trim() ?? '';
  if (topic.length <= MAX_TOPIC_LENGTH) return topic;
  const words = topic
    .slice(0, topic.lastIndexOf(' ', MAX_TOPIC_LENGTH) + 1)
    .replace(/[\s,;]+$/, '');
  return words && `${words}…`;
}

/** Writes a question for the first ready item of each category. */
export function buildExampleQuestions(items: ItemSummary[]): string[] {
  const questionsByCategory = new Map<Category, string>();

  for (const { status, category, title } of items) {
    if (status !== 'ready' || questionsByCategory.has(category)) continue;
    const topic = extractTopic(title);
    if (!topic) continue;
    questionsByCategory.set(category, QUESTION_TEMPLATES[category](`“${topic}”`));
  }
  return [...questionsByCategory.values()].slice(0, EXAMPLE_COUNT);
}
