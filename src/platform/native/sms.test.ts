import { sendSMSAsync } from 'expo-sms';
import { nativeSms } from './sms';

jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));

test('opens the composer with the recipient and the message', async () => {
  await nativeSms.openDraft('999', 'register');

  expect(sendSMSAsync).toHaveBeenCalledWith(['999'], 'register');
});

test('does not treat a cancelled draft as a failure', async () => {
  jest.mocked(sendSMSAsync).mockResolvedValueOnce({ result: 'cancelled' });

  await expect(nativeSms.openDraft('999', 'register')).resolves.toBeUndefined();
});

test('rejects when the device has no messaging app', async () => {
  jest.mocked(sendSMSAsync).mockRejectedValueOnce(new Error('No messaging application available'));

  await expect(nativeSms.openDraft('999', 'register')).rejects.toThrow('No messaging application');
});
