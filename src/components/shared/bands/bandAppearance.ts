import type { GradientBand } from '../../../domain/track/bands';
import type { IconName } from '../../ui';

/** Band colors are `colors.bands` in the palette. */
export const BAND_APPEARANCE: Record<GradientBand, { name: string; range: string; icon: IconName }> = {
  level: { name: 'Level', range: 'under 3%', icon: { material: 'arrow-right' } },
  rising: { name: 'Rising', range: '3–10%', icon: { material: 'trending-up' } },
  climbing: { name: 'Climbing', range: 'over 10%', icon: { material: 'arrow-top-right' } },
  descending: { name: 'Descending', range: '3% or more down', icon: { material: 'arrow-bottom-right' } },
};

const DIMMED_OPACITY = 0.22;

/** Dims every band but `highlightedBand`, when there is one. */
export function getBandOpacity(band: GradientBand, highlightedBand?: GradientBand | null): number {
  return highlightedBand && band !== highlightedBand ? DIMMED_OPACITY : 1;
}
