import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { advanceTime, fillField, pressButton, renderApp } from '../../../test/support/screens/renderApp';
import { TEST_EMAIL } from '../../../test/support/services/account';

async function openAccount(platform = createFakePlatform()) {
  const { services } = await renderApp(platform);
  await pressButton('Settings');
  await pressButton(/^(Sign in to claim access|Account)/);
  return { platform, services, backend: platform.backend };
}

async function submitEmail(email = TEST_EMAIL) {
  await fillField('Email address', email);
  await pressButton('Email me a code');
}

async function submitEmailToUnresponsiveServer() {
  const { backend } = await openAccount();
  backend.availability = 'unresponsive';
  await submitEmail();
}

async function openCodeStep() {
  const app = await openAccount();
  await submitEmail();
  return {
    ...app,
    enterMailedCode: () => fillField('Sign-in code', app.backend.codesByEmail.get(TEST_EMAIL)!),
  };
}

async function openSignedInAccount() {
  const app = await openCodeStep();
  await app.enterMailedCode();
  return app;
}

describe('the email step', () => {
  test('sends the address trimmed and in lower case', async () => {
    const { backend } = await openAccount();

    await submitEmail(' Sam@Example.com ');

    expect(backend.requests).toEqual([{ name: 'requestCode', data: { email: 'sam@example.com' } }]);
  });

  test('explains a malformed address without a request', async () => {
    const { backend } = await openAccount();

    await submitEmail('sam@example');

    expect(screen.getByText('Enter an email address, like sam@example.com.')).toBeOnTheScreen();
    expect(backend.requests).toEqual([]);
  });

  test('says when the server is unreachable', async () => {
    const { platform } = await openAccount();
    platform.network.isConnected = false;

    await submitEmail();

    expect(screen.getByText(/server can’t be reached/)).toBeOnTheScreen();
  });

  test('shows a spinner until the 15 s timeout', async () => {
    await submitEmailToUnresponsiveServer();

    await advanceTime(14_999);

    expect(screen.getByRole('button', { name: 'Email me a code' })).toBeBusy();
  });

  test('offers a retry after the 15 s timeout', async () => {
    await submitEmailToUnresponsiveServer();

    await advanceTime(15_000);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  test.each([
    ['too-many-codes', /Too many codes/],
    ['undeliverable-email', /can’t be delivered/],
    ['invalid-request', /refused that/],
  ] as const)('explains the refusal %s', async (reason, expectedMessage) => {
    const { backend } = await openAccount();
    backend.refusalReason = reason;

    await submitEmail();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  test.each([
    {
      grantEnd: '2027-06-30',
      expectedText: 'Every Plus feature is yours until 30 June 2027.',
      isSubscriber: true,
    },
    { grantEnd: '2027-01-08', expectedText: 'It ran until 8 January 2027.', isSubscriber: false },
  ])('signs in to a grant that ends on $grantEnd', async ({ grantEnd, expectedText, isSubscriber }) => {
    const { backend, services, enterMailedCode } = await openCodeStep();
    backend.grantExpiryMsByEmail.set(TEST_EMAIL, Date.parse(grantEnd));

    await enterMailedCode();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(services.entitlement.store.getState().isSubscriber).toBe(isSubscriber);
  });

  test('says when the address has no grant', async () => {
    await openSignedInAccount();

    expect(screen.getByText('No access to claim')).toBeOnTheScreen();
  });

  test.each([
    ['wrong-code', /isn’t right/],
    ['expired-code', /has expired/],
    ['too-many-attempts', /Too many wrong tries/],
  ] as const)('explains the refusal %s and stays signed out', async (reason, expectedMessage) => {
    const { backend, services, enterMailedCode } = await openCodeStep();
    backend.refusalReason = reason;

    await enterMailedCode();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.account.store.getState().email).toBeNull();
  });

  test('retries with the same code once the connection returns', async () => {
    const { platform, enterMailedCode } = await openCodeStep();
    platform.network.isConnected = false;
    await enterMailedCode();
    platform.network.isConnected = true;

    await pressButton('Try again');

    expect(screen.getByText('Signed in as')).toBeOnTheScreen();
  });

  test('reports a failed save', async () => {
    const { platform, enterMailedCode } = await openCodeStep();
    platform.storage.failures.isWriteFailing = true;

    await enterMailedCode();

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });

  test('retries a failed save without a new code', async () => {
    const { platform, enterMailedCode } = await openCodeStep();
    platform.storage.failures.isWriteFailing = true;
    await enterMailedCode();
    platform.storage.failures.isWriteFailing = false;

    await pressButton('Try again');

    expect(screen.getByText('Signed in as')).toBeOnTheScreen();
  });

  test('offers a new code after 30 s', async () => {
    const { backend } = await openCodeStep();
    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(backend.requests.map(({ name }) => name)).toEqual(['requestCode', 'requestCode']);
  });

  test('returns to the email step with the address filled in', async () => {
    await openCodeStep();

    await pressButton('Change address');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(TEST_EMAIL);
  });

  test('is still open after leaving the screen', async () => {
    await openCodeStep();

    await pressButton('Back');
    await pressButton('Sign in to claim access');

    expect(screen.getByText('Check your email')).toBeOnTheScreen();
  });
});

describe('a signed-in account', () => {
  test('fetches a new grant on request', async () => {
    const { backend } = await openSignedInAccount();
    backend.grantExpiryMsByEmail.set(TEST_EMAIL, Date.parse('2027-06-30'));

    await pressButton('Check for new access');

    expect(screen.getByText('Access granted')).toBeOnTheScreen();
  });

  test('signs out', async () => {
    const { backend } = await openSignedInAccount();

    await pressButton('Sign out');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('');
    expect(backend.sessionEmail).toBeNull();
  });

  test('is not deleted before confirmation', async () => {
    const { backend } = await openSignedInAccount();

    await pressButton('Delete account');

    expect(backend.requests.map(({ name }) => name)).not.toContain('deleteAccount');
  });

  test.each([
    { isConnected: true, expectedText: /has been deleted/, expectedEmail: null },
    { isConnected: false, expectedText: /can’t be reached/, expectedEmail: TEST_EMAIL },
  ])(
    'reports the result of deletion when isConnected is $isConnected',
    async ({ isConnected, expectedText, expectedEmail }) => {
      const { platform, services } = await openSignedInAccount();
      platform.network.isConnected = isConnected;

      await pressButton('Delete account');
      await pressButton('Delete account');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(services.account.store.getState().email).toBe(expectedEmail);
    },
  );
});

test('shows an unreadable account as a failure, not as signed out', async () => {
  const platform = createFakePlatform();
  platform.storage.items.set('accountEmail', 'damaged');

  await openAccount(platform);

  expect(screen.getByText('Your account couldn’t be read')).toBeOnTheScreen();
});
