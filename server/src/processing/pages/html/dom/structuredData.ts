import { jsonrepair } from 'jsonrepair';
import { splitMarkupLines } from './markup.js';
import type { ParsedHtml } from './parseHtml.js';
import { readLines } from './textBlocks.js';

/** A schema.org entity from JSON-LD or microdata. Any property may hold a value or an array. */
export type Entity = Record<string, unknown>;

const MAX_JSON_DEPTH = 12;
const MAX_JSON_LD_LENGTH = 4_000_000;
/** jsonrepair's time grows with the square of the length when quotation marks are unescaped. */
const MAX_REPAIRED_JSON_LENGTH = 200_000;
const MICRODATA_ATTRIBUTES = ['content', 'datetime'];

export function isEntity(value: unknown): value is Entity {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function listValues(value: unknown): unknown[] {
  return [value ?? []].flat(3);
}

export function listEntities(value: unknown): Entity[] {
  return listValues(value).filter(isEntity);
}

export function hasType(entity: Entity, pattern: RegExp): boolean {
  return listValues(entity['@type']).some(
    (type) => typeof type === 'string' && pattern.test(type.trim().replace(/^.*[/:#]/, '')),
  );
}

/** Returns the lines of a property. An entity contributes its text or its name. */
export function listLines(value: unknown): string[] {
  return listValues(value).flatMap((item) => {
    const text = isEntity(item) ? listValues(item.text ?? item.name ?? item['@value'])[0] : item;
    return typeof text === 'string' || typeof text === 'number' ? splitMarkupLines(`${text}`) : [];
  });
}

/** Returns the first value of a property as one line. */
export function getText(value: unknown): string | undefined {
  return listLines(listValues(value)[0]).join(' ') || undefined;
}

function parseRepairedJson(json: string): unknown {
  try {
    return JSON.parse(jsonrepair(json));
  } catch {
    return undefined;
  }
}

/** Published JSON-LD often has raw line feeds, trailing commas, a semicolon or a comment wrapper. */
function parseLenientJson(source: string): unknown {
  const text = source.replace(/<!\[CDATA\[|\]\]>/g, '');
  const endIndex = Math.max(text.lastIndexOf('}'), text.lastIndexOf(']')) + 1;
  const json = text.slice(text.search(/[[{]/), endIndex || undefined);
  try {
    return JSON.parse(json);
  } catch {
    return json.length <= MAX_REPAIRED_JSON_LENGTH ? parseRepairedJson(json) : undefined;
  }
}

function collectEntities(value: unknown, depth = 0): Entity[] {
  if (depth > MAX_JSON_DEPTH) return [];
  return listEntities(value).flatMap((entity) => [
    entity,
    ...collectEntities(Object.values(entity), depth + 1),
  ]);
}

/** Replaces each `{"@id": ...}` reference by the entity that it names. */
function resolveReferences(entities: Entity[]): void {
  const entitiesById = new Map(
    entities.filter((entity) => entity['@type']).map((entity) => [entity['@id'], entity]),
  );
  const resolveValue = (value: unknown) =>
    (isEntity(value) && value['@id'] && !value['@type'] && entitiesById.get(value['@id'])) || value;
  for (const entity of entities) {
    for (const [name, value] of Object.entries(entity)) {
      if (typeof value === 'object') entity[name] = listValues(value).map(resolveValue);
    }
  }
}

function readJsonLd(sources: string[]): Entity[] {
  let totalLength = 0;
  const boundedSources = sources.filter(
    ({ length }) => (totalLength += length) <= MAX_JSON_LD_LENGTH,
  );
  const entities = collectEntities(boundedSources.map(parseLenientJson));
  resolveReferences(entities);
  return entities;
}

function readMicrodataValue(element: Element): string {
  const urlAttribute = element.localName === 'link' ? 'href' : 'src';
  const attributeValue = [...MICRODATA_ATTRIBUTES, urlAttribute]
    .map((name) => element.getAttribute(name))
    .find(Boolean);
  return attributeValue ?? readLines(element).join('\n');
}

function readMicrodata(document: Document): Entity[] {
  const scopeSelector = '[itemscope], [itemtype]';
  const entitiesByElement = new Map<Element, Record<string, unknown[]>>();
  for (const element of document.querySelectorAll(scopeSelector)) {
    entitiesByElement.set(element, { '@type': element.getAttribute('itemtype')?.split(' ') ?? [] });
  }
  if (entitiesByElement.size === 0) return [];
  for (const element of document.querySelectorAll('[itemprop]')) {
    const scope = element.parentElement?.closest(scopeSelector);
    const entity = scope && entitiesByElement.get(scope);
    if (!entity) continue;
    const child = entitiesByElement.get(element);
    // A step is often a typed element with plain text and no properties.
    const hasProperties = child && element.querySelector('[itemprop]');
    const value = hasProperties ? child : readMicrodataValue(element);
    for (const name of element.getAttribute('itemprop')?.split(/\s+/) ?? []) {
      if (!(name in Object.prototype)) (entity[name] ??= []).push(value);
    }
  }
  return [...entitiesByElement.values()];
}

/** Returns every entity of the page, nested ones included, with JSON-LD first. */
export function readEntities({ jsonLdSources, document }: ParsedHtml): Entity[] {
  return [...readJsonLd(jsonLdSources), ...readMicrodata(document)];
}
