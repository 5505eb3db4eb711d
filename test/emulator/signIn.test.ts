import { createHmac } from 'node:crypto';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { readMailedCode } from '../../dev/server/mailServer';
import { setGrant } from '../../functions/src/account/grants';
import { hasAccount } from '../../functions/src/account/users';
import { getCodeDocument, getUid } from '../../functions/src/documents';
import { generateEmail } from '../support/fixtures/emails';
import { connectClient, postToFunction, requestCode, signIn } from './support/emulatorClient';

const getWrongCode = (code: string) => String((Number(code) + 1) % 1_000_000).padStart(6, '0');
const readCodeRecord = async (email: string) => (await getCodeDocument(email).get()).data()!;

async function sendWrongCodes(email: string, code: string, attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) {
    await postToFunction('verifyCode', { email, code: getWrongCode(code) });
  }
}

function storeEarlierSends(email: string, sendCount: number, ageMs: number) {
  const sendTimesMs = Array.from({ length: sendCount }, (_, index) => Date.now() - ageMs - index);
  return getCodeDocument(email).set({ sendTimesMs });
}

describe('requestCode', () => {
  test('stores the code as a keyed hash', async () => {
    const { email, code } = await requestCode();

    const expectedHash = createHmac('sha256', 'emulator').update(`${email} ${code}`).digest('hex');
    expect((await readCodeRecord(email)).code).toEqual({
      hash: expectedHash,
      attemptCount: 0,
      expiresAtMs: expect.any(Number),
    });
  });

  test('stores the address nowhere', async () => {
    const { email } = await requestCode();

    expect(getCodeDocument(email).path + JSON.stringify(await readCodeRecord(email))).not.toContain(
      'fellmark.test',
    );
    expect(await hasAccount(getUid(email))).toBe(false);
  });

  test('gives the code ten minutes', async () => {
    const startMs = Date.now();
    const { email } = await requestCode();

    const { expiresAtMs } = (await readCodeRecord(email)).code;
    expect(expiresAtMs).toBeGreaterThanOrEqual(startMs + 10 * millisecondsInMinute);
    expect(expiresAtMs).toBeLessThanOrEqual(Date.now() + 10 * millisecondsInMinute);
  });

  test('responds identically for an unknown address and for one with an account and a grant', async () => {
    const { email } = await signIn();
    await setGrant(email, Date.now() + millisecondsInHour);

    const knownResponse = await postToFunction('requestCode', { email });
    const unknownResponse = await postToFunction('requestCode', { email: generateEmail() });

    expect(knownResponse).toEqual(unknownResponse);
  });

  test('refuses the sixth code in an hour, however the address is typed', async () => {
    const email = generateEmail();
    for (let index = 0; index < 5; index += 1) await requestCode(email);

    await expect(requestCode(` ${email.toUpperCase()}`)).rejects.toMatchObject({ reason: 'too-many-codes' });
  });

  test.each([
    { sendCount: 5, ageHours: 2, expectedReason: undefined },
    { sendCount: 10, ageHours: 2, expectedReason: 'too-many-codes' },
    { sendCount: 10, ageHours: 25, expectedReason: undefined },
  ])(
    'has refusal reason $expectedReason after $sendCount codes $ageHours hours ago',
    async ({ sendCount, ageHours, expectedReason }) => {
      const email = generateEmail();
      await storeEarlierSends(email, sendCount, ageHours * millisecondsInHour);

      expect((await postToFunction('requestCode', { email })).reason).toBe(expectedReason);
    },
  );

  test('refuses an address that the mail server rejects', async () => {
    await expect(requestCode('walker@undeliverable.test')).rejects.toMatchObject({
      reason: 'undeliverable-email',
    });
  });

  test('reports a mail outage as unavailable', async () => {
    await expect(requestCode('walker@outage.test')).rejects.toMatchObject({ code: 'functions/unavailable' });
  });

  test('neither counts nor stores a code that could not be sent', async () => {
    await postToFunction('requestCode', { email: 'uncounted@outage.test' });

    expect(await readCodeRecord('uncounted@outage.test')).toEqual({
      sendTimesMs: [],
      deleteAt: expect.anything(),
    });
  });

  test.each([
    ['no data', null],
    ['a number', { email: 7 }],
    ['no domain', { email: 'walker@' }],
    ['two recipients', { email: 'a@fellmark.test,b@fellmark.test' }],
    ['a mail header', { email: 'a@fellmark.test\r\nBcc: b@fellmark.test' }],
    ['255 characters', { email: `${'a'.repeat(241)}@fellmark.test` }],
    ['an extra field', { email: 'a@fellmark.test', lat: 54.4 }],
  ])('refuses a request with %s', async (_description, data) => {
    expect((await postToFunction('requestCode', data)).reason).toBe('invalid-request');
  });
});

describe('verifyCode', () => {
  test('signs in with the mailed code', async () => {
    const { account, email } = await signIn();

    expect(account).toEqual({ email, grantExpiresAtMs: null });
  });

  test('ignores case and spaces in the address', async () => {
    const email = generateEmail();
    const { backend } = connectClient();
    await backend.requestCode(` ${email.toUpperCase()} `);

    const customToken = await backend.verifyCode(email.replace('@', ' @ '), await readMailedCode(email));

    expect((await backend.signIn(customToken)).email).toBe(email);
  });

  test('returns to the same account on a second sign-in', async () => {
    const { email, uid } = await signIn();

    expect((await signIn(email)).uid).toBe(uid);
  });

  test('accepts a code only once, even from two requests at a time', async () => {
    const { email, code } = await requestCode();

    const responses = await Promise.all([1, 2].map(() => postToFunction('verifyCode', { email, code })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
  });

  test('refuses an expired code', async () => {
    const { backend, email, code } = await requestCode();
    await getCodeDocument(email).update({ 'code.expiresAtMs': Date.now() });

    await expect(backend.verifyCode(email, code)).rejects.toMatchObject({ reason: 'expired-code' });
  });

  test('refuses a code that a resend has replaced', async () => {
    const { backend, email, code } = await requestCode();
    await requestCode(email);

    await expect(backend.verifyCode(email, code)).rejects.toMatchObject({ reason: 'wrong-code' });
  });

  test.each([
    { wrongCodeCount: 4, expectedStatus: 200 },
    { wrongCodeCount: 5, expectedStatus: 429 },
  ])(
    'responds $expectedStatus to the right code after $wrongCodeCount wrong ones',
    async ({ wrongCodeCount, expectedStatus }) => {
      const { email, code } = await requestCode();
      await sendWrongCodes(email, code, wrongCodeCount);

      expect((await postToFunction('verifyCode', { email, code })).status).toBe(expectedStatus);
    },
  );

  test('compares only five of twenty simultaneous guesses', async () => {
    const { email, code } = await requestCode();

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => postToFunction('verifyCode', { email, code: getWrongCode(code) })),
    );

    // The fifth comparison already reports that no attempt remains.
    expect(responses.filter(({ reason }) => reason === 'wrong-code')).toHaveLength(4);
    expect((await readCodeRecord(email)).code.attemptCount).toBe(5);
  });
});
