import type { LineLayerStyle } from '@rnmapbox/maps';
import { memo } from 'react';
import type { MapLine, MapViewProps } from '../../maps';
import { convertCoordinate } from './convertCoordinate';
import type { Mapbox } from './createMapboxLoader';

const CASING_WIDTH = 1.5;

const LINE_STYLE: LineLayerStyle = {
  lineColor: ['get', 'color'],
  lineWidth: ['get', 'width'],
  lineOpacity: ['get', 'opacity'],
  lineSortKey: ['get', 'sortKey'],
  lineCap: 'round',
  lineJoin: 'round',
};

/** Dash lengths are multiples of the line's width. */
const DASHED_LINE_STYLE: LineLayerStyle = { ...LINE_STYLE, lineDasharray: [1, 2.5] };

function buildFeature({ paths, ...stroke }: MapLine, sortKey: number): GeoJSON.Feature {
  return {
    type: 'Feature',
    properties: { ...stroke, sortKey },
    geometry: { type: 'MultiLineString', coordinates: paths.map((path) => path.map(convertCoordinate)) },
  };
}

type Props = Pick<MapViewProps, 'lines' | 'casingColor'> & { mapbox: Mapbox };

/** Memoized because a ShapeSource serializes its whole shape on every render. */
export const MapboxLines = memo(function MapboxLines({ mapbox, lines, casingColor }: Props) {
  const { LineLayer, ShapeSource } = mapbox;
  return (
    <ShapeSource id="route" shape={{ type: 'FeatureCollection', features: lines.map(buildFeature) }}>
      <LineLayer
        id="route-casing"
        filter={['==', ['get', 'opacity'], 1]}
        style={{
          ...LINE_STYLE,
          lineColor: casingColor,
          lineWidth: ['+', ['get', 'width'], 2 * CASING_WIDTH],
        }}
      />
      <LineLayer id="route-solid" filter={['==', ['get', 'isDashed'], false]} style={LINE_STYLE} />
      <LineLayer id="route-dashed" filter={['==', ['get', 'isDashed'], true]} style={DASHED_LINE_STYLE} />
    </ShapeSource>
  );
});
