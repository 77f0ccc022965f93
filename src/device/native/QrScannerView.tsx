import type { QrScannerViewProps } from '../qrScannerView';
import { BackCamera } from './BackCamera';
import { useQrOutput } from './useQrOutput';

export function QrScannerView({ onScan, onStarted, ...cameraProps }: QrScannerViewProps) {
  const output = useQrOutput(onScan);

  return (
    <BackCamera
      {...cameraProps}
      output={output}
      onStarted={({ hasTorch }) => onStarted({ hasTorch })}
    />
  );
}
