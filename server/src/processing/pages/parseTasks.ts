import workerpool from 'workerpool';
import { extractPdf } from './extractPdf.js';
import { extractPlainText } from './extractPlainText.js';
import { extractHtml } from './html/extractHtml.js';
import { enforceMemoryLimit } from './memoryLimit.js';

const MAX_MEMORY_BYTES = 768 * 1024 * 1024;

const parseTasks = { html: extractHtml, pdf: extractPdf, text: extractPlainText };

export type ParseTasks = typeof parseTasks;

enforceMemoryLimit(MAX_MEMORY_BYTES);
workerpool.worker(parseTasks);
