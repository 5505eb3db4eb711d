import { createFakePlatform, type FakePlatform } from '../../fakes/createFakePlatform';
import { launchServices } from './lifecycle';

export const TEST_PIN = '0427';
export const WRONG_PIN = '9999';

export async function storePin(platform: FakePlatform = createFakePlatform()): Promise<FakePlatform> {
  await (await launchServices(platform)).pin.setPin(TEST_PIN);
  return platform;
}
