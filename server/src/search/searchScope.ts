import type { Category } from '../items/itemEnums.js';
import { quoteLexeme } from './searchIndex.js';

export interface SearchScope {
  userId: string;
  category?: Category;
  isReadyOnly?: boolean;
}

/** The items of a scope, whose values are the parameters $1 to $3. */
export const SCOPED_ITEMS = `(
  SELECT * FROM visible_items($1)
  WHERE ($2::item_category IS NULL OR category = $2) AND (NOT $3 OR status = 'ready')
) AS items`;

export function listScopeValues({ userId, category, isReadyOnly = false }: SearchScope): unknown[] {
  return [userId, category, isReadyOnly];
}

/** Returns a tsquery literal, or null, which matches nothing, for no lexemes. */
export function buildAnyQuery(lexemes: string[]): string | null {
  return lexemes.map(quoteLexeme).join('|') || null;
}
