import type { AppDriver } from '../support/appDriver';
import type { Scenes } from '../support/scenes';

const GRID_REFERENCE = /^NY \d{3} \d{3}$/;

async function openWhereAmI(
  app: AppDriver,
  expectedText: string | RegExp,
  devActions: Record<string, string>,
) {
  for (const labels of Object.entries(devActions)) await app.runDevAction(...labels);
  await app.pressButton('Where am I');
  await app.waitForText(expectedText);
}

const openOnScafellPike = (app: AppDriver) => openWhereAmI(app, GRID_REFERENCE, { Position: 'Scafell Pike' });

export const scenes: Scenes = {
  'where-am-i': openOnScafellPike,
  'where-am-i-abroad': (app) => openWhereAmI(app, /^Outside Great Britain/, { Position: 'Paris' }),
  'where-am-i-old-fix': (app) => openWhereAmI(app, /^Old fix/, { GPS: 'Old fix' }),
  'where-am-i-waiting': (app) => openWhereAmI(app, 'Waiting for GPS…', { GPS: 'No fix' }),
  'where-am-i-denied': (app) =>
    openWhereAmI(app, 'Open Settings', { GPS: 'No fix', 'Location access': 'Denied' }),
  'where-am-i-approximate': (app) =>
    openWhereAmI(app, /^Poor fix/, { 'Location access': 'Approximate', GPS: 'Poor fix' }),
  'where-am-i-torch-access': async (app) => {
    await openWhereAmI(app, 'Get the torch ready', { Torch: 'Not asked' });
    await app.scrollToText('Get the torch ready');
  },
  'where-am-i-cannot-dial': async (app) => {
    await openWhereAmI(app, GRID_REFERENCE, { 'Calls and texts': 'Unavailable' });
    await app.pressButton('Call 999');
    await app.waitForText(/999 has been copied/);
  },
  'where-am-i-what-to-say': async (app) => {
    await openOnScafellPike(app);
    await app.pressButton('What to say');
    await app.waitForText(/My grid reference is/);
  },
  'where-am-i-no-signal': async (app) => {
    await openOnScafellPike(app);
    await app.pressButton('No signal?');
    await app.waitForText('Call anyway');
  },
  'where-am-i-text-registration': async (app) => {
    await openOnScafellPike(app);
    await app.pressButton('How to register');
    await app.waitForText('Register to text 999');
  },
};
