import { useEffect, useState } from 'react';
import type { Permissions, PermissionStatus } from '../../device/permissions';
import { useServices } from '../../hooks/useServices';

type CameraAccessStatus = 'checking' | 'asking' | 'granted' | 'refused' | 'unavailable';

export interface CameraAccess {
  /** Mount a camera view only while this is `granted`. */
  status: CameraAccessStatus;
  /** For the camera view's `onUnavailable`. */
  markUnavailable: () => void;
  retryAccess: () => void;
}

const STATUS_BY_PERMISSION: Record<PermissionStatus, CameraAccessStatus> = {
  granted: 'granted',
  denied: 'refused',
  blocked: 'refused',
  unavailable: 'unavailable',
};

async function requestAccess(permissions: Permissions, onAsking: () => void) {
  const permission = await permissions.checkPermission('camera');
  if (permission !== 'denied') return STATUS_BY_PERMISSION[permission];
  onAsking();
  return STATUS_BY_PERMISSION[await permissions.requestPermission('camera')];
}

/** Requests the camera permission on mount. A return to the foreground checks it without a prompt. */
export function useCameraAccess(): CameraAccess {
  const { permissions, lifecycle } = useServices().device;
  const [status, setStatus] = useState<CameraAccessStatus>('checking');
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    requestAccess(permissions, () => setStatus('asking')).then(setStatus, () =>
      setStatus('unavailable'),
    );
  }, [permissions, attemptCount]);

  // Not while asking: Android reports the end of its permission dialog as a return too.
  const isBlocked = status === 'refused' || status === 'unavailable';
  useEffect(() => {
    if (!isBlocked) return;
    return lifecycle.subscribe(isInForeground => {
      if (!isInForeground) return;
      permissions
        .checkPermission('camera')
        .then(permission => setStatus(STATUS_BY_PERMISSION[permission]), console.warn);
    });
  }, [isBlocked, lifecycle, permissions]);

  return {
    status,
    markUnavailable: () => setStatus('unavailable'),
    retryAccess: () => setAttemptCount(count => count + 1),
  };
}
