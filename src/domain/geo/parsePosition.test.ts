import { fromGridPoint } from './nationalGrid';
import { parsePosition } from './parsePosition';

test.each([
  ['NY 342 151', 334_250, 515_150],
  ['ny342151', 334_250, 515_150],
  ['  Ny 342151. ', 334_250, 515_150],
  ['NY342,151', 334_250, 515_150],
  ['NY\u00a0342\u00a0151', 334_250, 515_150],
  ['\u202ANY 342 151\u202C', 334_250, 515_150],
  ['Grid ref: NY 342 151', 334_250, 515_150],
  ['OS grid reference NY342151', 334_250, 515_150],
  ['GR NY342151', 334_250, 515_150],
  ['NY 34 15', 334_500, 515_500],
  ['NY 3420 1510', 334_205, 515_105],
  ['NY 34246 15110', 334_246.5, 515_110.5],
  ['NA 099 000', 9_950, 900_050],
])('parses %j as the center of its square', (text, eastingM, northingM) => {
  expect(parsePosition(text)).toEqual({ isValid: true, coordinate: fromGridPoint({ eastingM, northingM }) });
});

test.each([
  '54.45412, -3.21167',
  '54.45412,-3.21167',
  '54.45412 -3.21167',
  '(+54.45412; -3.21167)',
  '54.45412, −3.21167',
  '54.45412°, -3.21167°',
  '54.45412° N, 3.21167° W',
  '54.45412n 3.21167w',
  'N54.45412 W3.21167',
  'GPS 54.45412, -3.21167',
  'Latitude: 54.45412, Longitude: -3.21167',
  'lat 54.45412 lon -3.21167',
  '3.21167 W 54.45412 N',
  'NY 215 072 · 54.45412, -3.21167 · ±8 m · 978 m',
  '54.45412, -3.21167 · ±3,281 ft · 3,209 ft · Old, poor fix, 10 min ago',
])('parses %j as degrees', (text) => {
  expect(parsePosition(text)).toEqual({ isValid: true, coordinate: { lat: 54.45412, lon: -3.21167 } });
});

test.each([
  ['', 'Enter a grid reference'],
  ['Helvellyn', 'Enter a grid reference'],
  ['54.45412', 'Enter a grid reference'],
  ['ZZ 342 151', 'ZZ isn’t a National Grid square'],
  ['NY 342 15', 'This one has 5'],
  ['NY 3421 51', 'two halves'],
  ['342 151', 'its two letters'],
  ['34 15', 'its two letters'],
  ['Lon -3.21167 Lat 54.45412', 'Enter a grid reference'],
  ['94.5, -3.2', 'Latitude must be'],
  ['54.5, -183.2', 'Longitude must be'],
  ['54.5 N, 3.2 S', 'the other E or W'],
  ['54.5 N, -3.2 W', 'not both'],
  ['54°27′15″N 3°12′42″W', 'not minutes and seconds'],
  ['54,45412 -3,21167', 'full stop'],
])('rejects %j with a message that says %j', (text, expectedCause) => {
  expect(parsePosition(text)).toEqual({ isValid: false, message: expect.stringContaining(expectedCause) });
});

test('rejects text of more than 200 characters', () => {
  expect(parsePosition('1'.repeat(201))).toEqual({
    isValid: false,
    message: expect.stringContaining('too long'),
  });
});
