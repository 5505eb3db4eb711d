import { getPhoneNumberError } from './getPhoneNumberError';

test.each([
  '07700 900123',
  '+44 (0)7700 900123',
  '+44 07700 900123',
  '07700\u2212900123',
  '0044 7700 900123',
  '(020) 7946-0018',
  '016977 2345',
  '+33 6.39.98.12.34',
  '\u202A+44\u00A07700\u2011900123\u202C',
])('accepts %j', (phoneNumber) => {
  expect(getPhoneNumberError(phoneNumber)).toBeNull();
});

test.each([
  ['Sam’s mobile', 'in digits'],
  ['07700 9OO123', 'in digits'],
  ['07700 900123;1234', 'in digits'],
  ['*21*07700900123#', 'in digits'],
  ['7700 900123', 'Start the number with 0'],
  ['+07700 900123', 'country code'],
  ['07700 90012', 'too short'],
  ['+33 123', 'too short'],
  ['07700 9001234', 'too long'],
  ['07700 900123 / 07700 900124', 'too long'],
])('rejects %j with a message containing %j', (phoneNumber, expectedCause) => {
  expect(getPhoneNumberError(phoneNumber)).toContain(expectedCause);
});
