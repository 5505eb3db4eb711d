import type { AppDriver } from './appDriver';

export async function openSignIn(app: AppDriver): Promise<void> {
  await app.pressButton('Settings');
  await app.pressButton('Sign in to claim access');
}

/** Asks for a code, starting from the Dashboard. */
export async function submitEmail(app: AppDriver, email: string): Promise<void> {
  await openSignIn(app);
  await app.fillField('Email address', email);
  await app.pressButton('Email me a code');
}
