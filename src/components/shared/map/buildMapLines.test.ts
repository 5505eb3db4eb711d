import { buildVertices } from '../../../../test/support/fixtures/trackVertices';
import { PALETTES } from '../../../theme/palettes';
import { buildMapLines } from './buildMapLines';

const COLORS = PALETTES.light;
const ROUTE = buildVertices({}, { band: 'climbing' }, { band: 'descending' }, { band: 'climbing' });

test('draws all the polylines of a band as one line in its color', () => {
  const lines = buildMapLines({ route: ROUTE, isColoredByBand: true }, COLORS);

  expect(lines.map(({ color, paths }) => [color, paths.length])).toEqual([
    [COLORS.bands.climbing, 2],
    [COLORS.bands.descending, 1],
  ]);
});

test('uses one color unless isColoredByBand is set', () => {
  const lines = buildMapLines({ route: ROUTE }, COLORS);

  expect(new Set(lines.map(({ color }) => color))).toEqual(new Set([COLORS.accent]));
});

test('draws the highlighted band over the others, which are dimmed', () => {
  const [bottomLine, topLine] = buildMapLines({ route: ROUTE, highlightedBand: 'climbing' }, COLORS);

  expect(topLine).toMatchObject({ id: 'climbing', opacity: 1 });
  expect(bottomLine?.opacity).toBeLessThan(0.5);
});

test('dashes a signal gap', () => {
  const lines = buildMapLines({ route: buildVertices({}, {}, { isGap: true }) }, COLORS);

  expect(lines.map(({ isDashed }) => isDashed)).toEqual([false, true]);
});

test('draws a planned route under the walked one', () => {
  const lines = buildMapLines({ route: buildVertices({}, {}), plannedRoute: ROUTE }, COLORS);

  expect(lines.map(({ id }) => id)).toEqual(['planned', 'level']);
});
