import { useState } from 'react';
import { hasFailed } from '../../components/documents/downloadText';
import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { useDownload, useDownloadActions } from '../../hooks/useDocuments';
import { usePdfShare } from '../../hooks/usePdfShare';
import { useSession } from '../../hooks/useSession';
import type { SystemDocument } from '../../networking/generated/api';
import { formatFileSize } from '../../utils/numberFormat';
import { formatDate } from '../../utils/timeFormat';
import { PageSkeleton } from './PageSkeleton';
import { PdfPages, type PagePosition } from './PdfPages';
import { useDocumentFile } from './useDocumentFile';
import { ViewerFailure } from './ViewerFailure';
import { ViewerToolbar } from './ViewerToolbar';

export function DocumentViewer({ document }: { document: SystemDocument }) {
  const { loadDocument } = useSession().documents;
  const { file, reloadFile } = useDocumentFile(document);
  const download = useDownload(document);
  const { startDownloads } = useDownloadActions();
  const { sharePdf, progress: shareProgress } = usePdfShare();
  const [position, setPosition] = useState<PagePosition | null>(null);

  const startDownload = () => startDownloads([document]);
  // A displayed file can be shared even after the connection is lost.
  const shareDocument = () =>
    void sharePdf(document.title, async options =>
      file.status === 'loaded' ? file.path : loadDocument(document, options),
    );

  function retryTransfers() {
    reloadFile();
    if (hasFailed(download)) startDownload();
  }

  return (
    <>
      <NavigationHeader
        title={document.title}
        subtitle={`${formatDate(document.createdAt)} · ${formatFileSize(document.sizeBytes)}`}
        actions={
          <IconButton
            icon="share-nodes"
            label="Share"
            isBusy={shareProgress !== null}
            onPress={shareDocument}
          />
        }
      />
      {file.status === 'loading' && <PageSkeleton progress={file.progress} />}
      {file.status === 'loaded' && (
        <PdfPages path={file.path} onPositionChange={setPosition} onShare={shareDocument} />
      )}
      {file.status === 'offline' && (
        <ViewerFailure reason={download?.isReplacement ? 'replaced' : 'offline'} />
      )}
      {file.status === 'failed' || file.status === 'storageFull' ? (
        <ViewerFailure reason={file.status} action={{ label: 'Retry', onPress: retryTransfers }} />
      ) : (
        <ViewerToolbar position={position} download={download} onDownload={startDownload} />
      )}
    </>
  );
}
