import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useReports } from '../../hooks/useReports';
import { useScreenRefresh } from '../../hooks/useScreenRefresh';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';
import { useIsOnline } from '../../hooks/useSession';
import type { ReportFilter } from '../../networking/api';
import type { LocalReport } from '../../services/outbox/overlay';
import type { ReportListData } from '../../services/resources/reportListResource';
import { EmptyState } from '../EmptyState';
import { getRowKey } from '../listKeys';
import { Notice } from '../Notice';
import { OfflineNotice } from '../OfflineNotice';
import { PullToRefresh } from '../PullToRefresh';
import { QueryContent } from '../QueryContent';
import { SkeletonGroup } from '../Skeleton';
import { ReportCard, ReportCardSkeleton } from './ReportCard';
import { getReportCount, ReportFilterChips } from './ReportFilterChips';

/** The reports of one system, or of all. A system's screen has its own offline notice. */
export function ReportList({ systemId }: { systemId?: string }) {
  const contentStyle = useScrollContentStyle();
  const [selection, setSelection] = useState<ReportFilter>({});
  const filter = { ...selection, systemId };
  const query = useReports(filter);
  // The chips keep their counts, and so their widths, while another filter's rows are read.
  const [statusCounts, setStatusCounts] = useState(query.data?.statusCounts);
  if (query.data && query.data.statusCounts !== statusCounts) {
    setStatusCounts(query.data.statusCounts);
  }

  const skeleton = (
    <SkeletonGroup style={contentStyle}>
      {[0, 1, 2, 3].map(index => (
        <ReportCardSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
  return (
    <>
      {systemId === undefined && <OfflineNotice query={query} />}
      <ReportFilterChips filter={selection} statusCounts={statusCounts} onChange={setSelection} />
      <QueryContent query={query} subject="the reports" skeleton={skeleton}>
        {data => (
          <ReportRows
            key={JSON.stringify(filter)}
            data={data}
            filter={filter}
            isOutdated={query.isOutdated}
            onEndReached={query.loadMore}
            onClearFilter={() => setSelection({})}
          />
        )}
      </QueryContent>
    </>
  );
}

interface ReportRowsProps {
  data: ReportListData;
  filter: ReportFilter;
  isOutdated: boolean;
  onEndReached: () => void;
  onClearFilter: () => void;
}

function ReportRows({ data, filter, isOutdated, onEndReached, onClearFilter }: ReportRowsProps) {
  const contentStyle = useScrollContentStyle();
  const listRef = useRef<FlashListRef<LocalReport>>(null);
  useScrollToTop(listRef);
  const { items, hasMore, statusCounts } = data;
  const hasUnlistedReports = items.length < getReportCount(statusCounts, filter.status);

  if (items.length === 0 && !hasUnlistedReports) {
    return <NoReports filter={filter} isOutdated={isOutdated} onClearFilter={onClearFilter} />;
  }
  // Every open report is stored, but only the server knows how many finished ones there are.
  const isTruncated = isOutdated && !hasMore && filter.status !== 'open';
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getRowKey}
      renderItem={({ item }) => <ReportCard report={item} hasSystemName={!filter.systemId} />}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      ListFooterComponent={<ListFooter isTruncated={isTruncated} isLoading={hasUnlistedReports} />}
      refreshControl={<PullToRefresh />}
      contentContainerStyle={contentStyle}
    />
  );
}

function ListFooter({ isTruncated, isLoading }: { isTruncated: boolean; isLoading: boolean }) {
  const isOnline = useIsOnline();
  const { refreshScreen } = useScreenRefresh();
  if (isTruncated) {
    return (
      <Notice
        icon="cloud"
        message={isOnline ? 'Could not load older reports' : 'Older reports need a connection'}
        action={isOnline ? { label: 'Retry', onPress: refreshScreen } : undefined}
      />
    );
  }
  return (
    isLoading && (
      <SkeletonGroup>
        <ReportCardSkeleton />
      </SkeletonGroup>
    )
  );
}

function NoReports({
  filter,
  isOutdated,
  onClearFilter,
}: Omit<ReportRowsProps, 'data' | 'onEndReached'>) {
  const { refreshScreen, isRefreshing } = useScreenRefresh();
  if (!filter.status && !filter.type) {
    return (
      <EmptyState
        icon="clipboard-list"
        title="No reports yet"
        message="Your organisation assigns them, or a technician starts one from a system."
        action={{ label: 'Check again', onPress: refreshScreen, isBusy: isRefreshing }}
      />
    );
  }
  return (
    <EmptyState
      icon="filter"
      tone="neutral"
      title="No matching reports"
      message={
        isOutdated
          ? 'None is saved on this phone. Older reports need a connection.'
          : 'Try another status or type.'
      }
      action={{ label: 'Clear', onPress: onClearFilter }}
    />
  );
}
