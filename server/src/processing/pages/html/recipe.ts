import type { SourcePage } from './sourcePage.js';
import { getText, isEntity, listLines, listValues, type Entity } from './structuredData.js';
import { removeListMarker, toComparisonKey } from './textBlocks.js';

/** An ingredient or a step, or the heading of a group of them. */
export interface RecipeLine {
  text: string;
  isHeading?: boolean;
}

export interface Recipe {
  name?: string;
  ingredients: RecipeLine[];
  steps: RecipeLine[];
  /** Lines such as "Yield: 4" and "Total time: 25 min". */
  facts: string[];
}

const MAX_SECTION_DEPTH = 4;
const STEP_LABEL_PATTERN =
  /^(step|schritt|étape|paso|passo|stap|steg) ?\d+\s*[.:)–-]?\s*|^\d+\.?$/i;
const DURATION_PATTERN =
  /^P(?:0Y)?(?:0M)?(?:(\d+)D)?T?(?:([\d.]+)H)?(?:([\d.]+)M)?(?:([\d.]+)S)?$/i;
const TIME_LABELS = { prepTime: 'Prep time', cookTime: 'Cook time', totalTime: 'Total time' };

export function toStep(line: string): RecipeLine[] {
  const text = removeListMarker(line).replace(STEP_LABEL_PATTERN, '');
  return text ? [{ text }] : [];
}

function formatDuration(duration: string | undefined): string | undefined {
  const match = DURATION_PATTERN.exec(duration ?? '');
  if (!match) return duration?.startsWith('P') ? undefined : duration;
  const [days = 0, hours = 0, minutes = 0, seconds = 0] = match
    .slice(1)
    .map((part) => Number(part) || 0);
  const totalMinutes = Math.round((days * 24 + hours) * 60 + minutes + seconds / 60);
  const hourPart = totalMinutes >= 60 ? `${Math.floor(totalMinutes / 60)} h` : '';
  const minutePart = totalMinutes % 60 ? `${totalMinutes % 60} min` : '';
  return `${hourPart} ${minutePart}`.trim();
}

function readFacts(entity: Entity): string[] {
  const [recipeYield] = listLines(entity.recipeYield).sort((a, b) => b.length - a.length);
  const times = Object.entries(TIME_LABELS).map(([property, label]) => [
    label,
    formatDuration(getText(entity[property])),
  ]);
  return [['Yield', recipeYield], ...times]
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`);
}

/** A step's name is usually the start of its text; any other name is its title. */
function readStep(step: Entity): RecipeLine[] {
  const lines = listLines(step.text ?? step.description ?? step.name).flatMap(toStep);
  const [name] = toStep(getText(step.name) ?? '');
  const text = lines.map((line) => line.text).join(' ');
  if (!name || toComparisonKey(text).includes(toComparisonKey(name.text))) return lines;
  return [{ text: text ? `${name.text.replace(/[.:]$/, '')}: ${text}` : name.text }];
}

function readSteps(instructions: unknown, depth = 0): RecipeLine[] {
  return listValues(instructions).flatMap((item) => {
    if (!isEntity(item)) return listLines(item).flatMap(toStep);
    if (!item.itemListElement || depth >= MAX_SECTION_DEPTH) return readStep(item);
    const headings = toStep(getText(item.name) ?? '').map(({ text }) => ({
      text,
      isHeading: true,
    }));
    return [...headings, ...readSteps(item.itemListElement, depth + 1)];
  });
}

function readIngredients(entity: Entity): RecipeLine[] {
  const values = listValues(entity.recipeIngredient ?? entity.ingredients);
  // One value is the whole list; of several, each is one ingredient whose markup may span lines.
  const lines = values.length > 1 ? values.map(getText) : listLines(values);
  return lines.flatMap((line) => (line ? [{ text: line.replace(/^[-–•*·▢□]\s+/, '') }] : []));
}

/** Returns the page's schema.org recipes, without teasers that have no ingredient and no step. */
export function readStructuredRecipes(page: SourcePage): Recipe[] {
  return page
    .findEntities(/^Recipe$/i)
    .map((entity) => ({
      name: getText(entity.name),
      ingredients: readIngredients(entity),
      steps: readSteps(entity.recipeInstructions),
      facts: readFacts(entity),
    }))
    .filter(({ ingredients, steps }) => ingredients.length + steps.length > 0);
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
