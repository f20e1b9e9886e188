import { removeListMarker } from '../dom/strings.js';

/** An ingredient or a step, or the heading of a group of them. */
export interface RecipeLine {
  text: string;
  isHeading?: boolean;
}

export interface Recipe {
  ingredients: RecipeLine[];
  steps: RecipeLine[];
  /** Lines such as "Yield: 4" and "Total time: 25 min". */
  facts: string[];
}

const STEP_LABEL_PATTERN =
  /^(step|schritt|étape|paso|passo|stap|steg) ?\d+\s*[.:)–-]?\s*|^\d+\.?$/i;

/** Returns the step without its own number, or nothing when the line is only a number. */
export function toStep(line: string): RecipeLine[] {
  const text = removeListMarker(line).replace(STEP_LABEL_PATTERN, '');
  return text ? [{ text }] : [];
}

function renderSection(title: string, lines: RecipeLine[], getPrefix: (count: number) => string) {
  let count = 0;
  const rows = lines.map(({ text, isHeading }) => (isHeading ? text : getPrefix(++count) + text));
  return rows.length > 0 ? [title, ...rows].join('\n') : '';
}

export function renderRecipe({ ingredients, steps, facts }: Recipe): string {
  return [
    renderSection('Ingredients', ingredients, () => '- '),
    renderSection('Steps', steps, (count) => `${count}. `),
    facts.join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
