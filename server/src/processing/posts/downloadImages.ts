import { mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import type { AttemptContext } from '../content.js';
import type { HttpClient } from '../download/httpClient.js';
import { ProcessingError } from '../processingError.js';

/** Downloads `urls` concurrently. The result has the path or the error of each, in order. */
export async function downloadImages(
  urls: string[],
  httpClient: Pick<HttpClient, 'downloadFile'>,
  { workingDirectory, signal }: AttemptContext,
): Promise<(string | ProcessingError)[]> {
  const directory = await mkdtemp(join(workingDirectory, 'images-'));
  return Promise.all(
    urls.map(async (url, index) => {
      const path = join(directory, String(index));
      try {
        // One signal per download, since an AbortSignal warns when it has over ten listeners.
        await httpClient.downloadFile(url, path, { signal: AbortSignal.any([signal]) });
        return path;
      } catch (error) {
        if (error instanceof ProcessingError) return error;
        throw error;
      }
    }),
  );
}
