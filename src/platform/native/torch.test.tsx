import { act, render } from '@testing-library/react-native';
import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { DeviceSupport } from '../../../modules/device-support';
import { nativeTorch } from './torch';

jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('../../../modules/device-support', () => ({ DeviceSupport: { hasTorch: jest.fn() } }));

const onReady = jest.fn();
const onError = jest.fn();

const renderCamera = (isLit = false) =>
  render(<nativeTorch.Camera isLit={isLit} onReady={onReady} onError={onError} />);
const getCameraViewProps = () => jest.mocked(CameraView).mock.lastCall![0];
const emitCameraReady = () => act(() => getCameraViewProps().onCameraReady?.());

test.each([true, false])('reports hasTorch %s from the local module', async (hasTorch) => {
  jest.mocked(DeviceSupport.hasTorch).mockResolvedValue(hasTorch);

  expect(await nativeTorch.hasTorch()).toBe(hasTorch);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (permission, expected) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(permission as PermissionResponse);

  expect(await nativeTorch.getAccess()).toBe(expected);
});

test('resolves to the answer to the prompt', async () => {
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: true } as PermissionResponse);

  expect(await nativeTorch.requestAccess()).toBe('granted');
});

test.each([true, false])('sets the back camera’s enableTorch to %s', (isLit) => {
  renderCamera(isLit);

  expect(getCameraViewProps()).toMatchObject({ facing: 'back', enableTorch: isLit });
});

test.each([
  [299, 0],
  [300, 1],
])('%d ms after the camera opens, onReady has been called %d times', (delayMs, expectedCount) => {
  renderCamera();

  emitCameraReady();
  jest.advanceTimersByTime(delayMs);

  expect(onReady).toHaveBeenCalledTimes(expectedCount);
});

test('does not call onReady after it is unmounted', () => {
  const { unmount } = renderCamera();
  emitCameraReady();

  unmount();
  jest.advanceTimersByTime(1000);

  expect(onReady).not.toHaveBeenCalled();
});

test('reports a mount error', () => {
  renderCamera();

  getCameraViewProps().onMountError?.({ message: 'Camera session was reset' });

  expect(onError).toHaveBeenCalledTimes(1);
});
