import { getGpxFileName } from './gpxFileName';

const startedAtMs = Date.UTC(2027, 0, 2, 9);

test.each([
  ['Fairfield Horseshoe', '2027-01-02 Fairfield Horseshoe.gpx'],
  [`Tom & Jo's <3 / "Pike"`, "2027-01-02 Tom & Jo's 3 Pike.gpx"],
  ['Sgùrr\n\x07Dearg 🏔', '2027-01-02 Sgùrr Dearg 🏔.gpx'],
  ['../Tryfan', '2027-01-02 .. Tryfan.gpx'],
  ['???', '2027-01-02.gpx'],
])('names the file of %j as %s', (title, expected) => {
  expect(getGpxFileName({ title, startedAtMs })).toBe(expected);
});

test('keeps the name of a long title within 255 bytes', () => {
  const fileName = getGpxFileName({ title: '山'.repeat(100), startedAtMs });

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
