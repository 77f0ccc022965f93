import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDownloadActions } from '../../hooks/useDocuments';
import { useSession } from '../../hooks/useSession';
import type { SystemDocument } from '../../networking/generated/api';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../theme/scales';
import { Button } from '../Button';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { summarizeDownloads } from './downloadSummary';
import { TransferCard } from './TransferCard';

const BUTTONS = {
  download: { label: 'Download all', variant: 'tonal' },
  retry: { label: 'Retry', 'aria-label': 'Retry downloads', variant: 'tonal' },
  cancel: { label: 'Cancel', 'aria-label': 'Cancel downloads', variant: 'neutral' },
  remove: { label: 'Remove', 'aria-label': 'Remove all downloads', variant: 'neutral' },
} as const;

export function DownloadSummaryCard({ documents }: { documents: SystemDocument[] }) {
  const downloads = useStore(useSession().documents.downloadStore);
  const { startDownloads, removeDownloads } = useDownloadActions();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { action, targets, ...text } = summarizeDownloads(documents, downloads);
  useAnnouncement(action === 'retry' ? text.title : null);

  // A tap turns the button into its opposite, which the second tap of a double tap would press.
  const [isDebouncing, setIsDebouncing] = useState(false);
  useEffect(() => {
    if (!isDebouncing) return;
    const timer = setTimeout(() => setIsDebouncing(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isDebouncing]);

  function runAction() {
    setIsDebouncing(true);
    if (action === 'remove') setIsConfirmingRemoval(true);
    else if (action === 'cancel') removeDownloads(targets);
    else startDownloads(targets);
  }

  return (
    <>
      <TransferCard {...text}>
        <Button {...BUTTONS[action]} isCompact isDisabled={isDebouncing} onPress={runAction} />
      </TransferCard>
      <ConfirmationSheet
        isVisible={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
        title="Remove this system’s downloads?"
        message="The documents stay on the platform. You will need a connection to open them."
        confirmLabel="Remove downloads"
        cancelLabel="Keep them"
        isDestructive
        onConfirm={() => removeDownloads(documents)}
      />
    </>
  );
}
