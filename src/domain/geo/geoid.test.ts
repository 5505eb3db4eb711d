import { getGeoidHeightM } from './geoid';

// Expected heights are from PROJ's 15′ EGM96 grid.
test.each([
  ['Scafell Pike', 54.4542, -3.2116, 53.0],
  ['St Kilda', 57.813, -8.57, 58.1],
  ['Lowestoft', 52.4811, 1.7628, 44.6],
  ['Colombo', 6.9271, 79.8612, -97.7],
  ['the antimeridian', 0, 180, 21.2],
  ['the North Pole', 90, 0, 13.6],
  ['the South Pole', -90, 0, -29.5],
])('is within 1.5 m of EGM96 at %s', (_, lat, lon, expectedM) => {
  expect(Math.abs(getGeoidHeightM({ lat, lon }) - expectedM)).toBeLessThan(1.5);
});
