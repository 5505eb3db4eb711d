import { buildGpx, buildTrackElement, RECORDING_GPX } from '../../../test/support/fixtures/gpxDocuments';
import { parseGpx, parseGpxIncrementally } from './parseGpx';

const buildTrack = (points: string) => buildGpx(`<trk><trkseg>${points}</trkseg></trk>`);
const buildPoint = (content = '') => `<trkpt lat="54.5" lon="-3.2">${content}</trkpt>`;
const parseSinglePoint = (content: string) => parseGpx(buildTrack(buildPoint(content))).segments[0]?.[0];

describe('structure', () => {
  test('reads the position, altitude and time of a point', () => {
    const point = parseSinglePoint('<ele>978.1</ele><time>2026-06-06T08:00:00Z</time>');

    expect(point).toEqual({ lat: 54.5, lon: -3.2, altM: 978.1, timestampMs: Date.UTC(2026, 5, 6, 8) });
  });

  test('returns one segment per non-empty trkseg or rte, in document order', () => {
    const xml = buildGpx(`
      <rte><rtept lat="1" lon="0"/></rte>
      <trk><trkseg><trkpt lat="2" lon="0"/><trkpt lat="3" lon="0"/></trkseg><trkseg/></trk>
      <trk><trkseg><trkpt lat="4" lon="0"/></trkseg></trk>`);

    const { segments } = parseGpx(xml);

    expect(segments.map((segment) => segment.map(({ lat }) => lat))).toEqual([[1], [2, 3], [4]]);
  });

  test('reads a file that has only waypoints', () => {
    const xml = buildGpx('<wpt lat="54.65" lon="-3.15"><name>Skiddaw</name><sym>Summit</sym></wpt>');

    expect(parseGpx(xml)).toMatchObject({
      name: null,
      segments: [],
      waypoints: [{ lat: 54.65, lon: -3.15, name: 'Skiddaw', symbol: 'Summit' }],
    });
  });

  test("does not take a link's type as its waypoint's", () => {
    const xml = buildGpx('<wpt lat="54" lon="-3"><link href="a.jpg"><type>image/jpeg</type></link></wpt>');

    expect(parseGpx(xml).waypoints[0]?.type).toBeNull();
  });

  test.each([
    [
      'the track before the metadata',
      '<metadata><name>Export</name></metadata><trk><name>Tryfan</name></trk>',
    ],
    ['a route', '<rte><name>Tryfan</name></rte>'],
    [
      'the metadata, not its author',
      '<metadata><author><name>Jo</name></author><name>Tryfan</name></metadata>',
    ],
    ['the root, as in GPX 1.0', '<name>Tryfan</name>'],
  ])('takes the name from %s', (_, content) => {
    expect(parseGpx(buildGpx(content)).name).toBe('Tryfan');
  });
});

describe('syntax', () => {
  test.each<[string, (xml: string) => string]>([
    ['a byte order mark', (xml) => `\ufeff${xml}`],
    ['blank lines at both ends', (xml) => `\n\n${xml}\n\n`],
    ['CRLF line endings', (xml) => xml.replaceAll('\n', '\r\n')],
    ['no declaration', (xml) => xml.replace(/<\?.*\?>/, '')],
    ['the GPX 1.0 namespace', (xml) => xml.replace('GPX/1/1', 'GPX/1/0')],
    ['a namespace prefix', (xml) => xml.replace(/<(\/?)(?=\w)/g, '<$1g:').replace('xmlns', 'xmlns:g')],
    ['single quotes', (xml) => xml.replaceAll('"', "'")],
    ['lon before lat', (xml) => xml.replace(/(lat=".*?") (lon=".*?")/g, '$2 $1')],
    ['white space around values', (xml) => xml.replace(/>([^<\n]+)</g, '>\n\t$1 <')],
    ['values in CDATA', (xml) => xml.replace(/>([^<\n]+)</g, '><![CDATA[$1]]><')],
    ['a commented-out point', (xml) => xml.replace('<trkseg>', `<trkseg><!-- ${buildPoint()} -->`)],
  ])('gives the same result with %s', (_, transformXml) => {
    expect(parseGpx(transformXml(RECORDING_GPX))).toEqual(parseGpx(RECORDING_GPX));
  });

  test.each([
    ['Tom &amp; Jo&apos;s &lt;3', "Tom & Jo's <3"],
    ['Sg&#249;rr &#x1F3D4;', 'Sgùrr 🏔'],
    ['<![CDATA[Tom & Jo &amp; <3]]>', 'Tom & Jo &amp; <3'],
    ['Tom & Jo', 'Tom & Jo'],
    ['007', '007'],
  ])('reads the name %s as %s', (name, expected) => {
    expect(parseGpx(buildGpx(buildTrackElement({ name }))).name).toBe(expected);
  });

  test('leaves a custom entity unexpanded', () => {
    const xml = '<!DOCTYPE gpx [<!ENTITY fell "Catbells">]><gpx><name>&fell;</name></gpx>';

    expect(parseGpx(xml).name).toBe('&fell;');
  });
});

describe('values', () => {
  test.each([
    ['2026-06-06T09:30:00+01:00', Date.UTC(2026, 5, 6, 8, 30)],
    ['2026-06-06T09:30:00+0100', Date.UTC(2026, 5, 6, 8, 30)],
    ['2026-06-06T03:30:00-05', Date.UTC(2026, 5, 6, 8, 30)],
    ['2026-06-06T08:30:00', Date.UTC(2026, 5, 6, 8, 30)],
    ['2026-06-06 08:30', Date.UTC(2026, 5, 6, 8, 30)],
    ['2026-06-06T08:30:00.8Z', Date.UTC(2026, 5, 6, 8, 30, 0, 800)],
    ['2026-06-06T08:30:00.180000Z', Date.UTC(2026, 5, 6, 8, 30, 0, 180)],
    ['1970-01-01T00:00:00Z', null],
    ['0001-01-01T00:00:00Z', null],
    ['', null],
  ])('reads the time "%s" as %s', (time, expected) => {
    expect(parseSinglePoint(`<time>${time}</time>`)?.timestampMs).toBe(expected);
  });

  test.each(['', 'NaN', '-32768', '9999'])('reads the altitude "%s" as unknown', (altitude) => {
    expect(parseSinglePoint(`<ele>${altitude}</ele>`)?.altM).toBeNull();
  });

  test.each([
    { altitudesM: [0, 0], expected: [null, null] },
    { altitudesM: [0, 2], expected: [0, 2] },
    { altitudesM: [0, 0, 300], expected: [null, null, 300] },
    { altitudesM: [300, 0, 0, 301, 0], expected: [300, null, null, 301, null] },
  ])('reads a segment with altitudes $altitudesM as $expected', ({ altitudesM, expected }) => {
    const xml = buildTrack(altitudesM.map((altitudeM) => buildPoint(`<ele>${altitudeM}</ele>`)).join(''));

    expect(parseGpx(xml).segments[0]?.map(({ altM }) => altM)).toEqual(expected);
  });

  test.each([
    ['<speed>1.2</speed>', { speedMps: 1.2 }],
    ['<extensions><hAcc>4</hAcc><vAcc>6</vAcc></extensions>', { hAccM: 4, vAccM: 6 }],
    ['<extensions><x:Point><x:speed>0</x:speed></x:Point></extensions>', { speedMps: 0 }],
    ['<extensions><o:accuracy_horizontal>9</o:accuracy_horizontal></extensions>', { hAccM: 9 }],
  ])('reads the measurement in %s', (content, expected) => {
    expect(parseSinglePoint(content)).toMatchObject(expected);
  });

  test('reads a negative speed as unknown', () => {
    expect(parseSinglePoint('<speed>-1</speed>')).not.toHaveProperty('speedMps');
  });
});

test('yields increasing progress through a long file', () => {
  const xml = buildGpx(buildTrackElement({ stepCount: 2000 }));

  const fractions = [...parseGpxIncrementally(xml)];

  expect(new Set(fractions).size).toBeGreaterThan(3);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
});
