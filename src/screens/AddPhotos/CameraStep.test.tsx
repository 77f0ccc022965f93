import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../dev/testing/controls';
import { findReadyShutter, openCamera, takePhotos } from '../../../dev/testing/photoScreens';

it('asks for the camera permission on first use only', async () => {
  const { phone } = await openCamera();
  await findReadyShutter();

  await pressControl('Close');
  await pressControl('Add photo');
  await pressControl('Camera');

  await findReadyShutter();
  expect(phone.prompts.permission.requests).toEqual(['camera']);
});

it.each(['android', 'ios'])(
  'starts on %s once access is granted in the settings',
  async platform => {
    const { phone } = await openCamera({
      phoneState: { platform },
      beforeLaunch: app => app.phone.prompts.permission.submitAnswers('denied'),
    });
    await screen.findByText('Camera access is off');
    phone.prompts.settings.setResponder(() => {
      phone.setPermission('camera', 'granted');
      return 'close';
    });

    await pressControl('Open settings');

    expect(await screen.findByRole('img', { name: 'Camera running' })).toBeOnTheScreen();
  },
);

it('offers the library on a phone without a camera', async () => {
  await openCamera({ phoneState: { hasCamera: false } });

  await screen.findByText('No camera available');
  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeOnTheScreen();
});

it('captures with each flash mode', async () => {
  const { phone } = await openCamera();

  for (const label of ['Flash off', 'Flash on', 'Flash auto']) {
    await findReadyShutter();
    await pressControl(label);
    await takePhotos(1);
  }

  expect(phone.capturedFlashModes).toEqual(['on', 'auto', 'off']);
});

it('has no flash button on a phone without a flash', async () => {
  await openCamera({ phoneState: { hasFlash: false } });

  await findReadyShutter();

  expect(screen.queryByRole('button', { name: /^Flash/ })).toBeNull();
});

it('takes 10 frames while the shutter stays held', async () => {
  const { phone } = await openCamera();

  fireEvent(await findReadyShutter(), 'longPress');

  await screen.findByRole('button', { name: 'Next, 10 photos', disabled: false });
  expect(phone.capturedFlashModes).toHaveLength(10);
});

it('stops the camera only while the app is in the background', async () => {
  const { phone } = await openCamera();
  await findReadyShutter();

  phone.setState({ isInForeground: false });
  await screen.findByRole('img', { name: 'Camera stopped' });
  phone.setState({ isInForeground: true });

  expect(await findReadyShutter()).toBeOnTheScreen();
});

it('reports full storage before it captures', async () => {
  const { phone } = await openCamera();
  phone.disk.setFreeBytes(10_000_000);

  await takePhotos(1);

  await screen.findByText(/^Storage is full/);
  expect(phone.capturedFlashModes).toEqual([]);
});
