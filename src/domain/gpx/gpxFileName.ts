import { formatDate } from '../format';
import type { WalkDetails } from '../walks/walk';
import { collapseWhitespace, truncateText } from './sanitizeText';

/** Control characters, and those that a file system or a file URI reserves. */
const RESERVED_CHARACTERS = /[\x00-\x1f\x7f<>:"/\\|?*%#^[\]]/g;

/** At up to 3 bytes per code unit, this keeps the name within the file systems' 255 bytes. */
const MAX_FILE_TITLE_LENGTH = 60;

/** The date comes first, so that exports sort by it and no title makes a hidden or reserved name. */
export function getGpxFileName({ title, startedAtMs }: Pick<WalkDetails, 'title' | 'startedAtMs'>): string {
  const date = formatDate(startedAtMs, 'iso');
  const safeTitle = truncateText(title.replace(RESERVED_CHARACTERS, ' '), MAX_FILE_TITLE_LENGTH);
  return `${collapseWhitespace(`${date} ${safeTitle}`)}.gpx`;
}
