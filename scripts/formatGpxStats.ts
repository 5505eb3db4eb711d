import { formatDistance, formatDuration, type Units } from '../src/domain/format';
import { GpxError } from '../src/domain/gpx/gpxError';
import { convertGpxToFixes } from '../src/domain/gpx/gpxFixes';
import { parseGpx } from '../src/domain/gpx/parseGpx';
import { validateRecording } from '../src/domain/gpx/validateRecording';
import { analyzeRoute, analyzeTrack, GRADIENT_BANDS, type TrackStats } from '../src/domain/track';
import { formatWalkStats } from '../src/domain/walks/formatWalk';

const UNITS: Units = { distanceUnit: 'km', heightUnit: 'm', uses24HourClock: true };
const LABEL_WIDTH = 16;

function analyzeGpx(xml: string): { stats: TrackStats; hasTimes: boolean } {
  const gpx = parseGpx(xml);
  const fixes = convertGpxToFixes(gpx);
  try {
    validateRecording(gpx, fixes);
  } catch (error) {
    const isPlannedRoute = error instanceof GpxError && error.problem.code === 'noTimes';
    if (isPlannedRoute) return { stats: analyzeRoute(gpx.segments).stats, hasTimes: false };
    throw error;
  }
  return { stats: analyzeTrack(fixes), hasTimes: true };
}

/**
 * Returns the stats of a recording or a planned route, one to a line.
 * @throws GpxError if `xml` contains neither.
 */
export function formatGpxStats(xml: string): string {
  const { stats, hasTimes } = analyzeGpx(xml);
  const formatRecordedDuration = (durationS: number) =>
    hasTimes ? formatDuration(durationS) : 'not recorded';
  const { distance, ascent, descent, highestPoint } = formatWalkStats(stats, UNITS);
  const bandRows = GRADIENT_BANDS.map((band) => {
    const { metres, seconds } = stats.bands[band];
    const bandDistance = formatDistance(metres, UNITS);
    return [band, hasTimes ? `${bandDistance}, ${formatDuration(seconds)}` : bandDistance] as const;
  });
  const rows = [
    ['distance', distance],
    ['ascent', ascent],
    ['descent', descent],
    ['highest point', highestPoint],
    ['moving time', formatRecordedDuration(stats.movingS)],
    ['elapsed time', formatRecordedDuration(stats.totalS)],
    ['Naismith time', formatDuration(stats.naismithS)],
    ...bandRows,
  ] as const;
  return rows.map(([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`).join('\n');
}
