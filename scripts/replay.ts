// Usage: npm run -s replay -- FILE... Prints the stats of each GPX file.
import { readFileSync } from 'node:fs';
import { describeGpxProblem } from '../src/domain/gpx/describeGpxProblem';
import { GpxError } from '../src/domain/gpx/gpxError';
import { formatGpxStats } from './formatGpxStats';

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
    console.log(`${filePath}\n${formatGpxStats(readFileSync(filePath, 'utf8'))}`);
  } catch (error) {
    console.error(`${filePath}: ${describeError(error)}`);
    process.exitCode = 1;
  }
}
