// Usage: npm run -s replay -- FILE... Prints the figures that the app gives each GPX file.
import { readFileSync } from 'node:fs';
import { describeGpxProblem } from '../src/domain/gpx/describeGpxProblem';
import { GpxError } from '../src/domain/gpx/gpxError';
import { formatGpxFigures } from './formatGpxFigures';

function describeError(error: unknown): string {
  if (!(error instanceof GpxError)) return String(error);
  const { title, message } = describeGpxProblem(error.problem);
  return `${title}. ${message}`;
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run -s replay -- FILE...');
  process.exitCode = 2;
}

for (const filePath of filePaths) {
  try {
    console.log(`${filePath}\n${formatGpxFigures(readFileSync(filePath, 'utf8'))}`);
  } catch (error) {
    console.error(`${filePath}: ${describeError(error)}`);
    process.exitCode = 1;
  }
}
