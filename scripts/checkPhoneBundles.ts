// Exports the iOS and Android bundles, and fails if either contains a file from dev/.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpoCli } from './expoCli';

const PLATFORMS = ['ios', 'android'];

/** The bundle's source files, as paths from the project root with a leading slash. */
function readBundleSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')).sources);
}

function checkBundleSources(platform: string, sources: readonly string[]): void {
  // Without this, a change in the format of the paths would make the check below pass vacuously.
  if (!sources.includes('/phone/index.ts')) {
    throw new Error(`The ${platform} source map does not list /phone/index.ts`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} source files, none from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'koeori-bundles-'));
try {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm, and the source maps do not need it.
  runExpoCli([
    'export',
    ...platformArgs,
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    outputDirectory,
  ]);
  for (const platform of PLATFORMS) {
    checkBundleSources(platform, readBundleSources(outputDirectory, platform));
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
