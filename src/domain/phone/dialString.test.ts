import { toDialString } from './dialString';

test.each([
  ['999', '999'],
  ['07700 900123', '07700900123'],
  ['(01632) 960-123', '01632960123'],
  ['(0)7700 900123', '07700900123'],
  ['+44 (0)7700 900123', '+447700900123'],
  ['0044 (0) 7700 900123', '00447700900123'],
])('dials %j as %s', (phoneNumber, expected) => {
  expect(toDialString(phoneNumber)).toBe(expected);
});
