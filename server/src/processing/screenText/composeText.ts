import { layoutLines } from './layoutLines.js';
import type { TextRow } from './textBox.js';
import { toComparisonKey } from './textSimilarity.js';

export function composeText(samples: TextRow[][]): string | undefined {
  const lines = new Map<string, string>();
  for (const line of samples.flatMap(layoutLines)) {
    const key = toComparisonKey(line);
    if (key.length > 1 && !lines.has(key)) lines.set(key, line);
  }
  return [...lines.values()].join('\n') || undefined;
}
