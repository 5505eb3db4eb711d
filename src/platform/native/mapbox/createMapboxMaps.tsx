import { useEffect, useState, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import type { AppLifecycle } from '../../appLifecycle';
import type { Maps, MapViewProps } from '../../maps';
import type { Mapbox, MapboxLoader } from './createMapboxLoader';
import { MapboxMap } from './MapboxMap';

/** The library is not loaded until a map is mounted. */
export function createMapboxMaps(loadMapbox: MapboxLoader, lifecycle: AppLifecycle): Maps {
  function MapView(props: MapViewProps) {
    const [mapbox, setMapbox] = useState<Mapbox | null>(null);
    const lifecycleState = useSyncExternalStore(lifecycle.subscribe, lifecycle.getState);

    useEffect(() => {
      // After a failure no style is reported as loaded, so the caller keeps its fallback.
      loadMapbox().then(setMapbox, () => undefined);
    }, []);

    // iOS can drop a map's layers in the background without a new style event. A remount restores them.
    if (!mapbox || (Platform.OS === 'ios' && lifecycleState === 'background')) return null;
    return <MapboxMap mapbox={mapbox} {...props} />;
  }

  return { MapView };
}
