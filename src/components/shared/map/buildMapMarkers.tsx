import type { ReactElement } from 'react';
import type { Coordinate } from '../../../domain/geo/coordinate';
import type { MapMarker } from '../../../platform/maps';
import { MARK_APPEARANCE } from '../markAppearance';
import { FinishSymbol, PinSymbol, PositionSymbol, StartSymbol } from './MapSymbols';

const PIN_APPEARANCE = {
  ...MARK_APPEARANCE,
  destination: { name: 'Destination', icon: { material: 'flag-variant' } },
  photo: { name: 'Photo', icon: 'camera' },
} as const;

export type MapPin = Coordinate & { id: string; type: keyof typeof PIN_APPEARANCE };

export type MarkerOptions = {
  route?: readonly Coordinate[];
  /** Shows the finish symbol at the end of `route`. */
  isRouteFinished?: boolean;
  pins?: readonly MapPin[];
  walkerPosition?: Coordinate | null;
  cursorPosition?: Coordinate | null;
};

function buildMarker(id: string, coordinate: Coordinate | null | undefined, view: ReactElement) {
  return coordinate ? { id, coordinate, view } : null;
}

/** Returns the markers in z-order. */
export function buildMapMarkers(options: MarkerOptions): MapMarker[] {
  const { route = [], isRouteFinished, pins = [], walkerPosition, cursorPosition } = options;
  return [
    buildMarker('start', route[0], <StartSymbol />),
    buildMarker('finish', isRouteFinished ? route.at(-1) : null, <FinishSymbol />),
    // A new mark is at the walker's position, and must not be hidden by the dot.
    buildMarker('walker', walkerPosition, <PositionSymbol label="Your position" />),
    ...pins.map((pin) => buildMarker(pin.id, pin, <PinSymbol {...PIN_APPEARANCE[pin.type]} />)),
    buildMarker('cursor', cursorPosition, <PositionSymbol label="Point chosen on the profile" />),
  ].filter((marker) => marker !== null);
}
