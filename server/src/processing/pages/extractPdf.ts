import { getDocumentProxy, getMeta } from 'unpdf';
import { z } from 'zod';
import { MAX_PAGE_TEXT_LENGTH, type DocumentInput, type ParsedPage } from './parsedPage.js';
import { unwrapLines } from './unwrapLines.js';

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

/** Baselines further apart than this multiple of the font size belong to different paragraphs. */
const MAX_LINE_SPACING_RATIO = 1.7;
/** The lines of a narrow column are shorter than those of wrapped plain text. */
const MIN_COLUMN_LINE_LENGTH = 25;
/** Editors fill the title field with a file name or a placeholder. */
const GENERATED_TITLE_PATTERN = /^untitled|^microsoft \w+ - |\.[a-z]{3,4}$/i;
/** pdf.js otherwise prints a warning for each defect of a document. */
const ERRORS_ONLY_VERBOSITY = 0;

/** What pdf.js throws for a document that is corrupt or needs a password. */
const DOCUMENT_ERROR_NAMES = new Set([
  'InvalidPDFException',
  'PasswordException',
  'UnknownErrorException',
]);

const infoSchema = z.object({ Title: z.string().catch(''), Author: z.string().catch('') });

async function readPageText(pdf: PdfDocument, pageNumber: number): Promise<string> {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  page.cleanup();
  let text = '';
  let previousBaseline = 0;
  for (const item of items) {
    if (!('str' in item)) continue;
    if (item.str.trim()) {
      const baseline = Number(item.transform[5]);
      const hasGap = previousBaseline - baseline > item.height * MAX_LINE_SPACING_RATIO;
      // In double-spaced text, a gap also precedes the rest of a sentence.
      if (hasGap && !/^\p{Ll}/u.test(item.str)) text += '\n\n';
      previousBaseline = baseline;
    }
    text += item.str + (item.hasEOL ? '\n' : '');
  }
  return unwrapLines(text, MIN_COLUMN_LINE_LENGTH);
}

async function readDocument(pdf: PdfDocument): Promise<ParsedPage> {
  let pageText = '';
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    pageText = `${pageText}\n\n${await readPageText(pdf, pageNumber)}`.trim();
    if (pageText.length > MAX_PAGE_TEXT_LENGTH) break;
  }
  if (!pageText) return { status: 'empty' };
  const { Title, Author } = infoSchema.parse((await getMeta(pdf)).info);
  const title = GENERATED_TITLE_PATTERN.test(Title) ? undefined : Title;
  return { status: 'content', fields: { title, author: Author, pageText }, coverUrls: [] };
}

export async function extractPdf({ bytes }: DocumentInput): Promise<ParsedPage> {
  let pdf: PdfDocument | undefined;
  try {
    pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: ERRORS_ONLY_VERBOSITY });
    return await readDocument(pdf);
  } catch (error) {
    const isDocumentError = error instanceof Error && DOCUMENT_ERROR_NAMES.has(error.name);
    if (!isDocumentError) throw error;
    return { status: 'unreadable' };
  } finally {
    await pdf?.loadingTask.destroy();
  }
}
