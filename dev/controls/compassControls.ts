import { showToast } from '../../src/components/ui';
import { formatDegrees } from '../../src/domain/position/positionText';
import { offsetCoordinate } from '../../test/support/fixtures/coordinates';
import type { SensorConditions } from '../../test/support/simulator/simulateMotionSample';
import type { DevContext, DevControl } from '../menu/devControl';

const WAYPOINT_BEARING_DEG = 225;

export function createCompassControls({ platform, services }: DevContext): DevControl[] {
  const { geocoder, motionSensors } = platform;

  function setConditions(changes: Partial<SensorConditions>) {
    motionSensors.hasMagnetometer = true;
    motionSensors.conditions = {
      magneticHeadingDeg: motionSensors.conditions.magneticHeadingDeg,
      ...changes,
    };
  }

  function setWaypointAt(distanceM: number) {
    const fix = services.position.store.getState().bestFix;
    if (!fix) return showToast({ tone: 'info', message: 'Open the compass and wait for a fix first.' });
    const coordinate = offsetCoordinate(fix, distanceM, WAYPOINT_BEARING_DEG);
    services.compass.setWaypoint({
      ...coordinate,
      id: 'typed',
      type: 'typed',
      text: formatDegrees(coordinate),
    });
  }

  return [
    {
      label: 'Heading',
      actions: {
        North: () => (motionSensors.conditions.magneticHeadingDeg = 0),
        'Left 20°': () => (motionSensors.conditions.magneticHeadingDeg -= 20),
        'Right 20°': () => (motionSensors.conditions.magneticHeadingDeg += 20),
        'Right 90°': () => (motionSensors.conditions.magneticHeadingDeg += 90),
      },
    },
    {
      label: 'Compass target',
      actions: {
        '3 km away': () => setWaypointAt(3000),
        '60 m away': () => setWaypointAt(60),
        '5 m away': () => setWaypointAt(5),
      },
    },
    {
      label: 'Compass sensor',
      actions: {
        Working: () => setConditions({}),
        'Near a magnet': () => setConditions({ fieldUt: 140 }),
        'Held upright': () => setConditions({ pitchDeg: 80 }),
        Missing: () => (motionSensors.hasMagnetometer = false),
      },
    },
    {
      label: 'Postcode lookup',
      actions: {
        Found: () => (geocoder.behavior = 'found'),
        'None nearby': () => (geocoder.behavior = 'notFound'),
        Error: () => (geocoder.behavior = 'error'),
        'No response': () => (geocoder.behavior = 'unresponsive'),
      },
    },
  ];
}
