import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { PARIS } from '../../../test/support/fixtures/coordinates';
import { advanceTime, pressButton, renderApp, runAndFlush } from '../../../test/support/screens/renderApp';
import { deliverSummitFix, openWhereAmI } from '../../../test/support/screens/whereAmI';
import { storePin } from '../../../test/support/services/pin';
import type { LocationFix } from '../../domain/track/locationFix';
import type { LocationAccess } from '../../platform/location';

async function openWithFix(overrides?: Partial<LocationFix>) {
  const app = await openWhereAmI();
  await deliverSummitFix(app.platform, overrides);
  return app;
}

function openWithAccess(access: LocationAccess) {
  const platform = createFakePlatform();
  Object.assign(platform.location, { access, promptAnswer: 'denied' });
  return openWhereAmI(platform);
}

describe('the position', () => {
  test('comes with its phonetic letters, age, accuracy and altitude', async () => {
    await openWithFix();

    expect(screen.getByText('November Yankee')).toBeVisible();
    expect(screen.getByText('Grid reference · just now')).toBeVisible();
    expect(screen.getByLabelText('Accuracy: ±8 m')).toBeVisible();
    expect(screen.getByLabelText('Altitude: 978 m')).toBeVisible();
  });

  test('is shown and marked when it is too poor to record', async () => {
    await openWithFix({ hAccM: 120 });

    expect(screen.getByText('NY 215 072')).toBeVisible();
    expect(screen.getByText('Poor fix')).toBeVisible();
  });

  test('gives its age after ten minutes with no fix', async () => {
    await openWithFix();

    await advanceTime(600_000);

    expect(screen.getByText('Old fix, 10 min ago')).toBeVisible();
  });

  test('is available behind the PIN gate', async () => {
    const { platform } = await renderApp(await storePin());
    await pressButton('Emergency, no PIN needed');

    await deliverSummitFix(platform);

    expect(screen.getByText('NY 215 072')).toBeVisible();
  });
});

describe('the location watcher', () => {
  test('is shared by every readout', async () => {
    const { platform } = await openWithFix();

    expect(platform.location.getWatcherCount()).toBe(1);
  });

  test('stops on a screen with no position', async () => {
    const { platform } = await openWithFix();

    await pressButton('History');

    expect(platform.location.getWatcherCount()).toBe(0);
  });

  test('stops in the background', async () => {
    const { platform } = await openWithFix();

    await runAndFlush(() => platform.lifecycle.setState('background'));

    expect(platform.location.getWatcherCount()).toBe(0);
  });

  test('starts once location is switched on', async () => {
    const { platform } = await openWithAccess('servicesOff');

    platform.location.access = 'whileUsing';
    await advanceTime(5000);

    expect(platform.location.getWatcherCount()).toBe(1);
  });
});

describe('Copy', () => {
  test('copies the grid reference, degrees, accuracy and altitude', async () => {
    const { platform } = await openWithFix();

    await pressButton('Copy');

    expect(platform.clipboard.text).toBe('NY 215 072 · 54.45412, -3.21167 · ±8 m · 978 m');
  });

  test('uses the chosen units', async () => {
    const { platform, services } = await openWithFix();
    await runAndFlush(() => services.settings.updateSettings({ heightUnit: 'ft' }));

    await pressButton('Copy');

    expect(platform.clipboard.text).toContain('±26 ft · 3,209 ft');
  });

  test('includes the age of an old fix', async () => {
    const { platform } = await openWithFix();
    await advanceTime(600_000);

    await pressButton('Copy');

    expect(platform.clipboard.text).toContain('Old fix, 10 min ago');
  });

  test('says when the clipboard fails', async () => {
    const { platform } = await openWithFix();
    platform.clipboard.copyText = () => Promise.reject(new Error('Clipboard unavailable'));

    await pressButton('Copy');

    expect(screen.getByText(/couldn’t be copied/)).toBeOnTheScreen();
  });
});

describe('with no position', () => {
  test.each([
    ['always', 'Waiting for GPS…'],
    ['denied', 'Location is off for Fellmark'],
    ['servicesOff', 'Location is switched off'],
  ] as const)('access %s shows %j', async (access, expectedText) => {
    await openWithAccess(access);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test.each(['always', 'denied', 'servicesOff'] as const)(
    'access %s keeps every emergency control',
    async (access) => {
      await openWithAccess(access);

      const name = /^(Call 999|Call 112|Text 999|What to say|Distress signal)$/;
      expect(screen.getAllByRole('button', { name, disabled: false })).toHaveLength(5);
    },
  );

  test('refusing the first prompt leads to the system settings', async () => {
    const { platform } = await openWithAccess('undetermined');

    await pressButton('Open Settings');

    expect(platform.links.appSettingsOpenCount).toBe(1);
  });
});

test('explains an approximate position', async () => {
  const { platform } = await openWithAccess('approximate');

  await deliverSummitFix(platform, { hAccM: 2000 });

  expect(screen.getByText('Precise location is off')).toBeVisible();
});

describe('calling', () => {
  test.each(['999', '112'])('Call %s opens the dialer', async (phoneNumber) => {
    const { platform } = await openWhereAmI();

    await pressButton(`Call ${phoneNumber}`);

    expect(platform.links.openedUrls).toEqual([`tel:${phoneNumber}`]);
  });

  test.each([
    ['Call 999', 'in Great Britain', {}],
    ['Call 112', 'abroad', PARIS],
  ])('%s is the main call, beside the distress signal, %s', async (expectedName, _, overrides) => {
    await openWithFix(overrides);

    expect(screen.getAllByRole('button', { name: /^Call/ }).at(-1)).toHaveAccessibleName(expectedName);
  });

  test('a device that cannot dial copies the number and says so', async () => {
    const { platform } = await openWhereAmI();
    platform.links.canDial = false;

    await pressButton('Call 999');

    expect(platform.clipboard.text).toBe('999');
    expect(screen.getByText(/999 has been copied/)).toBeOnTheScreen();
  });

  test('No signal? gives the whistle signal with its pause', async () => {
    await openWhereAmI();

    await pressButton('No signal?');

    expect(screen.getByText(/^Wait a minute, then repeat/)).toBeVisible();
  });

  test('What to say has the position filled in', async () => {
    await openWithFix();

    await pressButton('What to say');

    expect(screen.getByText(/November Yankee, two one five, zero seven two/)).toBeVisible();
  });

  test('What to say falls back to landmarks with no position', async () => {
    await openWhereAmI();

    await pressButton('What to say');

    expect(screen.getByText(/the last landmark you passed/)).toBeVisible();
  });
});

describe('texting', () => {
  test('Text 999 drafts a message with the position', async () => {
    const { platform } = await openWithFix();

    await pressButton('Text 999');

    expect(platform.sms.drafts).toEqual([
      { phoneNumber: '999', message: expect.stringContaining('NY 215 072') },
    ]);
  });

  test('a device that cannot text copies the message and says so', async () => {
    const { platform } = await openWithFix();
    platform.sms.canText = false;

    await pressButton('Text 999');

    expect(platform.clipboard.text).toContain('Grid ref NY 215 072');
    expect(screen.getByText(/message for 999 has been copied/)).toBeOnTheScreen();
  });

  test('the registration steps draft "register" to 999', async () => {
    const { platform } = await openWhereAmI();
    await pressButton('How to register');

    await pressButton('Draft the “register” text');

    expect(platform.sms.drafts).toEqual([{ phoneNumber: '999', message: 'register' }]);
  });
});

test('offers camera access before the torch is needed', async () => {
  const platform = createFakePlatform();
  platform.torch.access = 'undetermined';
  await openWhereAmI(platform);

  await pressButton('Allow');

  expect(platform.torch.access).toBe('granted');
  expect(screen.queryByText('Get the torch ready')).toBeNull();
});
