/** The view fills its parent. Mount it only while the camera permission is granted. */
export interface QrScannerViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that shows a code, so the same payload arrives many times. */
  onScan: (payload: string) => void;
  onStarted: (capabilities: { hasTorch: boolean }) => void;
  /** The phone has no back camera, or it failed to start. */
  onUnavailable: () => void;
}
