import type { GpxProblem } from './gpxError';

/** The steps that importing a walk and importing a route have in common. */
export type GpxReadStep =
  { status: 'reading'; fileName: string; fraction: number } | { status: 'rejected'; problem: GpxProblem };
