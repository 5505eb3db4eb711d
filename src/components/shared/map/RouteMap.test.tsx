import { render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createFakePlatform } from '../../../../test/fakes/createFakePlatform';
import { buildVertices } from '../../../../test/support/fixtures/trackVertices';
import { advanceTime, pressButton, runAndFlush } from '../../../../test/support/screens/renderApp';
import { ServicesContext } from '../../../hooks/useServices';
import type { Maps, MapViewProps } from '../../../platform/maps';
import { createServices } from '../../../services/createServices';
import { PALETTES } from '../../../theme/palettes';
import { ThemeContext } from '../../../theme/ThemeContext';
import { SymbolAnchor } from './MapSymbols';
import { RouteMap } from './RouteMap';

const POSITION = { lat: 54.45, lon: -3 };

type Content = Omit<ComponentProps<typeof RouteMap>, 'style'>;

async function renderMap(content: Content, maps: Maps | null = null) {
  render(
    <ServicesContext value={createServices({ ...createFakePlatform(), maps })}>
      <ThemeContext value="dark">
        <RouteMap {...content} style={StyleSheet.absoluteFill} />
      </ThemeContext>
    </ServicesContext>,
  );
  await advanceTime(0);
}

const getSymbolLabels = () => screen.queryAllByRole('img').map(({ props }) => props['aria-label']);

describe('with no platform map', () => {
  test.each<[string, Content, string[]]>([
    ['no vertices', { route: [] }, []],
    ['one vertex', { route: buildVertices({}) }, ['Start of the route']],
    [
      'a finished route',
      { route: buildVertices({}, {}), isRouteFinished: true },
      ['Start of the route', 'End of the route'],
    ],
    ['only the walker', { walkerPosition: POSITION }, ['Your position']],
    ['only a destination', { pins: [{ ...POSITION, id: 'pin', type: 'destination' }] }, ['Destination pin']],
  ])('draws the symbols for %s', async (_name, content, expectedLabels) => {
    await renderMap(content);

    expect(getSymbolLabels()).toEqual(expectedLabels);
  });

  test('a tap on a symbol reports its coordinate', async () => {
    const onPressCoordinate = jest.fn();
    await renderMap({ walkerPosition: POSITION, onPressCoordinate });
    const { x, y } = screen.UNSAFE_getByType(SymbolAnchor).props;

    fireGestureHandler(getByGestureTestId('diagram-tap'), [
      { state: State.BEGAN, x, y },
      { state: State.ACTIVE, x, y },
    ]);

    expect(onPressCoordinate.mock.calls).toEqual([[POSITION]]);
  });
});

describe('with a platform map', () => {
  const MapView = jest.fn((_props: MapViewProps) => null);
  const getMapProps = () => MapView.mock.lastCall![0];
  const setStyleLoaded = (isLoaded: boolean) =>
    runAndFlush(() => getMapProps().onStyleLoadedChange(isLoaded));
  const panMap = () => runAndFlush(getMapProps().onGesture);

  async function renderLoadedMap(content: Content = { walkerPosition: POSITION }) {
    await renderMap(content, { MapView });
    await setStyleLoaded(true);
  }

  test('shows the diagram until the style has loaded', async () => {
    await renderMap({ walkerPosition: POSITION }, { MapView });

    expect(getSymbolLabels()).toEqual(['Your position']);
  });

  test('removes the diagram once the style has loaded', async () => {
    await renderLoadedMap();

    expect(getSymbolLabels()).toEqual([]);
  });

  test('shows the diagram again when the style is unloaded', async () => {
    await renderLoadedMap();

    await setStyleLoaded(false);

    expect(getSymbolLabels()).toEqual(['Your position']);
  });

  test('draws lines in the light palette under the dark theme', async () => {
    await renderLoadedMap({ route: buildVertices({}, {}) });

    expect(getMapProps().lines).toMatchObject([{ color: PALETTES.light.accent }]);
  });

  test('fits the route when there is no walker', async () => {
    await renderLoadedMap({ route: buildVertices({ lat: 54, lon: -3 }, { lat: 55, lon: -2 }) });

    expect(getMapProps().camera).toEqual({
      type: 'fit',
      bounds: { south: 54, west: -3, north: 55, east: -2 },
    });
  });

  test('stops following the walker after a pan', async () => {
    await renderLoadedMap();

    await panMap();

    expect(getMapProps().camera).toBeNull();
  });

  test.each([
    ['Re-centre is pressed', () => pressButton('Re-centre the map')],
    ['the map reloads', () => setStyleLoaded(false)],
  ])('follows the walker again when %s', async (_name, resetCamera) => {
    await renderLoadedMap();
    await panMap();

    await resetCamera();

    expect(getMapProps().camera).toEqual({ type: 'follow', center: POSITION });
  });
});
