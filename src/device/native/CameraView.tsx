import { useImperativeHandle } from 'react';
import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from '../cameraView';
import { BackCamera } from './BackCamera';

export function CameraView({ ref, isActive, onStarted, onUnavailable }: CameraViewProps) {
  // The library's defaults are 12 MP and, on iOS, HEIC.
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.HIGHEST_4_3,
    containerFormat: 'jpeg',
    qualityPrioritization: 'quality',
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto(flashMode) {
        const { filePath } = await output.capturePhotoToFile({ flashMode }, {});
        return filePath;
      },
    }),
    [output],
  );

  return (
    <BackCamera
      output={output}
      isActive={isActive}
      onStarted={({ hasFlash }) => onStarted({ hasFlash })}
      onUnavailable={onUnavailable}
    />
  );
}
