import workerpool from 'workerpool';
import { extractPdf } from './extractPdf.js';
import { extractPlainText } from './extractPlainText.js';
import { extractHtml } from './html/extractHtml.js';

const parseTasks = { html: extractHtml, pdf: extractPdf, text: extractPlainText };

export type ParseTasks = typeof parseTasks;

workerpool.worker(parseTasks);
