import type { FakePlatform } from '../fakes/createFakePlatform';
import { flushPromises } from './flushPromises';

/** Moves an app that has no screens to the background and back, and waits for the work that this starts. */
export async function returnToForeground({ lifecycle }: FakePlatform): Promise<void> {
  lifecycle.setState('background');
  lifecycle.setState('active');
  await flushPromises();
}
