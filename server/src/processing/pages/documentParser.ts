import { TaskPool } from '../../tasks/taskPool.js';
import { sanitizeText } from '../../text/sanitizeText.js';
import { truncateText } from '../../text/truncateText.js';
import { ProcessingError } from '../processingError.js';
import {
  MAX_PAGE_TEXT_LENGTH,
  type DocumentInput,
  type PageFields,
  type ParsedPage,
} from './parsedPage.js';
import { toLimitError } from './parserErrors.js';
import type { ParseTasks } from './parseTasks.js';

const PARSE_TIMEOUT_MS = 20_000;
/** With two processes, one slow document does not delay the others. */
const PROCESS_COUNT = 2;
const MAX_TITLE_LENGTH = 300;
const MAX_AUTHOR_LENGTH = 100;
const MAX_DESCRIPTION_LENGTH = 2_000;

function limitText(text: string | undefined, maxLength: number): string | undefined {
  return truncateText(sanitizeText(text ?? '').trim(), maxLength) || undefined;
}

function limitFields(fields: PageFields): PageFields {
  return {
    ...fields,
    title: limitText(fields.title, MAX_TITLE_LENGTH),
    author: limitText(fields.author, MAX_AUTHOR_LENGTH),
    description: limitText(fields.description, MAX_DESCRIPTION_LENGTH),
    pageText: limitText(fields.pageText, MAX_PAGE_TEXT_LENGTH),
  };
}

/** Parses documents in child processes and turns each failure into a `ProcessingError`. */
export class DocumentParser {
  private readonly pool = new TaskPool<ParseTasks>({
    moduleUrl: new URL('./parseTasks', import.meta.url),
    processCount: PROCESS_COUNT,
  });

  async parseDocument(
    format: keyof ParseTasks,
    input: DocumentInput,
    signal: AbortSignal,
  ): Promise<Extract<ParsedPage, { status: 'content' | 'redirect' }>> {
    const page = await this.pool
      .run(format, input, { timeoutMs: PARSE_TIMEOUT_MS, signal })
      .catch((cause: unknown) => {
        throw toLimitError(cause, input.bytes.length) ?? cause;
      });
    switch (page.status) {
      case 'content':
        return { ...page, fields: limitFields(page.fields) };
      case 'redirect':
        return page;
      case 'interstitial':
        throw new ProcessingError('fetch_refused', `Response is a ${page.type} page`);
      case 'empty':
        throw new ProcessingError('no_content', `The ${format} document has no readable text`);
      case 'oversized':
        throw new ProcessingError('too_large', `The ${format} document exceeds a parsing limit`);
      case 'unreadable':
        throw new ProcessingError('unreadable_media', `The ${format} document cannot be opened`);
    }
  }

  close(): Promise<void> {
    return this.pool.close();
  }
}
