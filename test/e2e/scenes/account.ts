import { openSignIn, submitEmail } from '../support/accountSteps';
import type { AppDriver } from '../support/appDriver';
import type { Scenes } from '../support/scenes';

const EMAIL = 'alexandra.featherstonehaugh@fellwalkers.example.org';

async function openCodeStep(app: AppDriver) {
  await app.runDevAction('Server', 'In memory');
  await submitEmail(app, EMAIL);
  await app.waitForText('Check your email');
}

async function signIn(app: AppDriver, grantEndDate?: string) {
  await openCodeStep(app);
  const code = await app.page.evaluate(
    ({ email, endDate }) => {
      const { codesByEmail, grantExpiryMsByEmail } = fellmarkDev.platform.backend.fake;
      if (endDate) grantExpiryMsByEmail.set(email, Date.parse(endDate));
      return codesByEmail.get(email)!;
    },
    { email: EMAIL, endDate: grantEndDate },
  );
  await app.fillField('Sign-in code', code);
  await app.waitForText('Signed in as');
}

async function submitCodeToSlowServer(app: AppDriver) {
  await openCodeStep(app);
  await app.runDevAction('Server', 'Slow');
  await app.fillField('Sign-in code', '042719');
  await app.waitForText('Signing you in…');
}

export const scenes: Scenes = {
  'account-email': openSignIn,
  'account-email-invalid': async (app) => {
    await submitEmail(app, 'sam@example');
    await app.waitForText(/^Enter an email address/);
  },
  'account-unreachable': async (app) => {
    await app.runDevAction('Server', 'Down');
    await submitEmail(app, EMAIL);
    await app.waitForText(/can’t be reached/);
  },
  'account-code': async (app) => {
    await openCodeStep(app);
    await app.fillField('Sign-in code', '042');
  },
  'account-code-wrong': async (app) => {
    await openCodeStep(app);
    await app.page.evaluate(() => (fellmarkDev.platform.backend.fake.refusalReason = 'wrong-code'));
    await app.page.clock.fastForward(30_000);
    await app.fillField('Sign-in code', '042719');
    await app.waitForText(/isn’t right/);
  },
  'account-code-pending': submitCodeToSlowServer,
  'account-code-timeout': async (app) => {
    await submitCodeToSlowServer(app);
    await app.page.clock.fastForward(15_000);
    await app.waitForText(/taking too long/);
  },
  'account-granted': (app) => signIn(app, '2027-09-30'),
  'account-not-granted': (app) => signIn(app),
  'account-delete': async (app) => {
    await signIn(app, '2027-09-30');
    await app.pressButton('Delete account');
    await app.waitForText('Delete your account?');
  },
};
