import { screen } from '@testing-library/react-native';
import { pressControl } from './controls';
import { openReport } from './reportScreens';
import type { TestOptions } from './startServices';

/** Opens the camera of the empty report R-1. */
export async function openCamera(options?: TestOptions) {
  const app = await openReport('R-1', options);
  await pressControl('Add photo');
  await pressControl('Camera');
  return app;
}

export function findReadyShutter() {
  return screen.findByRole('button', { name: 'Take photo', disabled: false, busy: false });
}

export async function takePhotos(photoCount: number): Promise<void> {
  await findReadyShutter();
  for (let index = 0; index < photoCount; index += 1) {
    await pressControl('Take photo');
    await findReadyShutter();
  }
}
