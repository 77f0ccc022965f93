import type { Download } from '../../services/documents/downloadQueue';
import type { Tone } from '../../theme/colors';

export interface StatusText {
  text: string;
  tone: Tone;
}

export function formatProgress(fraction: number): string {
  return `${Math.floor(fraction * 100)} %`;
}

export function hasFailed(download: Download | undefined): boolean {
  return download?.status === 'failed' || download?.status === 'storageFull';
}

export function describeDownload({ status, progress, isReplacement }: Download): StatusText {
  if (status === 'available') return { text: 'Available offline', tone: 'primary' };
  const textsByStatus: Record<typeof status, StatusText> = {
    queued: { text: 'Waiting to download', tone: 'neutral' },
    downloading: { text: `Downloading ${formatProgress(progress)}`, tone: 'primary' },
    offline: { text: 'Waiting for connection', tone: 'neutral' },
    storageFull: { text: 'Storage is full', tone: 'alarm' },
    failed: { text: 'Download failed', tone: 'alarm' },
  };
  const { text, tone } = textsByStatus[status];
  return { text: isReplacement ? `New version · ${text}` : text, tone };
}
