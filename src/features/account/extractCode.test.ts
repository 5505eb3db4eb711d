import { extractCode } from './extractCode';

test.each([
  ['a typed digit', '042', '04', '042'],
  ['a deletion', '04', '042', '04'],
  ['a paste with spaces', ' 042 719\n', '', '042719'],
  ['a paste of the subject line', 'Your Fellmark code is 042719', '', '042719'],
  ['a paste of the message', 'code is 042719 Enter it in the app within 10 minutes', '', '042719'],
  ['a paste after two digits', '99042719', '99', '042719'],
  ['a paste after a wrong code', '999999042719', '999999', '042719'],
  ['a digit typed after a wrong code', '9999990', '999999', '0'],
])('extracts the code from %s', (_description, text, previousCode, expectedCode) => {
  expect(extractCode(text, previousCode)).toBe(expectedCode);
});
