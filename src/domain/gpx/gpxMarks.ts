import { type Mark, MARK_TYPES, MAX_MARK_TEXT_LENGTH } from '../walks/walk';
import type { GpxWaypoint } from './gpxTypes';
import { collapseWhitespace, truncateText } from './sanitizeText';

export type MarkContent = Omit<Mark, 'id' | 'walkId'>;

/** Other apps draw a waypoint's name on the map, so a long note goes in full only in the description. */
const MAX_NAME_LENGTH = 40;

export function convertMarkToWaypoint({ type, text, lat, lon, altM, timestampMs }: MarkContent): GpxWaypoint {
  const symbol = type.charAt(0).toUpperCase() + type.slice(1);
  const name = text ? truncateText(collapseWhitespace(text), MAX_NAME_LENGTH) : symbol;
  return { lat, lon, altM, timestampMs, name, description: text, symbol, type };
}

const findMarkType = (label: string | null) => MARK_TYPES.find((type) => type === label?.toLowerCase());

/** Joins the name and the description, omitting a name that only repeats the description or the type. */
function getMarkText({ name, description, type }: GpxWaypoint): string | null {
  if (!name || name.toLowerCase() === type) return description;
  if (!description) return name;
  return collapseWhitespace(description).startsWith(name) ? description : `${name}\n${description}`;
}

export function convertWaypointToMark(waypoint: GpxWaypoint, timestampMs: number): MarkContent {
  const { lat, lon, altM } = waypoint;
  const type = findMarkType(waypoint.type) ?? findMarkType(waypoint.symbol) ?? 'note';
  const text = getMarkText(waypoint);
  return { type, text: text && truncateText(text, MAX_MARK_TEXT_LENGTH), lat, lon, altM, timestampMs };
}
