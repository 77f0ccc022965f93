import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSession } from '../../hooks/useSession';
import {
  createScanHandler,
  type ScanHandler,
  type ScanStatus,
} from '../../services/scanning/scanHandler';

/** Replaces the scanner with the scanned system. A lookup that outlasts `isActive` is ignored. */
export function useSystemScan(isActive: boolean) {
  const session = useSession();
  const navigation = useNavigation();
  const handlerRef = useRef<ScanHandler>(null);
  const [status, setStatus] = useState<ScanStatus | null>(null);

  useEffect(() => {
    if (!isActive) return;
    handlerRef.current = createScanHandler(session, {
      onStatusChange: setStatus,
      onMatch: systemId => navigation.dispatch(StackActions.replace('SystemDetail', { systemId })),
    });
    return handlerRef.current.stopScanning;
  }, [isActive, navigation, session]);

  const handlePayload = useCallback(
    (payload: string) => handlerRef.current?.handlePayload(payload),
    [],
  );
  return { status, handlePayload };
}
