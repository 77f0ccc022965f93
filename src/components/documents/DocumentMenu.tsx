import { useDownload, useDownloadActions } from '../../hooks/useDocuments';
import { useIsOnline } from '../../hooks/useSession';
import type { SystemDocument } from '../../networking/generated/api';
import type { Download } from '../../services/documents/downloadQueue';
import { formatFileSize } from '../../utils/numberFormat';
import { formatDate } from '../../utils/timeFormat';
import { MenuSheet, type MenuItem } from '../MenuSheet';
import { describeDownload, hasFailed } from './downloadText';

interface DocumentMenuProps {
  /** The menu is closed while this is undefined. */
  document: SystemDocument | undefined;
  onClose: () => void;
  onView: (documentId: string) => void;
  onShare: (document: SystemDocument) => void;
}

function describeDownloadItem(
  download: Download | undefined,
  isOnline: boolean,
): Omit<MenuItem, 'onPress'> {
  if (!download) {
    const description = isOnline
      ? 'Keep it on this phone for offline use'
      : 'Starts when you are back online';
    return { icon: 'download', label: 'Download', description };
  }
  if (download.status === 'available') {
    const description = 'It stays on the platform';
    return { icon: 'trash-can', label: 'Remove download', description, isDestructive: true };
  }
  const description = describeDownload(download).text;
  return hasFailed(download)
    ? { icon: 'rotate-right', label: 'Retry download', description }
    : { icon: 'xmark', label: 'Cancel download', description };
}

export function DocumentMenu({ document, onClose, onView, onShare }: DocumentMenuProps) {
  const download = useDownload(document);
  const isOnline = useIsOnline();
  const { startDownloads, removeDownloads } = useDownloadActions();
  if (!document) return <MenuSheet isVisible={false} onClose={onClose} title="" items={[]} />;

  const startDownload = () => startDownloads([document]);
  const removeDownload = () => removeDownloads([document]);
  const description =
    isOnline || download?.status === 'available' ? undefined : 'Needs a connection';
  const items: MenuItem[] = [
    { icon: 'eye', label: 'View', description, onPress: () => onView(document.id) },
    {
      ...describeDownloadItem(download, isOnline),
      onPress: !download || hasFailed(download) ? startDownload : removeDownload,
    },
  ];
  if (hasFailed(download)) {
    items.push({ icon: 'xmark', label: 'Cancel download', onPress: removeDownload });
  }
  items.push({
    icon: 'share-nodes',
    label: 'Share',
    description,
    onPress: () => onShare(document),
  });

  return (
    <MenuSheet
      isVisible
      onClose={onClose}
      title={document.title}
      subtitle={`PDF · ${formatFileSize(document.sizeBytes)} · ${formatDate(document.createdAt)}`}
      items={items}
    />
  );
}
