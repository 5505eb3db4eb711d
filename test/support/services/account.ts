import type { Services } from '../../../src/services/createServices';
import type { FakePlatform } from '../../fakes/createFakePlatform';

export const TEST_EMAIL = 'sam@example.com';

/** Signs in as TEST_EMAIL, without screens. */
export async function signIn(platform: FakePlatform, { account }: Services): Promise<void> {
  await account.requestCode(TEST_EMAIL);
  await account.signIn(TEST_EMAIL, platform.backend.codesByEmail.get(TEST_EMAIL)!);
}
