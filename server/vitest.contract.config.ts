import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.js';

/** Contract tests run the real yt-dlp at YT_DLP_PATH against loopback mocks of the platforms. */
export default defineConfig({
  test: { ...baseConfig.test, include: ['test/**/*.contract.test.ts'], exclude: [] },
});
