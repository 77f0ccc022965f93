import { useQuery } from '@tanstack/react-query';
import { useDocuments } from '../../hooks/useDocuments';
import { useIsOnline, useSession } from '../../hooks/useSession';
import type { StoredQuery } from '../../hooks/useStoredQuery';
import type { SystemDocument } from '../../networking/generated/api';
import { getRefreshQueryKey } from '../../services/resources/queryCache';
import { refreshResource } from '../../services/resources/resource';
import { getDocumentListResource } from '../../services/resources/systemResources';

const UNLISTED_STATES = {
  refreshed: 'notFound',
  notFound: 'notFound',
  unreachable: 'offline',
  failed: 'failed',
} as const;

/**
 * A report's PDF can be newer than the stored list, so a document counts as removed only when a
 * list that this screen requested omits it too.
 */
export function useListedDocument(
  systemId: string,
  documentId: string,
): Pick<StoredQuery<SystemDocument>, 'state' | 'data'> {
  const session = useSession();
  const isOnline = useIsOnline();
  const list = useDocuments(systemId);
  const data = list.data?.find(({ id }) => id === documentId);
  const isUnlisted = list.state === 'ready' && !data;
  const resource = getDocumentListResource(systemId);
  const { data: refreshResult } = useQuery({
    queryKey: getRefreshQueryKey([...resource.key, documentId]),
    queryFn: () => refreshResource(session, resource),
    enabled: isUnlisted && isOnline,
    gcTime: 0,
  });

  if (!isUnlisted) return { state: list.state, data };
  if (refreshResult) return { state: UNLISTED_STATES[refreshResult.outcome], data };
  return { state: isOnline ? 'loading' : 'offline', data };
}
