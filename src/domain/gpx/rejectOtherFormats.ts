import { GpxError, type GpxProblem } from './gpxError';

const HEADER_LENGTH = 1024;

/** The signatures of formats that are mistaken for GPX. The first match wins. */
const REJECTED_HEADERS: [RegExp, GpxProblem][] = [
  [/^$/, { code: 'empty' }],
  [/^(PK\x03\x04|\x1f\ufffd)/, { code: 'otherFormat', format: 'zip' }],
  [/^[^]{0,8}\.FIT/, { code: 'otherFormat', format: 'fit' }],
  [/^\ufffd*\0?<\0/, { code: 'utf16' }],
  [/^(<\?[^>]*>\s*)?<(!doctype )?html/i, { code: 'otherFormat', format: 'html' }],
  [/^(<\?[^>]*>\s*)?<kml/, { code: 'otherFormat', format: 'kml' }],
  [/^(<\?[^>]*>\s*)?<TrainingCenterDatabase/, { code: 'otherFormat', format: 'tcx' }],
  [/^[^<]/, { code: 'notGpx' }],
];

/** Throws a GpxError that names the format of `text` if it is evidently not GPX. */
export function rejectOtherFormats(text: string): void {
  const header = text.slice(0, HEADER_LENGTH);
  for (const [pattern, problem] of REJECTED_HEADERS) {
    if (pattern.test(header)) throw new GpxError(problem);
  }
}
