import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import { createTextEmbedder } from '../src/search/textEmbedder.js';
import examples from './categoryExamples.json' with { type: 'json' };

const OUTPUT_PATH = fileURLToPath(
  new URL('../src/processing/category/centroids.json', import.meta.url),
);
/** Cosine ignores scale, so the file holds small integers. */
const SCALE = 10_000;

function computeMean(vectors: ArrayLike<number>[]): number[] {
  return Array.from(
    vectors[0] ?? [],
    (_, index) => vectors.reduce((sum, vector) => sum + (vector[index] ?? 0), 0) / vectors.length,
  );
}

const embedder = createTextEmbedder();
const centroids: Record<string, number[]> = {};
for (const [category, texts] of Object.entries(examples)) {
  const embeddings: Float32Array[] = [];
  for (const text of texts) embeddings.push(await embedder.embedText(text));
  centroids[category] = computeMean(embeddings).map((value) => Math.round(value * SCALE));
}
await embedder.close();

const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
await writeFile(OUTPUT_PATH, await format(JSON.stringify(centroids), options));
