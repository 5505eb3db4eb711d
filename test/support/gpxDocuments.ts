export const GPX_START_MS = Date.UTC(2026, 5, 6, 8);

/** One ten-thousandth of a degree of latitude is 11.12 m, so a step every 10 s is 4 km/h. */
const STEP = { latDeg: 0.0001, altM: 1 };

export function buildGpx(content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Another app" xmlns="http://www.topografix.com/GPX/1/1">
${content}
</gpx>`;
}

/** Returns a `trk` that climbs due north at a steady pace. The default is 1,112 m long and rises 100 m. */
export function buildTrackElement({
  name = 'Catbells',
  stepCount = 100,
  stepDurationMs = 10_000,
  startMs = GPX_START_MS,
} = {}): string {
  const points = Array.from({ length: stepCount + 1 }, (_, index) => {
    const lat = (54.56 + index * STEP.latDeg).toFixed(6);
    const time = new Date(startMs + index * stepDurationMs).toISOString();
    return `<trkpt lat="${lat}" lon="-3.17"><ele>${100 + index * STEP.altM}</ele><time>${time}</time></trkpt>`;
  });
  return `<trk><name>${name}</name><trkseg>\n${points.join('\n')}\n</trkseg></trk>`;
}

export const RECORDING_GPX = buildGpx(buildTrackElement());

export const UNTIMED_GPX = RECORDING_GPX.replace(/<time>.*?<\/time>/g, '');
