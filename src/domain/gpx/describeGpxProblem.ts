import { formatCount, formatFileSize, formatNumber } from '../format';
import type { GpxField, GpxProblem, OtherFormat } from './gpxError';
import { truncateText } from './sanitizeText';

type ProblemText = { title: string; message: string };

const MAX_QUOTED_LENGTH = 40;

const NOT_GPX_TITLE = 'This isn’t a GPX file';
const DAMAGED_TITLE = 'This file is damaged';
const EXPORT_AGAIN = 'Export it again from the app that made it.';
const EXPORT_AS_GPX = 'Export it as GPX from the app that made it.';

const FORMAT_MESSAGES: Record<OtherFormat, string> = {
  fit: `It’s a FIT file from a watch or GPS. ${EXPORT_AS_GPX}`,
  html: 'It’s a web page. Sign in to the site, then download the GPX file again.',
  kml: `It’s a KML file for Google Earth. ${EXPORT_AS_GPX}`,
  tcx: `It’s a TCX training file. ${EXPORT_AS_GPX}`,
  zip: 'It’s a compressed file, such as ZIP or KMZ. Unzip it, then choose a GPX file from inside.',
};

const FIELD_DESCRIPTIONS: Record<GpxField, string> = {
  lat: 'a latitude from −90 to 90, such as 54.454',
  lon: 'a longitude from −180 to 180, such as −3.212',
  ele: 'a height, such as 978.1',
  time: 'a date and time, such as 2026-06-21T09:30:00Z',
};

/** Returns what is wrong with a file, and what to do about it, in the walker's words. */
export function describeGpxProblem(problem: GpxProblem): ProblemText {
  switch (problem.code) {
    case 'tooLarge':
      return {
        title: 'This file is too large',
        message: `Fellmark reads GPX files of up to ${formatFileSize(problem.maxSizeBytes)}. Export one walk at a time.`,
      };
    case 'unreadable':
      return {
        title: 'Couldn’t open this file',
        message: 'Check that it’s a GPX file. If it’s in cloud storage, download it to this phone first.',
      };
    case 'empty':
      return { title: 'This file is empty', message: EXPORT_AGAIN };
    case 'notGpx':
      return {
        title: NOT_GPX_TITLE,
        message: 'Look for “Export GPX” in the app or site that has your walk.',
      };
    case 'otherFormat':
      return { title: NOT_GPX_TITLE, message: FORMAT_MESSAGES[problem.format] };
    case 'utf16':
      return {
        title: 'This file was saved as UTF-16',
        message: 'Open it in a text editor and save it as UTF-8.',
      };
    case 'truncated':
      return {
        title: 'This file is incomplete',
        message: 'It stops part-way through. Download or export it again.',
      };
    case 'malformed':
      return {
        title: DAMAGED_TITLE,
        message: `Line ${formatNumber(problem.lineNumber)} isn’t valid GPX. ${EXPORT_AGAIN}`,
      };
    case 'invalidValue': {
      const value = problem.value ? `“${truncateText(problem.value, MAX_QUOTED_LENGTH)}”` : 'nothing';
      return {
        title: DAMAGED_TITLE,
        message: `The point on line ${formatNumber(problem.lineNumber)} has ${value} where it needs ${FIELD_DESCRIPTIONS[problem.field]}. ${EXPORT_AGAIN}`,
      };
    }
    case 'noSegments': {
      const content =
        problem.waypointCount > 0 ? `only ${formatCount(problem.waypointCount, 'waypoint')}` : 'no points';
      return {
        title: 'There’s no route in this file',
        message: `It has ${content}. Export the track or route itself.`,
      };
    }
    case 'tooManyWaypoints':
      return {
        title: 'This file has too many waypoints',
        message: `A walk can bring in up to ${formatNumber(problem.maxWaypointCount)}. Export the track on its own.`,
      };
    case 'noTimes':
      return {
        title: 'This is a planned route',
        message:
          'It has no recorded times, so it can’t go in your history. To follow it, plan a walk from Home and attach this file to the plan.',
      };
    case 'noDistance':
      return {
        title: 'There’s no walk in this recording',
        message: 'It has too few usable points to measure a distance. Export the whole recording.',
      };
    case 'routeTooShort':
      return {
        title: 'This route is too short to follow',
        message: 'Its points are all in much the same place. Export the whole route.',
      };
    case 'routeTooLong':
      return {
        title: 'This route is too long for one plan',
        message: 'It’s longer than the Pennine Way. Export one stage at a time, and check for a stray point.',
      };
    case 'tooManyRoutes':
      return {
        title: 'This file has too many routes',
        message: `It holds more than ${formatNumber(problem.maxRouteCount)}. Export the one you’re walking on its own.`,
      };
  }
}
