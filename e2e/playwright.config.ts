import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import type { DeviceOptions } from './support/fixtures';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

function findChromium(): string {
  const pathDirectories = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.flatMap((name) => pathDirectories.map((entry) => path.join(entry, name))).find(
      existsSync,
    );
  if (executablePath) return executablePath;
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
}

export default defineConfig<DeviceOptions>({
  globalSetup: './support/globalSetup.ts',
  outputDir: './output/results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'acceptance', testDir: './acceptance' },
    {
      name: 'accessibility',
      testDir: './accessibility',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    {
      name: 'screenshots',
      testDir: './screenshots',
      use: { contextOptions: { reducedMotion: 'reduce' }, deviceScaleFactor: 2 },
    },
    {
      name: 'screenshots-small',
      testDir: './screenshots',
      use: {
        contextOptions: { reducedMotion: 'reduce' },
        deviceScaleFactor: 2,
        viewport: { width: 320, height: 568 },
        safeAreaInsets: { top: 20, bottom: 0 },
        hasLongText: true,
      },
    },
  ],
});
