import type { AppDriver } from '../support/appDriver';
import type { Scenes } from '../support/scenes';

async function openPaywall(app: AppDriver) {
  await app.pressButton('Settings');
  await app.pressButton('Subscribe');
}

function createPaywallScene(controlLabel: string, actionLabel: string, expectedText: string | RegExp) {
  return async (app: AppDriver) => {
    await app.runDevAction(controlLabel, actionLabel);
    await openPaywall(app);
    await app.waitForText(expectedText);
  };
}

function createPurchaseScene(controlLabel: string, actionLabel: string, expectedText: string | RegExp) {
  return async (app: AppDriver) => {
    await app.runDevAction(controlLabel, actionLabel);
    await openPaywall(app);
    await app.pressButton('Start free month');
    await app.waitForText(expectedText);
  };
}

export const scenes: Scenes = {
  'subscription-granted': async (app) => {
    const grant = { active: true, expiresAtMs: Date.parse('2028-09-30') };
    await app.page.evaluate((value) => fellmarkDev.services.entitlement.saveGrant(value), grant);
    await app.pressButton('Settings');
    await app.waitForText('Access granted until 30 September 2028');
  },
  'paywall-offer': createPaywallScene('Subscription', 'Free', 'Start free month'),
  'paywall-no-trial': createPaywallScene('Subscription', 'Lapsed', /^£2.99 a month/),
  'paywall-loading': createPaywallScene('App store', 'Slow', /^Getting prices/),
  'paywall-failed': createPurchaseScene('Payment', 'Fails', /^That didn’t go through/),
  'paywall-unverified': createPurchaseScene('Network', 'Offline', 'Bought, but not confirmed yet'),
  'paywall-success': createPurchaseScene('Server', 'In memory', 'You have Fellmark Plus'),
  'paywall-nothing-to-restore': async (app) => {
    await openPaywall(app);
    await app.pressButton('Restore');
    await app.waitForText(/^No subscription found/);
  },
};
