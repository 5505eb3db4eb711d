import '@rnmapbox/maps/setup-jest';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform, Text } from 'react-native';
import { createFakeAppLifecycle } from '../../../../test/fakes/fakeAppLifecycle';
import type { MapViewProps } from '../../maps';
import { createMapboxCapabilities } from './createMapboxCapabilities';
import type { Mapbox } from './createMapboxLoader';

// The library's own JavaScript runs, on its published mocks of the native modules.
const { LineLayer, MarkerView, ShapeSource } = jest.requireActual<Mapbox>('@rnmapbox/maps');
const { RNMBXModule } = NativeModules;
// Both native modules export this event type, but the mock omits it.
RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';

const ACCESS_TOKEN = 'pk.test';
const POSITION = { lat: 54.45, lon: -3.21 };

function buildProps(overrides?: Partial<MapViewProps>): MapViewProps {
  return {
    lines: [],
    markers: [],
    casingColor: 'white',
    camera: { type: 'follow', center: POSITION },
    insets: { top: 100, bottom: 20 },
    distanceUnit: 'km',
    onStyleLoadedChange: jest.fn(),
    onGesture: jest.fn(),
    onPressCoordinate: jest.fn(),
    ...overrides,
  };
}

async function mountMap(props = buildProps()) {
  const lifecycle = createFakeAppLifecycle();
  const { MapView } = createMapboxCapabilities(ACCESS_TOKEN, lifecycle).maps!;
  render(<MapView {...props} />);
  await act(async () => undefined);
  return { ...props, lifecycle };
}

const getMap = () => screen.getByTestId('mapbox-map');
const getCameraStop = () => screen.getByTestId('Camera').props.stop;

/** A MapView creates its native view and children only after its first layout. */
async function showMap(overrides?: Partial<MapViewProps>) {
  const context = await mountMap(buildProps(overrides));
  await act(async () =>
    fireEvent(getMap(), 'layout', { nativeEvent: { layout: { width: 390, height: 400 } } }),
  );
  return context;
}

function emitNativeEvent(handlerName: string, { type = '', payload = {} }) {
  return act(async () =>
    getMap().props[handlerName]({ nativeEvent: { type, payload: JSON.stringify(payload) } }),
  );
}

afterEach(() => jest.restoreAllMocks());

describe('loading', () => {
  test.each([undefined, ''])('both capabilities are null when accessToken is %j', (accessToken) => {
    expect(createMapboxCapabilities(accessToken, createFakeAppLifecycle())).toEqual({
      maps: null,
      offlineMaps: null,
    });
  });

  test('the SDK is not initialized until a map is mounted', async () => {
    createMapboxCapabilities(ACCESS_TOKEN, createFakeAppLifecycle());
    await jest.advanceTimersByTimeAsync(0);

    expect(RNMBXModule.setAccessToken).not.toHaveBeenCalled();
  });

  test('the SDK gets the token, with telemetry off', async () => {
    await mountMap();

    expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith(ACCESS_TOKEN);
    expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  test('nothing constructs a native map until the token has been set', async () => {
    RNMBXModule.setAccessToken.mockReturnValueOnce(new Promise(() => undefined));

    await mountMap();

    expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
    expect(screen.toJSON()).toBeNull();
  });

  test('a failed initialization renders nothing', async () => {
    RNMBXModule.setAccessToken.mockRejectedValueOnce(new Error('Simulated failure'));

    await mountMap();

    expect(screen.toJSON()).toBeNull();
  });

  test('reports when the style has loaded', async () => {
    const { onStyleLoadedChange } = await showMap();

    await emitNativeEvent('onMapChange', { type: RNMBXModule.EventTypes.DidFinishLoadingStyle });

    expect(onStyleLoadedChange).toHaveBeenLastCalledWith(true);
  });
});

describe('content', () => {
  test('uses the Outdoors style', async () => {
    await showMap();

    expect(getMap()).toHaveProp('styleURL', expect.stringContaining('mapbox://styles/mapbox/outdoors-'));
  });

  test.each(['logo', 'attribution'])('shows the %s above the bottom inset', async (ornament) => {
    const { insets } = await showMap();

    expect(getMap()).toHaveProp(`${ornament}Enabled`, true);
    expect(getMap().props[`${ornament}Position`].bottom).toBeGreaterThan(insets.bottom);
  });

  test('gives a line its stroke, with the longitude first', async () => {
    const stroke = { color: 'red', width: 4, opacity: 1, isDashed: false };

    await showMap({ lines: [{ id: 'level', paths: [[POSITION, { lat: 55, lon: -3 }]], ...stroke }] });

    expect(screen.UNSAFE_getByType(ShapeSource).props.shape.features).toMatchObject([
      {
        properties: stroke,
        geometry: {
          coordinates: [
            [
              [-3.21, 54.45],
              [-3, 55],
            ],
          ],
        },
      },
    ]);
  });

  test('dashes only the lines with isDashed', async () => {
    await showMap();

    const dashedLayers = screen
      .UNSAFE_getAllByType(LineLayer)
      .filter(({ props }) => props.style.lineDasharray);
    expect(dashedLayers.map(({ props }) => props.filter)).toEqual([['==', ['get', 'isDashed'], true]]);
  });

  test('anchors a marker at its coordinate, even where it overlaps another', async () => {
    await showMap({ markers: [{ id: 'gate', coordinate: POSITION, view: <Text>Gate</Text> }] });

    expect(screen.UNSAFE_getByType(MarkerView).props).toMatchObject({
      coordinate: [-3.21, 54.45],
      allowOverlap: true,
    });
  });

  test('reports the coordinate of a press', async () => {
    const { onPressCoordinate } = await showMap();

    await emitNativeEvent('onPress', {
      payload: { geometry: { type: 'Point', coordinates: [-3.21, 54.45] } },
    });

    expect(onPressCoordinate).toHaveBeenCalledWith(POSITION);
  });
});

describe('camera', () => {
  test('centers on a followed position', async () => {
    await showMap();

    expect(JSON.parse(getCameraStop().centerCoordinate).geometry.coordinates).toEqual([-3.21, 54.45]);
  });

  test('fits bounds, north-east corner first', async () => {
    await showMap({ camera: { type: 'fit', bounds: { south: 54, west: -3, north: 55, east: -2 } } });

    expect(JSON.parse(getCameraStop().bounds).features).toMatchObject([
      { geometry: { coordinates: [-2, 55] } },
      { geometry: { coordinates: [-3, 54] } },
    ]);
  });

  test('shows bounds with no area at walking zoom', async () => {
    await showMap({ camera: { type: 'fit', bounds: { south: 54, west: -3, north: 54, east: -3 } } });

    expect(getCameraStop().zoom).toBe(14);
  });

  test('is not moved when camera is null', async () => {
    await showMap({ camera: null });

    expect(getCameraStop()).toBeNull();
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('a move with isGestureActive %s calls onGesture %d times', async (isGestureActive, expectedCount) => {
    const { onGesture } = await showMap();

    await emitNativeEvent('onCameraChanged', { payload: { gestures: { isGestureActive } } });

    expect(onGesture).toHaveBeenCalledTimes(expectedCount);
  });
});

test.each([
  ['ios', 'background', [[false]]],
  ['ios', 'inactive', []],
  ['android', 'background', []],
] as const)('on %s, a return from %s reports the style changes %j', async (os, state, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', os);
  const { lifecycle, onStyleLoadedChange } = await showMap();

  act(() => lifecycle.setState(state));
  act(() => lifecycle.setState('active'));

  expect(jest.mocked(onStyleLoadedChange).mock.calls).toEqual(expectedCalls);
  expect(getMap()).toBeOnTheScreen();
});
