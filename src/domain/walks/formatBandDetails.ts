import { formatClimbRate, formatPace, formatPercent, type Units } from '../format';
import type { GradientBand } from '../track/bands';
import type { BandStat, TrackAnalysis } from '../track/trackTypes';

export type BandMeasure = keyof BandStat;

export type BandAnalysis = Pick<TrackAnalysis, 'stats' | 'bandRiseM'>;

/** Returns a band's percentage of `measure`, its pace, and its gradient and climb rate where they apply. */
export function formatBandDetails(
  { stats, bandRiseM }: BandAnalysis,
  band: GradientBand,
  measure: BandMeasure,
  units: Units,
): { label: string; value: string }[] {
  const { metres, seconds } = stats.bands[band];
  const riseM = bandRiseM[band];
  const total = measure === 'metres' ? stats.distanceM : stats.movingS;
  const details = [
    {
      label: measure === 'metres' ? 'Of distance' : 'Of moving time',
      value: formatPercent(total === 0 ? 0 : stats.bands[band][measure] / total),
    },
    { label: 'Pace', value: formatPace(seconds, metres, units) },
  ];
  if (stats.maxAltM !== null) details.push({ label: 'Mean gradient', value: formatPercent(riseM / metres) });
  if (band !== 'level') {
    const label = band === 'descending' ? 'Descent rate' : 'Climb rate';
    details.push({ label, value: formatClimbRate(Math.abs(riseM), seconds, units) });
  }
  return details;
}
