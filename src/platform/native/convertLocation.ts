import type { LocationObject } from 'expo-location';
import { Platform } from 'react-native';
import { getGeoidHeightM } from '../../domain/geo/geoid';
import type { LocationFix } from '../../domain/track/locationFix';

/** Replaces a missing horizontal accuracy with a value that no screen or filter trusts. */
const UNKNOWN_ACCURACY_M = 9999;

type AltitudeDatum = 'ellipsoid' | 'seaLevel';

/** Both systems report a missing accuracy as zero or a negative number. */
const readAccuracy = (accuracyM: number | null) => (accuracyM !== null && accuracyM > 0 ? accuracyM : null);

export function convertLocation({ coords, timestamp }: LocationObject, datum: AltitudeDatum): LocationFix {
  const { altitude, altitudeAccuracy, speed } = coords;
  const coordinate = { lat: coords.latitude, lon: coords.longitude };
  const vAccM = readAccuracy(altitudeAccuracy);
  // Android reports a missing altitude as 0, and some receivers give an altitude with no accuracy.
  const hasAltitude = altitude !== null && (Platform.OS === 'android' ? altitude !== 0 : vAccM !== null);
  const datumOffsetM = datum === 'ellipsoid' ? getGeoidHeightM(coordinate) : 0;
  return {
    ...coordinate,
    timestampMs: Math.round(timestamp),
    hAccM: readAccuracy(coords.accuracy) ?? UNKNOWN_ACCURACY_M,
    vAccM,
    altM: hasAltitude ? altitude - datumOffsetM : null,
    // Android's missing speed is 0, like standing still; the track engine checks it against the positions.
    speedMps: speed !== null && speed >= 0 ? speed : null,
  };
}
