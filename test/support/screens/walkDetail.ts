import { createFakePlatform } from '../../fakes/createFakePlatform';
import { grantSubscription } from '../services/subscription';
import { storeWalk } from '../services/walks';
import { simulateHillWalk } from '../simulator/uniformWalks';
import { pressButton, renderApp } from './renderApp';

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
