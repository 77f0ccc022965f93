import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  type CameraDevice,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';

interface BackCameraProps {
  output: CameraOutput;
  isActive: boolean;
  isTorchOn?: boolean;
  onStarted: (device: CameraDevice) => void;
  onUnavailable: () => void;
}

export function BackCamera(props: BackCameraProps) {
  const { output, isActive, isTorchOn, onStarted, onUnavailable } = props;
  const cameraRef = useRef<CameraRef>(null);
  const [device, setDevice] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);
  const reportUnavailable = useEffectEvent(onUnavailable);

  // `useCameraDevice` returns undefined both while it loads and when there is no camera.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backDevice => (backDevice ? setDevice(backDevice) : reportUnavailable()),
      () => reportUnavailable(),
    );
  }, []);

  // Android rejects a torch change on a stopped camera, or when a newer change supersedes it. The
  // `torchMode` prop would pass that to `onError`, like a failure of the camera itself.
  useEffect(() => {
    if (!isRunning || isTorchOn === undefined) return;
    cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => {});
  }, [isRunning, isTorchOn]);

  if (!device) return null;

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => {
        setIsRunning(true);
        onStarted(device);
      }}
      onStopped={() => setIsRunning(false)}
      onError={() => onUnavailable()}
    />
  );
}
