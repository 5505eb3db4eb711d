import { getEmergencyNumber } from './emergencyNumber';

test.each([
  ['999', 'on Snowdon', { lat: 53.068, lon: -4.076 }],
  ['999', 'in Northern Ireland', { lat: 54.18, lon: -5.921 }],
  ['999', 'on the Isle of Man', { lat: 54.263, lon: -4.462 }],
  ['999', 'on Jersey', { lat: 49.21, lon: -2.13 }],
  ['999', 'with no position', null],
  ['112', 'on Carrauntoohil', { lat: 51.999, lon: -9.743 }],
  ['112', 'on Mont Blanc', { lat: 45.833, lon: 6.865 }],
])('returns %s %s', (expected, _, coordinate) => {
  expect(getEmergencyNumber(coordinate)).toBe(expected);
});
