import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDocuments } from '../../hooks/useDocuments';
import { usePdfShare } from '../../hooks/usePdfShare';
import { useScreenRefresh } from '../../hooks/useScreenRefresh';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';
import { useSession } from '../../hooks/useSession';
import type { SystemDocument } from '../../networking/generated/api';
import { RADIUS, SPACING } from '../../theme/scales';
import { Button } from '../Button';
import { DetailSection } from '../DetailSection';
import { EmptyState } from '../EmptyState';
import { PullToRefresh } from '../PullToRefresh';
import { QueryContent } from '../QueryContent';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { createDocumentListItems } from './documentListModel';
import { DocumentMenu } from './DocumentMenu';
import { DocumentRow } from './DocumentRow';
import { DownloadSummaryCard } from './DownloadSummaryCard';
import { TransferCard } from './TransferCard';

export function DocumentList({ systemId }: { systemId: string }) {
  const query = useDocuments(systemId);
  const { refreshScreen, isRefreshing } = useScreenRefresh();
  return (
    <QueryContent query={query} subject="the documents" skeleton={<DocumentListSkeleton />}>
      {documents =>
        documents.length > 0 ? (
          <DocumentRows systemId={systemId} documents={documents} />
        ) : (
          <EmptyState
            icon="folder-open"
            title="No documents yet"
            message="Manuals, logs and report PDFs appear here when your organisation adds them."
            action={{ label: 'Check again', onPress: refreshScreen, isBusy: isRefreshing }}
          />
        )
      }
    </QueryContent>
  );
}

function DocumentRows({ systemId, documents }: { systemId: string; documents: SystemDocument[] }) {
  const navigation = useNavigation();
  const contentStyle = useScrollContentStyle();
  const { loadDocument } = useSession().documents;
  const { sharePdf, cancelShare, progress } = usePdfShare();
  const [menuDocumentId, setMenuDocumentId] = useState<string | null>(null);
  const items = useMemo(() => createDocumentListItems(documents), [documents]);
  // Downloads run in the list's order, which puts manuals and safety data sheets first.
  const orderedDocuments = items.flatMap(item => (item.type === 'document' ? item.document : []));
  const viewDocument = useCallback(
    (documentId: string) => navigation.navigate('PdfViewer', { systemId, documentId }),
    [navigation, systemId],
  );

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={({ item }) =>
          item.type === 'heading' ? (
            <DetailSection title={item.title} />
          ) : (
            <DocumentRow item={item} onView={viewDocument} onOpenMenu={setMenuDocumentId} />
          )
        }
        ListHeaderComponent={<DownloadSummaryCard documents={orderedDocuments} />}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh />}
        contentContainerStyle={contentStyle}
      />
      {progress !== null && (
        <View style={[styles.shareProgress, contentStyle]}>
          <TransferCard title="Preparing to share" detail={progress}>
            <Button
              label="Cancel"
              aria-label="Cancel sharing"
              variant="neutral"
              isCompact
              onPress={cancelShare}
            />
          </TransferCard>
        </View>
      )}
      <DocumentMenu
        document={documents.find(({ id }) => id === menuDocumentId)}
        onClose={() => setMenuDocumentId(null)}
        onView={viewDocument}
        onShare={document =>
          void sharePdf(document.title, options => loadDocument(document, options))
        }
      />
    </>
  );
}

function DocumentListSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={72} borderRadius={RADIUS.card} />
      <Skeleton width="30%" height={17} />
      <Skeleton height={197} borderRadius={RADIUS.card} />
      <Skeleton width="15%" height={17} />
      <Skeleton height={131} borderRadius={RADIUS.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  shareProgress: { paddingTop: SPACING.md },
  skeleton: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
