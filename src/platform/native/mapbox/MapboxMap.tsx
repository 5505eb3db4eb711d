import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapCamera, MapViewProps } from '../../maps';
import { buildCameraStop } from './buildCameraStop';
import { convertCoordinate } from './convertCoordinate';
import type { Mapbox } from './createMapboxLoader';
import { getStyleUrl } from './getStyleUrl';
import { MapboxLines } from './MapboxLines';

const GREAT_BRITAIN_CAMERA: MapCamera = { type: 'fit', bounds: { south: 50, west: -7, north: 59, east: 2 } };
const CAMERA_ANIMATION_MS = 500;
const ORNAMENT_MARGIN = 8;
const LOGO_HEIGHT = 30;

export function MapboxMap(props: MapViewProps & { mapbox: Mapbox }) {
  const { mapbox, lines, markers, casingColor, camera, insets, distanceUnit } = props;
  const { onStyleLoadedChange, onGesture, onPressCoordinate } = props;
  const { Camera, MapView, MarkerView } = mapbox;
  const isMotionReduced = useReducedMotion();
  const [initialCameraStop] = useState(() => buildCameraStop(camera ?? GREAT_BRITAIN_CAMERA, insets));
  const ornamentBottom = insets.bottom + ORNAMENT_MARGIN;

  useEffect(() => () => onStyleLoadedChange(false), [onStyleLoadedChange]);

  function reportPress({ geometry }: GeoJSON.Feature<GeoJSON.Point>) {
    const [lon, lat] = geometry.coordinates;
    if (lon !== undefined && lat !== undefined) onPressCoordinate?.({ lat, lon });
  }

  return (
    <MapView
      testID="mapbox-map"
      style={StyleSheet.absoluteFill}
      styleURL={getStyleUrl(mapbox)}
      projection="mercator"
      // A SurfaceView ignores clipping and screen transitions on Android.
      surfaceView={false}
      // Without this, an enclosing ScrollView takes the map's vertical pans on Android.
      requestDisallowInterceptTouchEvent
      pitchEnabled={false}
      rotateEnabled={false}
      logoPosition={{ left: ORNAMENT_MARGIN, bottom: ornamentBottom }}
      attributionPosition={{ right: ORNAMENT_MARGIN, bottom: ornamentBottom }}
      scaleBarPosition={{ left: ORNAMENT_MARGIN, bottom: ornamentBottom + LOGO_HEIGHT }}
      scaleBarUnits={distanceUnit === 'km' ? 'metric' : 'imperial'}
      // onMapLoadingError is ignored: it also fires for one missing tile of a map that is usable.
      onDidFinishLoadingStyle={() => onStyleLoadedChange(true)}
      onCameraChanged={({ gestures }) => {
        if (gestures.isGestureActive) onGesture();
      }}
      onPress={reportPress}
    >
      {/* The camera follows the app's own fixes: followUserLocation would start a second location client. */}
      <Camera
        {...(camera && buildCameraStop(camera, insets))}
        defaultSettings={initialCameraStop}
        animationMode="easeTo"
        animationDuration={isMotionReduced ? 0 : CAMERA_ANIMATION_MS}
      />
      <MapboxLines mapbox={mapbox} lines={lines} casingColor={casingColor} />
      {markers.map(({ id, coordinate, view }) => (
        <MarkerView key={id} coordinate={convertCoordinate(coordinate)} allowOverlap pointerEvents="none">
          {view}
        </MarkerView>
      ))}
    </MapView>
  );
}
