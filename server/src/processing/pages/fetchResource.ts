import { fileTypeFromBuffer } from 'file-type';
import {
  MAX_DOWNLOAD_BYTES,
  type HttpClient,
  type RequestOptions,
} from '../download/httpClient.js';
import { ProcessingError } from '../processingError.js';
import type { DocumentInput } from './parsedPage.js';

/** Holds the signature of every supported format. */
const SIGNATURE_BYTES = 512;
const HTML_MEDIA_TYPES = new Set(['text/html', 'application/xhtml+xml']);
const GENERIC_MEDIA_TYPE_PATTERN = /^$|\/(octet-stream|unknown)$/;
const TEXT_MEDIA_TYPE_PATTERN = /^text\/(plain|(x-)?markdown|csv)$/;

export type Resource =
  | { format: 'video'; url: string }
  | ({ format: 'html' | 'text' | 'pdf' | 'image' } & DocumentInput);

/** A file signature outranks the declared media type, which servers often get wrong. */
async function detectFormat(mediaType: string, head: Buffer): Promise<Resource['format'] | null> {
  const signatureType = (await fileTypeFromBuffer(head))?.mime ?? '';
  if (signatureType === 'application/pdf') return 'pdf';
  const headText = head.toString('latin1');
  const hasUtf16Mark = /^(\xff\xfe|\xfe\xff)/.test(headText);
  // Text can start with a short signature, such as "BM" for a bitmap, but has few control bytes.
  const isBinary = !hasUtf16Mark && head.some((byte) => byte > 0 && byte < 9);
  if (isBinary && signatureType.startsWith('video/')) return 'video';
  if (isBinary && signatureType.startsWith('image/')) return 'image';
  if (isBinary && signatureType) return null;

  const startsWithTag = /^(\xef\xbb\xbf)?\s*</.test(headText);
  if (/^\W*<(!doctype html|html|head|body)\b/i.test(headText)) return 'html';
  if (startsWithTag && HTML_MEDIA_TYPES.has(mediaType)) return 'html';
  if (mediaType === 'application/pdf') return 'pdf';
  if (mediaType.startsWith('video/')) return 'video';
  if (isBinary) return null;
  if (HTML_MEDIA_TYPES.has(mediaType)) return 'html';
  if (TEXT_MEDIA_TYPE_PATTERN.test(mediaType)) return 'text';
  if (!GENERIC_MEDIA_TYPE_PATTERN.test(mediaType)) return null;
  if (head.includes(0) && !hasUtf16Mark) return null;
  return startsWithTag ? 'html' : 'text';
}

/** Downloads a document or an image. Of a video, only the first bytes are read. */
export function fetchResource(
  httpClient: HttpClient,
  requestUrl: string,
  options: RequestOptions,
): Promise<Resource> {
  return httpClient.readResponse(requestUrl, options, async ({ url, contentType = '', body }) => {
    const mediaType = contentType
      .replace(/[;,].*/, '')
      .trim()
      .toLowerCase();
    const format = await detectFormat(mediaType, await body.peek(SIGNATURE_BYTES));
    if (!format) {
      throw new ProcessingError('unsupported_type', `Unsupported body of type "${mediaType}"`);
    }
    if (format === 'video') return { format, url };
    const charset = /charset\s*=\s*["']?([\w-]+)/i.exec(contentType)?.[1];
    return { format, url, charset, bytes: await body.read(MAX_DOWNLOAD_BYTES) };
  });
}
