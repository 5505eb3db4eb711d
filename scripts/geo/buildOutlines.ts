import { readFileSync } from 'node:fs';
import * as turf from '@turf/turf';
import type { Feature, Point, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { SMALL_ISLANDS } from './smallIslands';

/** Covers Natural Earth's coastline error, tidal sands and estuary bridges. Ireland is 20 km from Kintyre. */
const COAST_BUFFER_KM = 6;
/** About 1 km of latitude. */
const SIMPLIFY_TOLERANCE_DEG = 0.01;
const DECIMAL_COUNT = 3;

const NORTHERN_IRELAND_BOUNDS = turf.bboxPolygon([-8.5, 53.9, -5.4, 55.35]);
/** Rockall, the only land west of this longitude, is off the National Grid. */
const MIN_GRID_LON = -10;

/** Returns one polygon for each island of the country in Natural Earth's 1:10m data. */
function readIslands(countryName: string): Feature<Polygon>[] {
  const topology: Topology<{ countries: GeometryCollection<{ name: string }> }> = JSON.parse(
    readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'),
  );
  const { features } = feature(topology, topology.objects.countries);
  const geometry = features.find(({ properties }) => properties.name === countryName)?.geometry;
  if (geometry?.type !== 'Polygon' && geometry?.type !== 'MultiPolygon') {
    throw new Error(`world-atlas has no polygons for countryName "${countryName}"`);
  }
  return turf.flatten(geometry).features;
}

function isInNorthernIreland(island: Feature<Polygon>): boolean {
  return turf.booleanPointInPolygon(turf.centroid(island), NORTHERN_IRELAND_BOUNDS);
}

function isOnNationalGrid(island: Feature<Polygon>): boolean {
  const [minLon] = turf.bbox(island);
  return minLon > MIN_GRID_LON;
}

/** Buffers and merges `land`, and returns the outer rings only, so that enclosed sea counts as inside. */
function buildRings(land: Feature<Polygon | Point>[]): Position[][] {
  const bufferedLand = land.flatMap((part) => turf.buffer(part, COAST_BUFFER_KM) ?? []);
  const merged = turf.union(turf.featureCollection(bufferedLand));
  if (merged === null) throw new Error(`The union of ${land.length} land features is empty`);
  const simplified = turf.simplify(merged, { tolerance: SIMPLIFY_TOLERANCE_DEG, highQuality: true });
  const polygons = turf.flatten(turf.truncate(simplified, { precision: DECIMAL_COUNT })).features;
  return polygons.flatMap(({ geometry }) => geometry.coordinates.slice(0, 1));
}

export function buildGreatBritainOutline(): Position[][] {
  return buildRings([
    ...readIslands('United Kingdom').filter(
      (island) => isOnNationalGrid(island) && !isInNorthernIreland(island),
    ),
    ...Object.values(SMALL_ISLANDS).map(({ lat, lon }) => turf.point([lon, lat])),
  ]);
}

/** Outlines the regions outside Great Britain whose main emergency number is 999. */
export function buildOther999RegionsOutline(): Position[][] {
  return buildRings([
    ...readIslands('United Kingdom').filter(isInNorthernIreland),
    ...['Isle of Man', 'Guernsey', 'Jersey'].flatMap(readIslands),
  ]);
}
