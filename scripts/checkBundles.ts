// Exports the production bundles for both phones and fails if one contains a module from dev/.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

const PLATFORMS = ['android', 'ios'];
// React Native ships the Hermes compiler for Linux on x64 only.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(outputDirectory: string): void {
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ...['--output-dir', outputDirectory, '--source-maps'],
  ];
  execFileSync('npx', ['expo', 'export', ...options], { stdio: 'inherit' });
}

/** Returns the paths of the bundle's modules, each starting with `/` for the repository root. */
function readModulePaths(outputDirectory: string, platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo', 'static', 'js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        sourceMapSchema.parse(JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')))
          .sources,
    );
}

function checkBundle(platform: string, modulePaths: string[]): void {
  if (!modulePaths.includes('/index.ts')) {
    throw new Error(`The ${platform} source map does not list /index.ts, so it cannot be checked`);
  }
  const devModulePaths = modulePaths.filter((modulePath) => modulePath.startsWith('/dev/'));
  if (devModulePaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devModulePaths.join(', ')}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tuckaway-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    checkBundle(platform, readModulePaths(outputDirectory, platform));
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
