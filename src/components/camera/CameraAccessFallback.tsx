import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import type { CameraAccess } from './useCameraAccess';

interface CameraAccessFallbackProps {
  access: CameraAccess;
  /** Completes "Doseline needs the camera to …". */
  purpose: string;
  /** Ways to continue without the camera. Hidden while the OS is asking. */
  children?: ReactNode;
}

/** The body of a camera screen while the camera cannot be shown. */
export function CameraAccessFallback({ access, purpose, children }: CameraAccessFallbackProps) {
  const { permissions } = useServices().device;
  const { status } = access;
  if (status === 'checking' || status === 'granted') return null;

  const reason = `Doseline needs the camera to ${purpose}.`;
  const propsByStatus: Record<typeof status, EmptyStateProps> = {
    asking: { icon: 'camera', title: 'Allow camera access', message: reason },
    refused: {
      icon: 'camera',
      tone: 'neutral',
      title: 'Camera access is off',
      message: `${reason} You can allow it in your device settings.`,
      action: {
        label: 'Open settings',
        onPress: () => void permissions.openSettings().catch(console.warn),
      },
      children,
    },
    unavailable: {
      icon: 'video-slash',
      tone: 'neutral',
      title: 'No camera available',
      message: 'This phone has no back camera, or another app is using it.',
      action: { label: 'Try again', onPress: access.retryAccess },
      children,
    },
  };
  return <EmptyState {...propsByStatus[status]} />;
}
