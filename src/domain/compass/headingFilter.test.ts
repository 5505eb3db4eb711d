import {
  type SensorConditions,
  simulateMotionSample,
} from '../../../test/support/simulator/simulateMotionSample';
import { getAngleDifferenceDeg } from '../geo/angles';
import { createHeadingFilter, INTERFERENCE_HOLD_MS } from './headingFilter';
import { type LocalField, UNKNOWN_LOCAL_FIELD } from './localField';
import { SMOOTHING_HALF_LIFE_MS } from './motionSample';

const BRITISH_FIELD: LocalField = { northReference: 'grid', correctionDeg: 2, strengthUt: 50 };

/** Returns the reading after one sample for each entry of `sequence`, `intervalMs` apart. */
function filterSamples(
  sequence: Partial<SensorConditions>[],
  { intervalMs = SMOOTHING_HALF_LIFE_MS, localField = UNKNOWN_LOCAL_FIELD } = {},
) {
  const filter = createHeadingFilter();
  const samples = sequence.map((conditions) =>
    simulateMotionSample({ magneticHeadingDeg: 0, ...conditions }),
  );
  return samples.map((sample, index) => filter.addSample(sample, index * intervalMs, localField)).at(-1)!;
}

test('reports the first sample without lag', () => {
  expect(filterSamples([{ magneticHeadingDeg: 247 }]).headingDeg).toBeCloseTo(247);
});

test('averages 358° and 2° to 0°', () => {
  const { headingDeg } = filterSamples([{ magneticHeadingDeg: 358 }, { magneticHeadingDeg: 2 }]);

  expect(getAngleDifferenceDeg(0, headingDeg)).toBeCloseTo(0);
});

test('smooths equally at 5 and 10 samples a second', () => {
  const east = { magneticHeadingDeg: 90 };

  const slowReading = filterSamples([{}, east], { intervalMs: 200 });
  const fastReading = filterSamples([{}, east, east], { intervalMs: 100 });

  expect(fastReading.headingDeg).toBeCloseTo(slowReading.headingDeg);
});

test('adds correctionDeg across north', () => {
  expect(filterSamples([{ magneticHeadingDeg: 359 }], { localField: BRITISH_FIELD }).headingDeg).toBeCloseTo(
    1,
  );
});

test.each([
  [39, 'interference'],
  [41, 'reliable'],
  [59, 'reliable'],
  [61, 'interference'],
])('rates %d µT where 50 µT is expected as %s', (fieldUt, expectedQuality) => {
  expect(filterSamples([{ fieldUt }], { localField: BRITISH_FIELD }).quality).toBe(expectedQuality);
});

test.each([
  [0, 'interference'],
  [25, 'reliable'],
  [65, 'reliable'],
  [70, 'interference'],
])('rates %d µT at an unknown position as %s', (fieldUt, expectedQuality) => {
  expect(filterSamples([{ fieldUt }]).quality).toBe(expectedQuality);
});

test.each([
  [INTERFERENCE_HOLD_MS - 1, 'interference'],
  [INTERFERENCE_HOLD_MS, 'reliable'],
])('rates a normal field %d ms after interference as %s', (intervalMs, expectedQuality) => {
  expect(filterSamples([{ fieldUt: 140 }, { fieldUt: 50 }], { intervalMs }).quality).toBe(expectedQuality);
});

test.each([
  [{ pitchDeg: 45, rollDeg: 45 }, 'reliable'],
  [{ pitchDeg: 80 }, 'tilted'],
  [{ rollDeg: 180 }, 'tilted'],
])('rates the tilt %j as %s', (tilt, expectedQuality) => {
  expect(filterSamples([tilt]).quality).toBe(expectedQuality);
});
