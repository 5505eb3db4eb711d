// Exports both phones' Hermes bundles and applies bundleRules.ts to them. Run with `npm run test:bundles`.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { type Bundle, findBundleViolations } from './bundleRules';
import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = join(__dirname, '../dist/bundles');

const readJson = (filePath: string) => JSON.parse(readFileSync(filePath, 'utf8'));

function readBundle(platform: string): Bundle {
  const { fileMetadata } = readJson(join(OUTPUT_DIRECTORY, 'metadata.json'));
  const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  return { sizeBytes: statSync(bundlePath).size, sourcePaths: readJson(`${bundlePath}.map`).sources };
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
runExpo(['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);

for (const platform of PLATFORMS) {
  const bundle = readBundle(platform);
  console.log(`${platform}: ${(bundle.sizeBytes / 1e6).toFixed(2)} MB, ${bundle.sourcePaths.length} modules`);
  for (const violation of findBundleViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
