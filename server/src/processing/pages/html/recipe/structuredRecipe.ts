import type { SourcePage } from '../dom/sourcePage.js';
import { removeListMarker, toComparisonKey } from '../dom/strings.js';
import { getText, isEntity, listLines, listValues, type Entity } from '../dom/structuredData.js';
import { isSameName } from '../isSameName.js';
import { toStep, type Recipe, type RecipeLine } from './recipe.js';

const MAX_SECTION_DEPTH = 4;
const DURATION_PATTERN =
  /^P(?:0Y)?(?:0M)?(?:(\d+)D)?T?(?:([\d.]+)H)?(?:([\d.]+)M)?(?:([\d.]+)S)?$/i;
const TIME_LABELS = { prepTime: 'Prep time', cookTime: 'Cook time', totalTime: 'Total time' };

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
function readStepLines(step: unknown): string[] {
  if (!isEntity(step)) return listLines(step);
  const lines = listLines(step.text ?? step.description ?? step.name);
  const [name] = toStep(getText(step.name) ?? '');
  if (!name || toComparisonKey(lines.join('')).includes(toComparisonKey(name.text))) return lines;
  return [[`${name.text.replace(/[.:]$/, '')}:`, ...lines].join(' ')];
}

/** Splits "1. Boil. 2. Drain." at its numbers, provided that they count from 1. */
function splitNumberedSteps(line: string): string[] {
  const parts = line.split(/(?<=[.!?]) (?=\d{1,2}[.)] )/);
  const isSequence = parts.every((part, index) => Number.parseInt(part) === index + 1);
  return isSequence ? parts : [line];
}

/** Returns the values of a list, without the `ListItem`s that may wrap them. */
function listMembers(value: unknown): unknown[] {
  return listValues(value).flatMap((member) =>
    isEntity(member) && member.item ? listValues(member.item) : [member],
  );
}

function readSteps(instructions: unknown, depth = 0): RecipeLine[] {
  const items = listMembers(instructions);
  return items.flatMap((item) => {
    if (isEntity(item) && item.itemListElement && depth < MAX_SECTION_DEPTH) {
      const headings = toStep(getText(item.name) ?? '').map(({ text }) => ({
        text,
        isHeading: true,
      }));
      return [...headings, ...readSteps(item.itemListElement, depth + 1)];
    }
    const lines = readStepLines(item).flatMap(splitNumberedSteps);
    // A single value, or one that numbers its own lines, holds several steps.
    const isList =
      items.length === 1 || lines.slice(1).some((line) => removeListMarker(line) !== line);
    return (isList ? lines : [lines.join(' ')]).flatMap(toStep);
  });
}

/** A `PropertyValue` holds the amount and the unit apart from the name. */
function readIngredient(value: unknown): string | undefined {
  if (!isEntity(value) || !value.value) return getText(value);
  return [value.value, value.unitText, value.name].flatMap((part) => getText(part) ?? []).join(' ');
}

function readIngredients(entity: Entity): RecipeLine[] {
  const values = listValues(entity.recipeIngredient ?? entity.ingredients).flatMap((value) =>
    isEntity(value) && value.itemListElement ? listMembers(value.itemListElement) : [value],
  );
  // One value is the whole list; of several, each is one ingredient whose markup may span lines.
  const lines =
    values.length > 1 || isEntity(values[0]) ? values.map(readIngredient) : listLines(values);
  return lines.flatMap((line) => (line ? [{ text: line.replace(/^[-–•*·▢□]\s+/, '') }] : []));
}

/**
 * Returns the schema.org recipe that `title` names, or else the first. One with neither an
 * ingredient nor a step is a teaser.
 */
export function readStructuredRecipe(
  page: SourcePage,
  title: string | undefined,
): Recipe | undefined {
  const entities = page.findEntities(/^Recipe$/i);
  const namedEntities = entities.filter((entity) => isSameName(getText(entity.name), title));
  for (const entity of [...namedEntities, ...entities]) {
    const ingredients = readIngredients(entity);
    const steps = readSteps(entity.recipeInstructions);
    if (ingredients.length + steps.length > 0) {
      return { ingredients, steps, facts: readFacts(entity) };
    }
  }
  return undefined;
}
