// Downloads one post's video in a process of its own, which a test can kill.
import { parseLink } from '../../../src/links/parseLink.js';
import { createFetchPolicy } from '../../../src/processing/download/fetchPolicy.js';
import { createHttpClient } from '../../../src/processing/download/httpClient.js';
import { createPostReader } from '../../../src/processing/posts/postReader.js';

const { url, ytDlpPath, allowedOrigins, workingDirectory } = JSON.parse(process.argv[2]);
const lookup = async () => [{ address: '127.0.0.1', family: 4 }];
const fetchPolicy = createFetchPolicy({ allowedOrigins, lookup });
const reader = createPostReader({
  ytDlpPath,
  fetchPolicy,
  httpClient: createHttpClient(fetchPolicy),
});
const context = { workingDirectory, signal: new AbortController().signal };
await (await reader.readPost(parseLink(url), context)).downloadVideo();
