import type { Coordinate } from './coordinate';
import { getSquareOrigin, GRID_SQUARE_SIZE_M } from './gridSquares';
import { fromGridPoint } from './nationalGrid';

/** `message` is user-facing text that names the cause. */
type ParsedPosition = { isValid: true; coordinate: Coordinate } | { isValid: false; message: string };

const GRID_REFERENCE_PATTERN = /^([A-Z]) ?([A-Z])[ ,]*(\d[\d ,/-]*)$/;
const GRID_DIGIT_COUNTS = [4, 6, 8, 10];

const ANGLE = String.raw`[+-]?(?:\d+(?:\.\d+)?|\.\d+) ?°?`;
/** Each pattern captures two angles: unlettered, with trailing letters, or with leading letters. */
const DEGREES_PATTERNS = [
  new RegExp(`^(${ANGLE})[ ,;/]+(${ANGLE})$`),
  new RegExp(`^(${ANGLE} ?[NSEW])[ ,;/]*(${ANGLE} ?[NSEW])$`),
  new RegExp(`^([NSEW] ?${ANGLE})[ ,;/]*([NSEW] ?${ANGLE})$`),
];

/** The labels that guidebooks, map apps and Fellmark's own texts put before a position. */
const LEADING_LABEL_PATTERN = /^(?:OS )?(?:GRID REF(?:ERENCE)?|GRID|N?GR|GPS|LAT(?:ITUDE)?)\b(?:\. )?[ :]*/;
const LONGITUDE_LABEL_PATTERN = / LON(?:G|GITUDE)?\b(?:\. )?[ :]*/;

const MAX_TEXT_LENGTH = 200;
const FORMAT_HINT = 'Enter a grid reference like NY 215 072, or degrees like 54.45412, -3.21167.';

const createFailure = (message: string): ParsedPosition => ({ isValid: false, message });

/** Returns the centre of the square that `text` names, or null when `text` is not shaped like a reference. */
function parseGridReference(text: string): ParsedPosition | null {
  const [, firstLetter, secondLetter, digitText] = GRID_REFERENCE_PATTERN.exec(text) ?? [];
  if (digitText === undefined) return null;

  const letters = `${firstLetter}${secondLetter}`;
  const origin = getSquareOrigin(letters);
  if (origin === null)
    return createFailure(`${letters} isn’t a National Grid square. Check the two letters.`);

  const groups = digitText.match(/\d+/g) ?? [];
  const digits = groups.join('');
  if (!GRID_DIGIT_COUNTS.includes(digits.length)) {
    return createFailure(`A grid reference has 4, 6, 8 or 10 figures. This one has ${digits.length}.`);
  }
  const halfLength = digits.length / 2;
  if (groups.length > 1 && groups.some((group) => group.length !== halfLength)) {
    return createFailure('A grid reference has two halves with the same number of figures, like NY 215 072.');
  }

  const resolutionM = GRID_SQUARE_SIZE_M / 10 ** halfLength;
  const coordinate = fromGridPoint({
    eastingM: origin.eastingM + (Number(digits.slice(0, halfLength)) + 0.5) * resolutionM,
    northingM: origin.northingM + (Number(digits.slice(halfLength)) + 0.5) * resolutionM,
  });
  return { isValid: true, coordinate };
}

function parseAngleDeg(text: string): number {
  const angleDeg = Number(text.replace(/[NSEW° ]/g, ''));
  return /[SW]/.test(text) ? -angleDeg : angleDeg;
}

/** Returns null when `text` is not shaped like two angles in decimal degrees. */
function parseDegrees(text: string): ParsedPosition | null {
  const [, first, second] = DEGREES_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  if (first === undefined || second === undefined) return null;

  const [latText, lonText] = /[EW]/.test(first) ? [second, first] : [first, second];
  if (/[EW]/.test(latText) || /[NS]/.test(lonText)) {
    return createFailure('Mark one number N or S, and the other E or W.');
  }
  if (/[NSEW]/.test(text) && text.includes('-')) {
    return createFailure('Use either a minus sign or the letters N, S, E and W, not both.');
  }

  const coordinate = { lat: parseAngleDeg(latText), lon: parseAngleDeg(lonText) };
  if (Math.abs(coordinate.lat) > 90) return createFailure('Latitude must be between -90 and 90.');
  if (Math.abs(coordinate.lon) > 180) return createFailure('Longitude must be between -180 and 180.');
  return { isValid: true, coordinate };
}

/** Recognizes common notations that are incomplete or ambiguous. */
function rejectUnsupportedNotation(text: string): ParsedPosition | null {
  if (/^\d{2,}[ ,]*\d{2,}$/.test(text)) {
    return createFailure('Start the grid reference with its two letters, like NY 215 072.');
  }
  if (/\d ?['’′]/.test(text)) {
    return createFailure('Use decimal degrees, like 54.45412, -3.21167, not minutes and seconds.');
  }
  if (/^\D*\d+,\d+[^\d.]+\d+,\d+\D*$/.test(text)) {
    return createFailure('Use a full stop as the decimal point, like 54.45412, -3.21167.');
  }
  return null;
}

function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[−–—‐‑]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[\s()\u200B-\u200F\u202A-\u202E\u2060-\u2069]+/g, ' ') // Pasted text can contain direction marks.
    .replace(/[ .,]+$/, '')
    .trim()
    .replace(LEADING_LABEL_PATTERN, '')
    .replace(LONGITUDE_LABEL_PATTERN, ' ');
}

/** Parses a grid reference of 4 to 10 figures, decimal degrees, or the text that the app's Copy produces. */
export function parsePosition(text: string): ParsedPosition {
  if (text.length > MAX_TEXT_LENGTH) return createFailure(`That’s too long to be a position. ${FORMAT_HINT}`);

  // Copied text is "grid reference · degrees · …". Its degrees are the more precise, so they are tried first.
  const fields = text.split('·').map(normalizeText);
  const results = [rejectUnsupportedNotation, parseDegrees, parseGridReference].flatMap((parse) =>
    fields.map(parse),
  );
  return results.find((result) => result !== null) ?? createFailure(FORMAT_HINT);
}
