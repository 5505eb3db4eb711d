import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform, type FakePlatform } from '../../../test/fakes/createFakePlatform';
import { buildJanuaryPlan } from '../../../test/support/fixtures/plans';
import { enterPin, returnFromBackground } from '../../../test/support/screens/pin';
import {
  fillField,
  pressAndroidBack,
  pressButton,
  renderApp,
  runAndFlush,
} from '../../../test/support/screens/renderApp';
import { TEST_PIN } from '../../../test/support/services/pin';
import { listStoredPlans, storePlans } from '../../../test/support/services/plans';

async function openEditor(platform?: FakePlatform) {
  const app = await renderApp(platform);
  await pressButton('Plan a walk');
  await fillField('Where', 'Catbells');
  return app;
}

/** Android's picker reports the index of the item, which for hours is the hour. */
const selectHour = (hour: number) =>
  runAndFlush(() => fireEvent(screen.getByLabelText('Hour'), 'select', { nativeEvent: { position: hour } }));

async function typeMapPin(text: string): Promise<void> {
  await pressButton('Add a map pin');
  await fillField('Grid reference or degrees', text);
  await pressButton('Use this pin');
}

const storeThreeUpcomingPlans = () => storePlans(...[10, 11, 12].map((day) => buildJanuaryPlan(day)));

test('opening the editor requests no notification permission', async () => {
  const { platform } = await openEditor();

  expect(platform.push.permission).toBe('undetermined');
});

test('the calendar cannot go back past the current month', async () => {
  await openEditor();
  await pressButton(/^Start:/);
  await pressButton('Next month');

  await pressButton('Previous month');

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

describe('saving', () => {
  test('stores every field', async () => {
    const { platform } = await openEditor();
    await typeMapPin('54.56865, -3.17083');
    await pressButton(/^Start:/);
    await pressButton('Next month');
    await pressButton('Saturday 6 February');
    await selectHour(7);
    await pressButton('Done');
    await pressButton(/^Due back:/);
    await pressButton('Sunday 7 February');
    await pressButton('Done');
    await pressButton('Severe');
    await fillField('Who you’ll tell', ' Sam ');
    await fillField('Their phone', '+44 (0)7700 900123');

    await pressButton('Save plan');

    expect(await listStoredPlans(platform)).toMatchObject([
      {
        destination: 'Catbells',
        destinationCoordinate: { lat: 54.56865, lon: -3.17083 },
        startAtMs: Date.parse('2027-02-06T07:00Z'),
        dueBackAtMs: Date.parse('2027-02-07T15:00Z'),
        difficulty: 'severe',
        contactName: 'Sam',
        contactPhone: '+44 (0)7700 900123',
      },
    ]);
  });

  test('can draft the plan to the contact', async () => {
    const { platform } = await openEditor();
    await fillField('Who you’ll tell', 'Sam');
    await fillField('Their phone', '07700 900123');

    await pressButton('Save and text Sam');

    expect(platform.sms.drafts).toEqual([
      { phoneNumber: '07700900123', message: expect.stringContaining('My walk plan: Catbells') },
    ]);
  });

  test('requests notification permission', async () => {
    const { platform } = await openEditor();

    await pressButton('Save plan');

    expect(platform.push.permission).toBe('granted');
  });

  test('reports a denied notification permission', async () => {
    const platform = createFakePlatform();
    platform.push.permission = 'denied';
    await openEditor(platform);

    await pressButton('Save plan');

    expect(screen.getByText(/^Plan saved\. Notifications are blocked/)).toBeOnTheScreen();
  });

  test('keeps the form when storage is full', async () => {
    const { platform } = await openEditor();
    platform.storage.failures.isWriteFailing = true;

    await pressButton('Save plan');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Where')).toHaveDisplayValue('Catbells');
  });

  test('opens the paywall for a fourth upcoming plan', async () => {
    await openEditor(await storeThreeUpcomingPlans());

    await pressButton('Save plan');

    expect(screen.getByText('Quarterly')).toBeOnTheScreen();
  });

  test('accepts a plan for today beyond the free limit', async () => {
    const { platform } = await openEditor(await storeThreeUpcomingPlans());
    await pressButton(/^Start:/);
    await pressButton('Saturday 9 January');
    await pressButton('Done');

    await pressButton('Save plan');

    expect(await listStoredPlans(platform)).toHaveLength(4);
  });
});

describe('validation', () => {
  test('rejects a phone number that is too short', async () => {
    const { platform } = await openEditor();
    await fillField('Their phone', '07700 9001');

    await pressButton('Save plan');

    expect(screen.getByText(/too short/)).toBeOnTheScreen();
    expect(await listStoredPlans(platform)).toEqual([]);
  });

  test.each([
    [8, 'Due back must be after the start.'],
    [18, /^Sunset is around 16:.*head torch/],
  ])('a due-back hour of %d shows %s', async (hour, expectedText) => {
    await openEditor();

    await pressButton(/^Due back:/);
    await selectHour(hour);
    await pressButton('Done');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the map pin', () => {
  test.each([
    ['ny342151', 'Pinned at NY 342 151'],
    ['NY 3420 1510', 'Pinned at NY 342 151'],
    ['NY 342 15', /This one has 5/],
  ])('typed as %j shows %s', async (text, expectedText) => {
    await openEditor();

    await typeMapPin(text);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is flagged when a missing minus sign puts it in the North Sea', async () => {
    await openEditor();
    await pressButton('Add a map pin');

    await fillField('Grid reference or degrees', '54.45412, 3.21167');

    expect(screen.getByText(/outside Great Britain/)).toBeOnTheScreen();
  });

  test('requests confirmation before Back discards a typed position', async () => {
    await openEditor();
    await pressButton('Add a map pin');
    await fillField('Grid reference or degrees', 'NY 342 151');

    await pressAndroidBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Grid reference or degrees')).toHaveDisplayValue('NY 342 151');
  });

  test('can be removed', async () => {
    await openEditor();
    await typeMapPin('ny342151');

    await pressButton(/^Pinned at/);
    await pressButton('Remove pin');

    expect(screen.getByText('Add a map pin')).toBeOnTheScreen();
  });
});

describe('unsaved changes', () => {
  test('are not reported for an unedited form', async () => {
    await renderApp();
    await pressButton('Plan a walk');

    await pressButton('Back');

    expect(screen.getByText('Start walk')).toBeOnTheScreen();
  });

  test('are kept when the walker declines to leave', async () => {
    await openEditor();

    await pressAndroidBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Where')).toHaveDisplayValue('Catbells');
  });

  test('are cleared once discarded', async () => {
    await openEditor();

    await pressButton('Back');
    await pressButton('Discard changes');
    await pressButton('Plan a walk');

    expect(screen.getByLabelText('Where')).toHaveDisplayValue('');
  });

  test('survive the PIN lock', async () => {
    const { platform, services } = await openEditor();
    await runAndFlush(() => services.pin.setPin(TEST_PIN));

    await returnFromBackground(platform, 10 * 60_000);
    await enterPin(TEST_PIN);

    expect(screen.getByLabelText('Where')).toHaveDisplayValue('Catbells');
  });
});
