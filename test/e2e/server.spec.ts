// These tests need the emulators: npm run with-emulators -- "npm run test:browser"
import { expect, type Request } from '@playwright/test';
import { grantTestAccess } from '../../dev/server/grantTestAccess';
import { readMailedCode } from '../../dev/server/mailServer';
import { generateEmail } from '../support/fixtures/emails';
import { submitEmail } from './support/accountSteps';
import { type AppDriver, test as appTest } from './support/appDriver';
import { downloadBackup, restoreBackup } from './support/backupSteps';
import { followSampleRoute } from './support/routeSteps';
import { finishWalk } from './support/walkSteps';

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

/** Returns the endpoint of `request` with the names of its query and body fields, and any Bearer header. */
function describeRequest(request: Request): string {
  const { pathname, searchParams } = new URL(request.url());
  // A callable wraps its fields in `data`.
  const { data, ...bodyFields } = request.postDataJSON() ?? {};
  const fieldNames = [...searchParams.keys(), ...Object.keys({ ...data, ...bodyFields })];
  const suffix = request.headers().authorization ? ' with ID token' : '';
  return `${pathname.split('/').at(-1)}(${fieldNames.join(', ')})${suffix}`;
}

async function signIn(app: AppDriver, email: string) {
  await submitEmail(app, email);
  await app.waitForText('Check your email');
  await app.fillField('Sign-in code', await readMailedCode(email));
  await app.waitForText('Signed in as');
}

// Each of the following steps starts and ends on the Dashboard.

async function createPlan(app: AppDriver) {
  await app.pressButton('Plan a walk');
  await app.fillField('Where', 'Helvellyn');
  await app.pressButton('Add a map pin');
  await app.fillField('Grid reference or degrees', 'NY 342 151');
  await app.pressButton('Use this pin');
  await app.fillField('Who you’ll tell', 'Sam');
  await app.fillField('Their phone', '07700 900123');
  await app.pressButton('Save plan');
  await app.waitForText(/^Plan saved/);
}

async function recordPlannedWalk(app: AppDriver) {
  await followSampleRoute(app);
  await app.pressButton('Note');
  await app.fillField('Your note', 'Ring ouzel on the wall');
  await app.pressButton('Save');
  await app.pressButton('Gate');
  await finishWalk(app);
  await app.pressButton('I’m down, text Sam');
  await app.pressButton('Back');
}

async function lookUpPostcode(app: AppDriver) {
  await app.pressButton('Compass');
  await app.runDevAction('Position', 'Scafell Pike');
  await app.pressButton(/^Nearest postcode/);
  await app.pressButton('Send my position');
  await app.waitForText('LA22 9AN');
  await app.pressButton('Close');
  await app.pressButton('Home');
}

async function backUpAndRestore(app: AppDriver) {
  await restoreBackup(app, await downloadBackup(app));
  await app.waitForText(/^You already had/);
  await app.reload();
}

async function runFreeFeatures(app: AppDriver) {
  await createPlan(app);
  await recordPlannedWalk(app);
  for (const tab of ['History', 'Where am I', 'First aid', 'Home']) await app.pressButton(tab);
  await lookUpPostcode(app);
  await app.runDevAction('App', 'Return after 5 min');
}

/** Adds a photo to the walk of runFreeFeatures, and saves the map of its plan. */
async function runSubscriberFeatures(app: AppDriver) {
  await app.pressButton(/^Fairfield Horseshoe/);
  await app.pressButton(/^Add photos/);
  await app.pressButton('Take a photo');
  await app.getByLabel('Photo 1 of 1').waitFor();
  await app.pressButton('Back');
  await app.pressButton(/^Helvellyn/);
  await app.pressButton('Save map');
  await app.waitForText('Saved on this phone');
  await app.pressButton('Back');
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
  await backUpAndRestore(app);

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
  await runSubscriberFeatures(app);
  await backUpAndRestore(app);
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
      'registerDevice(token, model, appVersion) with ID token',
      'unregisterDevice(token) with ID token',
      'verifyPurchase(installId, receipt) with ID token',
      'deleteAccount() with ID token',
      // Firebase Authentication receives the API key and the tokens that the server issued.
      'accounts:signInWithCustomToken(key, token, returnSecureToken)',
      'accounts:lookup(key, idToken)',
      'token(key, grant_type, refresh_token)',
    ]),
  );
});
