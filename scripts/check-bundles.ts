// Fails if a production bundle in dist/bundles contains development or test code.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { getBytecodePath, PLATFORMS } from './bundle-files';

const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench|scripts)\/|\/__tests__\//;

for (const platform of PLATFORMS) {
  const sourceMapText = readFileSync(`${getBytecodePath(platform)}.map`, 'utf8');
  const { sources }: { sources: string[] } = JSON.parse(sourceMapText);

  assert.ok(sources.includes('/app/root.tsx'), `${platform}: sources lack /app/root.tsx`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: none of ${sources.length} sources is from dev/ or test/`);
}
