import { createFakePlatform } from '../fakes/createFakePlatform';
import { pressButton, renderApp } from './renderApp';
import { grantSubscription } from './subscription';
import { storeWalk } from './walks';
import { simulateHillWalk } from './walkShapes';

type Options = Parameters<typeof storeWalk>[1] & { isSubscriber?: boolean };

/** Launches the app with one stored walk, "Loughrigg", which is `simulateHillWalk` unless `fixes` is given. */
export async function launchWithWalk({ isSubscriber, ...walkOptions }: Options = {}) {
  const platform = createFakePlatform();
  if (isSubscriber) await grantSubscription(platform);
  const walk = await storeWalk(platform, { title: 'Loughrigg', fixes: simulateHillWalk(), ...walkOptions });
  return { walk, ...(await renderApp(platform)) };
}

export function pressWalk(): Promise<void> {
  return pressButton(/^Loughrigg/);
}

export async function openWalkDetail(options?: Options) {
  const context = await launchWithWalk(options);
  await pressWalk();
  return context;
}
