export type GpxField = 'lat' | 'lon' | 'ele' | 'time';

export type OtherFormat = 'fit' | 'html' | 'kml' | 'tcx' | 'zip';

export type GpxProblem =
  | { code: 'tooLarge'; maxSizeBytes: number }
  | { code: 'unreadable' | 'empty' | 'notGpx' | 'utf16' | 'truncated' }
  | { code: 'otherFormat'; format: OtherFormat }
  | { code: 'malformed'; lineNumber: number }
  | { code: 'invalidValue'; lineNumber: number; field: GpxField; value: string }
  | { code: 'noSegments'; waypointCount: number }
  | { code: 'tooManyWaypoints'; maxWaypointCount: number }
  | { code: 'noTimes' | 'noDistance' }
  | { code: 'routeTooShort' | 'routeTooLong' }
  | { code: 'tooManyRoutes'; maxRouteCount: number };

/** Reports a file that cannot be used. The screen turns `problem` into the walker's message. */
export class GpxError extends Error {
  readonly problem: GpxProblem;

  constructor(problem: GpxProblem) {
    super(`Unusable GPX file: ${JSON.stringify(problem)}`);
    this.name = 'GpxError';
    this.problem = problem;
  }
}
