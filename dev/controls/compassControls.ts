import type { SensorConditions } from '../../test/support/simulateMotionSample';
import type { DevContext, DevControl } from '../menu/devControl';

export function createCompassControls({ platform }: DevContext): DevControl[] {
  const { geocoder, motionSensors } = platform;

  function setConditions(changes: Partial<SensorConditions>) {
    motionSensors.hasMagnetometer = true;
    motionSensors.conditions = {
      magneticHeadingDeg: motionSensors.conditions.magneticHeadingDeg,
      ...changes,
    };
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
        'No response': () => (geocoder.behavior = 'noResponse'),
      },
    },
  ];
}
