import type { StaticScreenProps } from '@react-navigation/native';
import { NavigationHeader } from '../../components/NavigationHeader';
import { QueryContent } from '../../components/QueryContent';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useIsOnline } from '../../hooks/useSession';
import { getDocumentFileName } from '../../services/documents/documentFiles';
import { DocumentViewer } from './DocumentViewer';
import { PageSkeleton } from './PageSkeleton';
import { useListedDocument } from './useListedDocument';
import { ViewerFailure } from './ViewerFailure';

export function PdfViewerScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['PdfViewer']>) {
  const query = useListedDocument(route.params.systemId, route.params.documentId);
  const isOnline = useIsOnline();
  return (
    <ScreenLayout>
      {query.state !== 'ready' && <NavigationHeader title="Document" />}
      {query.state === 'offline' && !isOnline ? (
        <ViewerFailure reason="offline" />
      ) : (
        <QueryContent query={query} subject="this document" skeleton={<PageSkeleton />}>
          {document => <DocumentViewer key={getDocumentFileName(document)} document={document} />}
        </QueryContent>
      )}
    </ScreenLayout>
  );
}
