// Checks the release bundles that `npm run check:bundles` exports to dist/.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './settings';

const MAX_BUNDLE_BYTES = 7_000_000;
const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');

function readJsonFile<Content>(relativePath: string): Content {
  return JSON.parse(fs.readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(bundlePath: string): void {
  const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
  assert(
    sources.includes('/src/registerApp.tsx'),
    `${bundlePath}.map does not list /src/registerApp.tsx, so its paths cannot be checked`
  );
  const devSources = sources.filter((source) => /^\/(dev|e2e|test)\//.test(source));
  assert(devSources.length === 0, `${bundlePath} contains ${devSources.join(', ')}`);

  const { size } = fs.statSync(path.join(EXPORT_DIRECTORY, bundlePath));
  assert(size <= MAX_BUNDLE_BYTES, `${bundlePath} is ${size} bytes, over ${MAX_BUNDLE_BYTES}`);
  console.log(`${bundlePath}: ${size} bytes, ${sources.length} modules, none from dev/`);
}

const { fileMetadata } = readJsonFile<{
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}>('metadata.json');
checkBundle(fileMetadata.ios.bundle);
checkBundle(fileMetadata.android.bundle);
