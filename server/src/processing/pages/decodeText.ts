import { isUtf8 } from 'node:buffer';
import { decodeBuffer } from 'encoding-sniffer';
import type { DocumentInput } from './parsedPage.js';

/** Real pages put long scripts before their charset tag, beyond the standard's 1,024 bytes. */
const CHARSET_SCAN_BYTES = 16 * 1024;

/** Decodes by byte order mark, header, then meta tag; without any, as UTF-8 or Windows-1252. */
export function decodeText({ bytes, charset }: DocumentInput): string {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const fallback = isUtf8(buffer)
    ? { defaultEncoding: 'utf-8' }
    : { defaultEncoding: 'windows-1252', maxBytes: CHARSET_SCAN_BYTES };
  return decodeBuffer(buffer, { transportLayerEncodingLabel: charset, ...fallback });
}
