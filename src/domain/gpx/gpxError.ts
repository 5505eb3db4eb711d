export type GpxField = 'lat' | 'lon' | 'ele' | 'time';

export type OtherFormat = 'fit' | 'html' | 'kml' | 'tcx' | 'zip';

export type GpxProblem =
  | { code: 'empty' | 'notGpx' | 'utf16' | 'truncated' }
  | { code: 'otherFormat'; format: OtherFormat }
  | { code: 'malformed'; lineNumber: number }
  | { code: 'invalidValue'; lineNumber: number; field: GpxField; value: string };

/** Reports a file that is not valid GPX. The screen turns `problem` into the walker's message. */
export class GpxError extends Error {
  readonly problem: GpxProblem;

  constructor(problem: GpxProblem) {
    super(`xml is not valid GPX: ${JSON.stringify(problem)}`);
    this.name = 'GpxError';
    this.problem = problem;
  }
}
