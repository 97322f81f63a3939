import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/bundles';

export const PLATFORMS = ['android', 'ios'];

export function getBytecodePath(platform: string): string {
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  return path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}
