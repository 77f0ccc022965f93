import type { Ref } from 'react';

export type FlashMode = 'off' | 'on' | 'auto';

export interface CameraHandle {
  /**
   * Captures one JPEG at full resolution, one call at a time. Resolves with a temporary path,
   * which the next capture may reuse.
   */
  capturePhoto: (flashMode: FlashMode) => Promise<string>;
}

/** The view fills its parent. Mount it only while the camera permission is granted. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  /** `capturePhoto` works from this call on. */
  onStarted: (capabilities: { hasFlash: boolean }) => void;
  /** The phone has no back camera, or it failed to start. */
  onUnavailable: () => void;
}
