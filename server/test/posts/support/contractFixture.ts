import { afterAll, beforeEach } from 'vitest';
import { parseLink } from '../../../src/links/parseLink.js';
import { startPlatformMock } from './platformMock.js';
import { createContext, createTestReader } from './testReader.js';

/** Starts the platform mock for a test file, with a reader that runs the real yt-dlp against it. */
export async function startContractFixture() {
  const mock = await startPlatformMock();
  const reader = createTestReader(mock);
  beforeEach(() => mock.reset());
  afterAll(() => mock.close());

  return {
    mock,
    readPost: (url, signal) => reader.readPost(parseLink(url), createContext(signal)),
    /** Serves a file whose content is its own name. Returns its URL. */
    serveFile: (name) => mock.setRoute(`/${name}`, name),
  };
}
