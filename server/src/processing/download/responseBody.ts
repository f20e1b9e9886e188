import { pipeline, type Readable, type Transform } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { constants, createBrotliDecompress, createUnzip } from 'node:zlib';
import { ProcessingError } from '../processingError.js';

export const ACCEPT_ENCODING = 'gzip, br';

/** As in browsers, a compressed stream may lack its trailer. */
function createDecompressor(contentEncoding: string | undefined): Transform | undefined {
  switch (contentEncoding?.toLowerCase()) {
    case 'gzip':
    case 'x-gzip':
    case 'deflate':
      return createUnzip({ finishFlush: constants.Z_SYNC_FLUSH });
    case 'br':
      return createBrotliDecompress({ finishFlush: constants.BROTLI_OPERATION_FLUSH });
    default:
      return undefined;
  }
}

interface BodyHeaders {
  contentEncoding?: string;
  contentLength?: string;
}

/** A decompressed response body. It is read on demand, so unread bytes are never downloaded. */
export class ResponseBody {
  private readonly chunks: AsyncIterator<Buffer, undefined>;
  private readonly peekedChunks: Buffer[] = [];
  private readonly declaredByteCount: number;

  constructor(stream: Readable, { contentEncoding, contentLength }: BodyHeaders) {
    const decompressor = createDecompressor(contentEncoding);
    // `pipeline` forwards an error to the decompressor, whose iterator throws it.
    const output = decompressor ? pipeline(stream, decompressor, () => {}) : stream;
    this.chunks = output[Symbol.asyncIterator]();
    this.declaredByteCount = Number(contentLength ?? 0);
  }

  /** Returns up to `byteCount` leading bytes without consuming them. */
  async peek(byteCount: number): Promise<Buffer> {
    while (Buffer.concat(this.peekedChunks).length < byteCount) {
      const chunk = await this.readChunk();
      if (!chunk) break;
      this.peekedChunks.push(chunk);
    }
    return Buffer.concat(this.peekedChunks).subarray(0, byteCount);
  }

  /** Yields the whole body, and throws `too_large` as soon as it exceeds `maxBytes`. */
  async *stream(maxBytes: number): AsyncGenerator<Buffer> {
    let byteCount = 0;
    for (;;) {
      const chunk = this.peekedChunks.shift() ?? (await this.readChunk());
      if (!chunk) return;
      byteCount += chunk.length;
      if (Math.max(byteCount, this.declaredByteCount) > maxBytes) {
        throw new ProcessingError('too_large', `Response body exceeds maxBytes ${maxBytes}`);
      }
      yield chunk;
    }
  }

  read(maxBytes: number): Promise<Buffer> {
    return buffer(this.stream(maxBytes));
  }

  private async readChunk(): Promise<Buffer | undefined> {
    try {
      return (await this.chunks.next()).value;
    } catch (cause) {
      throw new ProcessingError('fetch_failed', 'Response body is truncated or corrupt', { cause });
    }
  }
}
