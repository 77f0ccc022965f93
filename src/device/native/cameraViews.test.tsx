import { act, render, renderHook } from '@testing-library/react-native';
import { createRef } from 'react';
import * as library from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { CameraView } from './CameraView';
import { QrScannerView } from './QrScannerView';
import { useQrOutput } from './useQrOutput.android';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  getDefaultCameraDevice: jest.fn(),
  isScannedCode: object => 'value' in object,
  useObjectOutput: jest.fn(),
  usePhotoOutput: () => ({
    capturePhotoToFile: async ({ flashMode }) => ({ filePath: `/cache/flash-${flashMode}.jpg` }),
  }),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

async function renderView(View, props) {
  const callbacks = { onScan: jest.fn(), onStarted: jest.fn(), onUnavailable: jest.fn() };
  render(<View isActive {...callbacks} {...props} />);
  await act(async () => {});
  return { ...callbacks, cameraProps: library.Camera.mock.lastCall?.[0] };
}

beforeEach(() => {
  library.getDefaultCameraDevice.mockResolvedValue({ hasFlash: false, hasTorch: true });
});

it.each([
  [{ hasFlash: false }, CameraView],
  [{ hasTorch: true }, QrScannerView],
])('reports %j once the camera has started', async (expected, View) => {
  const { cameraProps, onStarted } = await renderView(View);

  act(() => cameraProps.onStarted());

  expect(onStarted.mock.calls).toEqual([[expected]]);
});

it.each([
  ['is pending', 0, () => new Promise(() => {})],
  ['finds no camera', 1, () => Promise.resolve(undefined)],
  ['fails', 1, () => Promise.reject(new Error('CameraX failed'))],
])('when the device lookup %s, calls onUnavailable %d times', async (_, callCount, getDevice) => {
  library.getDefaultCameraDevice.mockImplementation(getDevice);

  expect((await renderView(CameraView)).onUnavailable).toHaveBeenCalledTimes(callCount);
});

it('reports a session error as unavailable', async () => {
  const { cameraProps, onUnavailable } = await renderView(CameraView);

  cameraProps.onError(new Error('Camera is disabled'));

  expect(onUnavailable).toHaveBeenCalled();
});

it('captures a photo with the flash mode and returns its path', async () => {
  const ref = createRef();
  await renderView(CameraView, { ref });

  expect(await ref.current.capturePhoto('auto')).toBe('/cache/flash-auto.jpg');
});

it('keeps scanning when a torch change is rejected', async () => {
  const { cameraProps, onUnavailable } = await renderView(QrScannerView, { isTorchOn: true });
  const setTorchMode = jest.fn().mockRejectedValue(new Error('No flash unit'));
  cameraProps.ref.current = { controller: { setTorchMode } };

  await act(async () => cameraProps.onStarted());

  expect(setTorchMode).toHaveBeenCalledWith('on');
  expect(onUnavailable).not.toHaveBeenCalled();
});

it('reports only codes with a text value on iOS', async () => {
  const { onScan } = await renderView(QrScannerView);
  const [{ onObjectsScanned }] = library.useObjectOutput.mock.lastCall;

  onObjectsScanned([{ faceID: 1 }, { value: undefined }, { value: 'sys:S-100' }]);

  expect(onScan.mock.calls).toEqual([['sys:S-100']]);
});

it('reports only codes with a text value on Android', () => {
  const onScan = jest.fn();
  renderHook(() => useQrOutput(onScan));
  const [{ onBarcodeScanned }] = useBarcodeScannerOutput.mock.lastCall;

  onBarcodeScanned([{ rawValue: undefined }, { rawValue: 'sys:S-200' }]);

  expect(onScan.mock.calls).toEqual([['sys:S-200']]);
});
