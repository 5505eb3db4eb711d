import { type IncrementalTask, runTaskSync } from '../incrementalTask';
import { createGpxCollector } from './gpxCollector';
import type { Gpx } from './gpxTypes';
import { readXml } from './readXml';
import { rejectOtherFormats } from './rejectOtherFormats';

export function* parseGpxIncrementally(xml: string): IncrementalTask<Gpx> {
  // Also removes a byte order mark. XML allows nothing before its declaration.
  const source = xml.trimStart();
  rejectOtherFormats(source);
  const collector = createGpxCollector();
  yield* readXml(source, collector);
  return collector.getGpx();
}

/**
 * Parses a GPX 1.0 or 1.1 document.
 * @throws GpxError if `xml` is another format, is not well formed, or has an invalid position, altitude or time.
 */
export function parseGpx(xml: string): Gpx {
  return runTaskSync(parseGpxIncrementally(xml));
}
