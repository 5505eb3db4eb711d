import { getDefaultTitle } from './walk';

test.each([
  ['03:59', 'Night walk'],
  ['04:00', 'Morning walk'],
  ['11:59', 'Morning walk'],
  ['12:00', 'Afternoon walk'],
  ['17:00', 'Evening walk'],
  ['21:00', 'Night walk'],
])('titles a walk that starts at %s local time "%s"', (time, expectedTitle) => {
  expect(getDefaultTitle(Date.parse(`2027-06-05T${time}:00+01:00`))).toBe(expectedTitle);
});
