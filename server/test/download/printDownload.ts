// Prints the body or the error code of a download, in a process with its own trusted certificates.
import { createHttpClient } from '../../src/processing/download/httpClient.js';
import { createMockHostPolicy } from './support.js';

const url = process.argv[2];
const result = await createHttpClient(createMockHostPolicy([url]))
  .readResponse(url, {}, ({ body }) => body.read(1000))
  .catch((error) => `${error.code}: ${error.cause.code}`);
process.stdout.write(result);
