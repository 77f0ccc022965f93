import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { describeDownload, hasFailed } from '../../components/documents/downloadText';
import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDownload, useDownloadActions } from '../../hooks/useDocuments';
import { usePdfShare } from '../../hooks/usePdfShare';
import { useSession } from '../../hooks/useSession';
import type { SystemDocument } from '../../networking/generated/api';
import { SPACING } from '../../theme/scales';
import { formatFileSize } from '../../utils/numberFormat';
import { formatDate } from '../../utils/timeFormat';
import { PageSkeleton } from './PageSkeleton';
import { PdfPages } from './PdfPages';
import { useDocumentFile } from './useDocumentFile';
import { ViewerFailure } from './ViewerFailure';

export function DocumentViewer({ document }: { document: SystemDocument }) {
  const { loadDocument } = useSession().documents;
  const { bottom } = useSafeAreaInsets();
  const { file, reloadFile } = useDocumentFile(document);
  const download = useDownload(document);
  const { startDownloads } = useDownloadActions();
  const { sharePdf, progress: shareProgress } = usePdfShare();
  const statusText = download && describeDownload(download).text;
  const detailText = `${formatDate(document.createdAt)} · ${formatFileSize(document.sizeBytes)}`;
  const hasLoadFailed = file.status === 'failed' || file.status === 'storageFull';
  useAnnouncement(download?.status === 'available' ? statusText : null);

  const startDownload = () => startDownloads([document]);
  const shareDocument = () =>
    void sharePdf(document.title, async options =>
      file.status === 'loaded' ? file.path : loadDocument(document, options),
    );

  function retryTransfers() {
    reloadFile();
    if (hasFailed(download)) startDownload();
  }

  function renderBody() {
    switch (file.status) {
      case 'loading':
        return <PageSkeleton progress={file.progress} />;
      case 'loaded':
        return <PdfPages path={file.path} onShare={shareDocument} />;
      case 'offline':
        return <ViewerFailure reason={download?.isReplacement ? 'replaced' : 'offline'} />;
      default:
        return (
          <ViewerFailure
            reason={file.status}
            action={{ label: 'Retry', onPress: retryTransfers }}
          />
        );
    }
  }

  return (
    <>
      <NavigationHeader
        title={document.title}
        subtitle={statusText && !hasFailed(download) ? statusText : detailText}
        actions={
          <IconButton
            icon="share-nodes"
            label="Share"
            isBusy={shareProgress !== null}
            onPress={shareDocument}
          />
        }
      />
      {statusText !== undefined && hasFailed(download) && !hasLoadFailed && (
        <Notice
          icon="download"
          tone="alarm"
          message={statusText}
          action={{ label: 'Retry', onPress: startDownload }}
          style={styles.notice}
        />
      )}
      {renderBody()}
      {!download && !hasLoadFailed && (
        <Button
          label="Download"
          icon="download"
          isCompact
          onPress={startDownload}
          style={[styles.downloadButton, { bottom }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  downloadButton: { position: 'absolute', right: SPACING.lg, marginBottom: SPACING.sm },
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
