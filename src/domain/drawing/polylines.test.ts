import { buildVertices } from '../../../test/support/fixtures/trackVertices';
import type { TrackVertex } from '../track';
import { splitIntoPolylines } from './polylines';

const splitIntoDistances = (vertices: TrackVertex[]) =>
  splitIntoPolylines(vertices).map((polyline) => polyline.vertices.map(({ distanceM }) => distanceM).join());

test.each<[string, Partial<TrackVertex>[], string[]]>([
  ['no vertices give no polyline', [], []],
  ['one vertex gives no polyline', [{}], []],
  ['edges of one band are joined', [{}, {}, {}], ['0,100,200']],
  ['polylines of two bands share a vertex', [{}, {}, { band: 'rising' }], ['0,100', '100,200']],
  ['a signal gap is its own polyline', [{}, {}, { isGap: true }], ['0,100', '100,200']],
  ['sections are not joined', [{}, {}, { isSectionStart: true }, {}], ['0,100', '200,300']],
])('%s', (_name, overrides, expectedDistancesM) => {
  expect(splitIntoDistances(buildVertices(...overrides))).toEqual(expectedDistancesM);
});

test('an edge takes the band of the vertex that it ends at', () => {
  const vertices = buildVertices({ band: 'level' }, { band: 'climbing' });

  expect(splitIntoPolylines(vertices)).toMatchObject([{ band: 'climbing' }]);
});
