import type { Mapbox } from './createMapboxLoader';

/** Returns the style of both the map and the saved areas. Saved tiles serve only the style they were saved for. */
export const getStyleUrl = (mapbox: Mapbox): string => mapbox.StyleURL.Outdoors;
