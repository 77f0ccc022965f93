import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { useScreenRefresh } from '../../hooks/useScreenRefresh';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';
import type { SystemSummary } from '../../networking/generated/api';
import { EmptyState } from '../EmptyState';
import { getRowKey } from '../listKeys';
import { PullToRefresh } from '../PullToRefresh';
import {
  canShareIndex,
  createSystemIndex,
  selectSystems,
  type SystemCriteria,
} from './systemIndex';

/** Assumed until the list reports its visible rows, so that the first refresh starts at once. */
const INITIAL_VISIBLE_INDEXES = [0, 1, 2];

export interface SystemRowProps {
  system: SystemSummary;
  /** False for a row that is mounted off screen, which must not poll. */
  isVisible: boolean;
  isOutdated: boolean;
}

interface SystemRowsProps {
  systems: readonly SystemSummary[];
  isOutdated: boolean;
  RowComponent: ComponentType<SystemRowProps>;
  header?: ReactElement;
}

interface SystemListProps extends SystemRowsProps {
  /** Must keep its identity while its fields are unchanged. */
  criteria: SystemCriteria;
  onClearCriteria: () => void;
}

function describeMismatch({ searchText, status }: SystemCriteria): string {
  if (status === 'all') {
    return 'Check the name or serial number.';
  }
  return searchText.trim() === ''
    ? 'No system has this status right now.'
    : 'The status filter may be hiding it.';
}

export function SystemList({ systems, criteria, onClearCriteria, ...rowsProps }: SystemListProps) {
  const { refreshScreen, isRefreshing } = useScreenRefresh();
  const appliedCriteria = useDeferredValue(criteria);
  const [indexedSystems, setIndexedSystems] = useState(systems);
  if (!canShareIndex(indexedSystems, systems)) {
    setIndexedSystems(systems);
  }
  const index = useMemo(() => createSystemIndex(indexedSystems), [indexedSystems]);
  const matches = useMemo(
    () => selectSystems(systems, index, appliedCriteria),
    [systems, index, appliedCriteria],
  );

  if (systems.length === 0) {
    return (
      <EmptyState
        icon="layer-group"
        title="No systems assigned to your account yet."
        message="They appear here as soon as your organisation adds them."
        action={{ label: 'Check again', onPress: refreshScreen, isBusy: isRefreshing }}
      />
    );
  }
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="magnifying-glass"
        tone="neutral"
        title="No matching systems"
        message={describeMismatch(appliedCriteria)}
        action={{ label: 'Clear', onPress: onClearCriteria }}
      />
    );
  }
  // The key starts the results of new criteria at the top.
  return <SystemRows key={JSON.stringify(appliedCriteria)} systems={matches} {...rowsProps} />;
}

function SystemRows({ systems, isOutdated, RowComponent, header }: SystemRowsProps) {
  const contentStyle = useScrollContentStyle();
  const [visibleIndexes, setVisibleIndexes] = useState(INITIAL_VISIBLE_INDEXES);
  const listRef = useRef<FlashListRef<SystemSummary>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={systems}
      keyExtractor={getRowKey}
      renderItem={({ item, index }) => (
        <RowComponent
          system={item}
          isVisible={visibleIndexes.includes(index)}
          isOutdated={isOutdated}
        />
      )}
      onViewableItemsChanged={({ viewableItems }) =>
        setVisibleIndexes(viewableItems.flatMap(item => item.index ?? []))
      }
      ListHeaderComponent={header}
      refreshControl={<PullToRefresh />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
}
