import type { Category } from '../../items/itemEnums.js';
import type { SearchIndex } from '../../search/searchIndex.js';
import type { TextEmbedder } from '../../search/textEmbedder.js';
import { TaskPool } from '../../tasks/taskPool.js';
import { classifyItem } from '../category/classifyItem.js';
import type { ItemText } from '../content.js';
import type { AnalysisTasks } from './analysisTasks.js';

const ANALYSIS_TIMEOUT_MS = 60_000;

export interface TextAnalysis {
  title: string;
  summary: string | null;
  category: Category;
  searchIndex: SearchIndex;
}

export interface TextAnalyzer {
  analyzeText(text: ItemText, signal: AbortSignal): Promise<TextAnalysis>;
  /** Leaves the embedder open. */
  close(): Promise<void>;
}

export function createTextAnalyzer(embedder: TextEmbedder): TextAnalyzer {
  const pool = new TaskPool<AnalysisTasks>({
    moduleUrl: new URL('./analysisTasks', import.meta.url),
    processCount: 1,
  });
  return {
    async analyzeText(text, signal) {
      const { title, summary, searchIndex, embeddingText, isRecipe } = await pool.run(
        'describeItem',
        text,
        { timeoutMs: ANALYSIS_TIMEOUT_MS, signal },
      );
      const embedding = await embedder.embedText(embeddingText);
      signal.throwIfAborted();
      const category = text.categoryHint ?? classifyItem(embedding, text.kind, isRecipe);
      return { title, summary, category, searchIndex: { ...searchIndex, embedding } };
    },
    close: () => pool.close(),
  };
}
