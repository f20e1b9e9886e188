// Downloads one post's video in a process of its own, which a test can kill.
import { parseLink } from '../../../src/links/parseLink.js';
import { createHttpClient } from '../../../src/processing/download/httpClient.js';
import { createPostReader } from '../../../src/processing/posts/postReader.js';
import { createMockHostPolicy } from '../../download/support.js';

const { url, ytDlpPath, allowedOrigins, workingDirectory } = JSON.parse(process.argv[2]);
const fetchPolicy = createMockHostPolicy(allowedOrigins);
const reader = createPostReader({
  ytDlpPath,
  fetchPolicy,
  httpClient: createHttpClient(fetchPolicy),
});
const context = { workingDirectory, signal: new AbortController().signal };
await (await reader.readPost(parseLink(url), context)).downloadVideo();
