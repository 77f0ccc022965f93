import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useScreenRefresh } from '../hooks/useScreenRefresh';
import type { StoredQuery } from '../hooks/useStoredQuery';
import { EmptyState } from './EmptyState';

interface QueryContentProps<Data> {
  query: Pick<StoredQuery<Data>, 'state' | 'data'>;
  /** Completes "Could not load …", such as "your systems" or "this report". */
  subject: string;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data of a stored query, or the state that explains why there is none. */
export function QueryContent<Data>({
  query,
  subject,
  skeleton,
  children,
}: QueryContentProps<Data>) {
  const navigation = useNavigation();
  const { refreshScreen, isRefreshing } = useScreenRefresh();
  const retryAction = { label: 'Retry', onPress: refreshScreen, isBusy: isRefreshing };

  switch (query.state) {
    case 'offline':
      return (
        <EmptyState
          icon="cloud"
          tone="neutral"
          title="No connection"
          message={`Connect once to load ${subject} for offline use.`}
          action={retryAction}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="triangle-exclamation"
          tone="warning"
          title={`Could not load ${subject}`}
          message="Try again in a moment."
          action={retryAction}
        />
      );
    case 'notFound':
      return (
        <EmptyState
          icon="box-archive"
          tone="neutral"
          title="No longer available"
          message={`Your organisation has removed ${subject}.`}
          action={
            navigation.canGoBack()
              ? { label: 'Go back', onPress: () => navigation.goBack() }
              : retryAction
          }
        />
      );
    default:
      return query.data === undefined ? skeleton : children(query.data);
  }
}
