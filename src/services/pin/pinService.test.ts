import { millisecondsInHour } from 'date-fns/constants';
import { createFakePlatform, type FakePlatform } from '../../../test/fakes/createFakePlatform';
import { launchServices } from '../../../test/support/services/lifecycle';
import { storePin, TEST_PIN, WRONG_PIN } from '../../../test/support/services/pin';

const launchPinService = async (platform: FakePlatform) => (await launchServices(platform)).pin;

async function setUpFailedAttempts(attemptCount: number) {
  const platform = await storePin();
  const pin = await launchPinService(platform);
  await Promise.all(Array.from({ length: attemptCount }, () => pin.verifyPin(WRONG_PIN)));
  return { platform, pin };
}

describe('the stored credential', () => {
  test('holds a hash and a salt, and not the PIN', async () => {
    const platform = await storePin();

    const { data } = JSON.parse(platform.secureStorage.items.get('pinCredential')!);

    expect(Object.keys(data).sort()).toEqual(['pinHash', 'pinSalt']);
    expect(Object.values(data)).not.toContain(TEST_PIN);
  });

  test('has a different hash each time the same PIN is set', async () => {
    const platforms = [await storePin(), await storePin()];

    const [first, second] = platforms.map(({ secureStorage }) =>
      JSON.parse(secureStorage.items.get('pinCredential')!),
    );

    expect(first.data.pinHash).not.toBe(second.data.pinHash);
  });

  test('keeps leading zeros', async () => {
    const pin = await launchPinService(createFakePlatform());
    await pin.setPin('001234');

    expect(await pin.verifyPin('1234')).toBe(false);
  });
});

describe('the attempt limit', () => {
  test('refuses the correct PIN during a lockout', async () => {
    const { pin } = await setUpFailedAttempts(5);

    expect(await pin.verifyPin(TEST_PIN)).toBe(false);
  });

  test('accepts the correct PIN as the fifth attempt', async () => {
    const { pin } = await setUpFailedAttempts(4);

    expect(await pin.verifyPin(TEST_PIN)).toBe(true);
    expect(pin.getLockoutWaitMs()).toBe(0);
  });

  test('keeps the count across a restart', async () => {
    const { platform } = await setUpFailedAttempts(4);
    const pin = await launchPinService(platform);

    await pin.verifyPin(WRONG_PIN);

    expect(pin.getLockoutWaitMs()).toBe(60_000);
  });

  test('keeps the lockout across a restart', async () => {
    const { platform } = await setUpFailedAttempts(5);
    jest.advanceTimersByTime(20_000);

    expect((await launchPinService(platform)).getLockoutWaitMs()).toBe(40_000);
  });

  test('does not extend the lockout when the clock is set back', async () => {
    const { platform, pin } = await setUpFailedAttempts(5);
    jest.advanceTimersByTime(20_000);

    platform.clock.shiftNowMs(-millisecondsInHour);

    expect(pin.getLockoutWaitMs()).toBe(40_000);
  });

  test('waits 60 s at most when the clock was set back while the app was closed', async () => {
    const { platform } = await setUpFailedAttempts(5);

    platform.clock.shiftNowMs(-millisecondsInHour);

    expect((await launchPinService(platform)).getLockoutWaitMs()).toBe(60_000);
  });

  test('gives no result when the attempt cannot be stored', async () => {
    const { platform, pin } = await setUpFailedAttempts(0);
    platform.storage.failures.isWriteFailing = true;

    await expect(pin.verifyPin(TEST_PIN)).rejects.toThrow('write failure');
    expect(pin.store.getState().isLocked).toBe(true);
  });

  test('treats a damaged attempt record as one lockout', async () => {
    const platform = await storePin();
    platform.storage.items.set('pinAttempts', 'damaged');

    expect((await launchPinService(platform)).getLockoutWaitMs()).toBe(60_000);
  });
});

describe('launch', () => {
  test('removes a PIN that an earlier install left in the keychain', async () => {
    const platform = await storePin();
    platform.storage.items.clear();

    const pin = await launchPinService(platform);

    expect(pin.store.getState().isLocked).toBe(false);
    expect(platform.secureStorage.items.size).toBe(0);
  });

  test('keeps the PIN and stays locked when app storage cannot be read', async () => {
    const platform = await storePin();
    platform.storage.failures.isReadFailing = true;

    const pin = await launchPinService(platform);

    expect(pin.store.getState()).toMatchObject({ status: 'failed', isLocked: true });
    expect(platform.secureStorage.items.size).toBe(1);
  });

  test('waits for the foreground before reading the keychain', async () => {
    const platform = await storePin();
    platform.lifecycle.setState('background');
    platform.secureStorage.failures.isReadFailing = true;
    const launch = launchPinService(platform);
    await jest.advanceTimersByTimeAsync(millisecondsInHour);

    platform.secureStorage.failures.isReadFailing = false;
    platform.lifecycle.setState('active');

    expect((await launch).store.getState()).toMatchObject({ status: 'ready', hasPin: true });
  });
});

test('locks after five minutes in the background even if the clock is set back by that time', async () => {
  const { platform, pin } = await setUpFailedAttempts(0);
  await pin.verifyPin(TEST_PIN);

  platform.lifecycle.setState('background');
  jest.advanceTimersByTime(millisecondsInHour);
  platform.clock.shiftNowMs(-millisecondsInHour);
  platform.lifecycle.setState('active');

  expect(pin.store.getState().isLocked).toBe(true);
});
