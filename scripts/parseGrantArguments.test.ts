import { parseGrantArguments } from './parseGrantArguments';

const NOW_MS = Date.parse('2027-01-09T09:00:00Z');

const parseCommand = (command: string) => parseGrantArguments(command.split(' '), NOW_MS);

test('grants until the end of the given day', () => {
  expect(parseCommand('Sam@Example.com --project fellmark --until 2027-06-30')).toEqual({
    projectId: 'fellmark',
    email: 'sam@example.com',
    expiresAtMs: Date.parse('2027-06-30T23:59:59.999+01:00'),
  });
});

test('returns a null expiresAtMs for --revoke', () => {
  expect(parseCommand('sam@example.com --project fellmark --revoke').expiresAtMs).toBeNull();
});

test.each([
  ['sam@example.com --until 2027-06-30', 'Usage'],
  ['sam@example.com --project fellmark', 'Usage'],
  ['sam@example.com --project fellmark --until 2027-06-30 --revoke', 'Usage'],
  ['sam --project fellmark --revoke', 'email must be an address'],
  ['sam@example.com --project fellmark --until 30/06/2027', 'YYYY-MM-DD; received "30/06/2027"'],
  ['sam@example.com --project fellmark --until 2027-02-30', 'YYYY-MM-DD; received "2027-02-30"'],
  ['sam@example.com --project fellmark --until 2027-01-08', 'must not be in the past'],
])('rejects "%s"', (command, expectedMessage) => {
  expect(() => parseCommand(command)).toThrow(expectedMessage);
});
