export const GRADIENT_BANDS = ['level', 'rising', 'climbing', 'descending'] as const;

export type GradientBand = (typeof GRADIENT_BANDS)[number];

const LEVEL_GRADIENT_LIMIT = 0.03;
const RISING_GRADIENT_LIMIT = 0.1;

/** Classifies a ratio of altitude change to horizontal distance. Unknown gradients count as level. */
export function classifyGradient(gradient: number | null): GradientBand {
  if (gradient === null || Math.abs(gradient) < LEVEL_GRADIENT_LIMIT) return 'level';
  if (gradient < 0) return 'descending';
  return gradient <= RISING_GRADIENT_LIMIT ? 'rising' : 'climbing';
}

export function mapBands<Value>(getValue: (band: GradientBand) => Value): Record<GradientBand, Value> {
  return {
    level: getValue('level'),
    rising: getValue('rising'),
    climbing: getValue('climbing'),
    descending: getValue('descending'),
  };
}
