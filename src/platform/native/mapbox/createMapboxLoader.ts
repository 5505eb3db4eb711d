import type * as MapboxModule from '@rnmapbox/maps';

export type Mapbox = typeof MapboxModule;

export type MapboxLoader = () => Promise<Mapbox>;

async function initializeMapbox(accessToken: string): Promise<Mapbox> {
  const mapbox = await import('@rnmapbox/maps');
  // On Android the opt-out constructs a MapView, which can crash the process unless the token is set.
  await mapbox.setAccessToken(accessToken);
  mapbox.setTelemetryEnabled(false);
  return mapbox;
}

/** Returns a function that loads the library on its first call, with the token set and telemetry off. */
export function createMapboxLoader(accessToken: string): MapboxLoader {
  let mapboxPromise: Promise<Mapbox> | undefined;
  return async () => {
    mapboxPromise ??= initializeMapbox(accessToken);
    try {
      return await mapboxPromise;
    } catch (error) {
      // A failure is not cached, so that the next call retries.
      mapboxPromise = undefined;
      throw error;
    }
  };
}
