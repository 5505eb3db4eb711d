import { isInGreatBritain } from './greatBritain';

test.each([
  ['Ben Nevis', 56.797, -5.004],
  ['Lizard Point', 49.959, -5.206],
  ['the sands of Morecambe Bay', 54.12, -2.93],
  ['Gugh, in the Isles of Scilly', 49.895, -6.332],
  ['Lundy', 51.18, -4.67],
  ['An Sgùrr, on Eigg', 56.884, -6.166],
  ['Conachair, on St Kilda', 57.82, -8.572],
  ['Foula', 60.14, -2.1],
  ['Hermaness', 60.836, -0.885],
])('includes %s', (_, lat, lon) => {
  expect(isInGreatBritain({ lat, lon })).toBe(true);
});

test.each([
  ['Torr Head, the nearest point of Ireland', 55.197, -6.062],
  ['Rathlin', 55.3, -6.17],
  ['the Point of Ayre, on the Isle of Man', 54.416, -4.368],
  ['Alderney', 49.71, -2.21],
  ['Calais', 50.95, 1.86],
  ['Rockall', 57.596, -13.687],
  ['the middle of the North Sea', 56, 1],
  ['a coordinate that is not a number', NaN, NaN],
])('excludes %s', (_, lat, lon) => {
  expect(isInGreatBritain({ lat, lon })).toBe(false);
});
