import { Linking } from 'react-native';
import { nativeLinks } from './links';

test('opens a URL even when canOpenURL denies it', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

  await nativeLinks.openUrl('tel:999');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:999');
});

test('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No Activity found'));

  await expect(nativeLinks.openUrl('tel:999')).rejects.toThrow('No Activity found');
});
