// These tests need the emulators: npm run with-emulators -- "npm run test:browser"
import { expect, type Request } from '@playwright/test';
import { grantTestAccess } from '../../dev/server/grantTestAccess';
import { readMailedCode } from '../../dev/server/mailServer';
import { generateEmail } from '../support/generateEmail';
import { submitEmail } from './support/accountSteps';
import { type AppDriver, test as appTest } from './support/appDriver';
import { finishWalk, walkForTwoHours } from './support/walkSteps';

/** Records, from before the launch, every request that is not for the app's own files. */
const test = appTest.extend<{ requests: Request[] }>({
  requests: [
    async ({ context, baseURL }, runTest) => {
      const requests: Request[] = [];
      context.on('request', (request) => {
        if (new URL(request.url()).origin !== baseURL) requests.push(request);
      });
      await runTest(requests);
    },
    { auto: true },
  ],
});

/** Returns the endpoint of `request` with the names of its query and body fields. */
function describeRequest(request: Request): string {
  const { pathname, searchParams } = new URL(request.url());
  // A callable wraps its fields in `data`.
  const { data, ...bodyFields } = request.postDataJSON() ?? {};
  const fieldNames = [...searchParams.keys(), ...Object.keys({ ...data, ...bodyFields })];
  return `${pathname.split('/').at(-1)}(${fieldNames.join(', ')})`;
}

async function signIn(app: AppDriver, email: string) {
  await submitEmail(app, email);
  await app.waitForText('Check your email');
  await app.fillField('Sign-in code', await readMailedCode(email));
  await app.waitForText('Signed in as');
}

/** Starts and ends on the Dashboard. */
async function runFreeFeatures(app: AppDriver) {
  await walkForTwoHours(app);
  await app.pressButton('Note');
  await app.fillField('Your note', 'Ring ouzel on the wall');
  await app.pressButton('Save');
  await app.pressButton('Gate');
  await finishWalk(app);
  await app.waitForText('Marks and notes');
  await app.pressButton('Back');
  for (const tab of ['History', 'Where am I', 'First aid', 'Compass']) await app.pressButton(tab);
  await app.runDevAction('Position', 'Scafell Pike');
  await app.pressButton(/^Nearest postcode/);
  await app.pressButton('Send my position');
  await app.waitForText('LA22 9AN');
  await app.pressButton('Close');
  await app.runDevAction('App', 'Return after 5 min');
  await app.pressButton('Home');
}

// The emulators judge expiry by the real time.
test.beforeEach(({ app }) => app.page.clock.setSystemTime(Date.now()));

test('a code that came by SMTP signs in and claims the granted access', async ({ app }) => {
  const email = generateEmail();
  await grantTestAccess(email, '2099-06-30');

  await signIn(app, email);

  await app.waitForText('Every Plus feature is yours until 30 June 2099.');
});

test('a free, signed-out walker makes no request', async ({ app, requests }) => {
  await app.pressButton('Settings');
  await app.pressButton('Notifications');
  await app.pressButton('Subscribe');
  await app.pressButton('Restore');
  await app.waitForText(/^No subscription found/);
  await app.reload();
  await runFreeFeatures(app);

  expect(requests.map(describeRequest)).toEqual([]);
});

test('a full use of the app sends only the allowed fields', async ({ app, page, requests }) => {
  await signIn(app, generateEmail());
  await app.pressButton('Back');
  await Promise.all([page.waitForResponse(/\/registerDevice$/), app.pressButton('Notifications')]);
  await app.pressButton('Subscribe');
  await app.pressButton('Start free month');
  await app.waitForText('You have Fellmark Plus');
  await app.pressButton('Done');
  await app.pressButton('Back');
  await runFreeFeatures(app);
  await app.pressButton('Settings');
  await Promise.all([page.waitForResponse(/\/unregisterDevice$/), app.pressButton('Notifications')]);
  await app.reload();
  await app.pressButton('Settings');
  await app.pressButton(/^Account/);
  await app.pressButton('Delete account');
  await app.waitForText('Delete your account?');
  await app.pressButton('Delete account');
  await app.waitForText('Your account has been deleted.');

  expect(new Set(requests.map(describeRequest))).toEqual(
    new Set([
      'requestCode(email)',
      'verifyCode(email, code)',
      'registerDevice(token, model, appVersion)',
      'unregisterDevice(token)',
      'verifyPurchase(installId, receipt)',
      'deleteAccount()',
      // Firebase Authentication receives the API key and the tokens that the server issued.
      'accounts:signInWithCustomToken(key, token, returnSecureToken)',
      'accounts:lookup(key, idToken)',
      'token(key, grant_type, refresh_token)',
    ]),
  );
});
