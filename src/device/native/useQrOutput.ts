import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

// A new array would recreate the output and restart the camera.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** The iOS implementation, on AVFoundation. Android resolves useQrOutput.android.ts. */
export function useQrOutput(onScan: (payload: string) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const object of objects) {
        if (isScannedCode(object) && object.value) onScan(object.value);
      }
    },
  });
}
