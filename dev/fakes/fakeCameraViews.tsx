import { useEffect, useEffectEvent, useImperativeHandle, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { CameraViewProps } from '../../src/device/cameraView';
import type { QrScannerViewProps } from '../../src/device/qrScannerView';
import { createFakeCamera } from './fakeImaging';
import type { Launch } from './launch';

const SCAN_INTERVAL_MS = 100;

export interface ViewfinderProps {
  qrPayload?: string | null;
  isTorchOn?: boolean;
}

/** `Viewfinder` draws the picture. The accessibility label exposes each view's state to tests. */
export function createFakeCameraViews(launch: Launch, Viewfinder?: ComponentType<ViewfinderProps>) {
  const { phone } = launch;
  const camera = createFakeCamera(launch);

  function useCameraSession(
    isActive: boolean,
    onStarted: (hasFlash: boolean) => void,
    onUnavailable: () => void,
  ): boolean {
    const isAvailable = useStore(
      phone,
      ({ hasCamera, permissions }) => hasCamera && permissions.camera === 'granted',
    );
    const reportState = useEffectEvent(() => {
      if (!isAvailable) onUnavailable();
      else if (isActive) onStarted(phone.getState().hasFlash);
    });
    useEffect(() => reportState(), [isActive, isAvailable]);
    return isActive && isAvailable;
  }

  function CameraView({ ref, isActive, onStarted, onUnavailable }: CameraViewProps) {
    const isRunning = useCameraSession(
      isActive,
      hasFlash => onStarted({ hasFlash }),
      onUnavailable,
    );
    useImperativeHandle(ref, () => ({
      capturePhoto: flashMode =>
        isRunning
          ? camera.capturePhoto(flashMode)
          : Promise.reject(new Error('capturePhoto was called while the camera is stopped')),
    }));

    return (
      <View
        accessible
        role="img"
        aria-label={`Camera ${isRunning ? 'running' : 'stopped'}`}
        style={StyleSheet.absoluteFill}>
        {isRunning && Viewfinder && <Viewfinder />}
      </View>
    );
  }

  function QrScannerView({
    isActive,
    isTorchOn,
    onScan,
    onStarted,
    onUnavailable,
  }: QrScannerViewProps) {
    const isRunning = useCameraSession(
      isActive,
      hasTorch => onStarted({ hasTorch }),
      onUnavailable,
    );
    const qrPayload = useStore(phone, state => state.qrPayload);
    const reportScan = useEffectEvent(onScan);
    useEffect(() => {
      if (!isRunning || qrPayload === null) return;
      const timer = setInterval(() => {
        // A real scanner delivers further frames before React has rendered the first result.
        reportScan(qrPayload);
        reportScan(qrPayload);
      }, SCAN_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isRunning, qrPayload]);

    const label = `Scanner ${isRunning ? 'running' : 'stopped'}${isTorchOn ? ' with torch' : ''}`;
    return (
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        {isRunning && Viewfinder && <Viewfinder qrPayload={qrPayload} isTorchOn={isTorchOn} />}
      </View>
    );
  }

  return { CameraView, QrScannerView };
}
