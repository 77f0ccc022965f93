import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { NotificationOffer } from '../../components/NotificationOffer';
import { OfflineNotice } from '../../components/OfflineNotice';
import { PointGridSkeleton } from '../../components/points/PointTileRow';
import { QueryContent } from '../../components/QueryContent';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SearchField } from '../../components/SearchField';
import { Skeleton } from '../../components/Skeleton';
import { DEFAULT_CRITERIA } from '../../components/systems/systemIndex';
import { SystemList } from '../../components/systems/SystemList';
import { TabHeader } from '../../components/TabHeader';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useSystems } from '../../hooks/useSystems';
import { RADIUS, SPACING } from '../../theme/scales';
import { describeRefresh } from './refreshText';
import { STATUS_SUMMARY_HEIGHT, StatusSummary } from './StatusSummary';
import { SystemDashboard } from './SystemDashboard';

export function MonitoringScreen() {
  const query = useSystems({ isLive: true });
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const [isSearching, setIsSearching] = useState(false);

  function toggleSearch() {
    setIsSearching(!isSearching);
    setCriteria(DEFAULT_CRITERIA);
  }

  useAndroidBack(isSearching, toggleSearch);

  return (
    <ScreenLayout>
      <TabHeader
        title="Monitoring"
        subtitle={describeRefresh(query)}
        hasLiveIndicator={query.state === 'ready' && !query.isOutdated}
        action={
          (isSearching || Boolean(query.data?.length)) && (
            <IconButton
              icon={isSearching ? 'xmark' : 'magnifying-glass'}
              label={isSearching ? 'Close search' : 'Search'}
              onPress={toggleSearch}
            />
          )
        }
      />
      <OfflineNotice query={query} />
      {isSearching && (
        <View style={styles.searchRow}>
          <SearchField
            autoFocus
            label="Search dashboards"
            placeholder="Name or serial number"
            value={criteria.searchText}
            onChangeText={searchText => setCriteria({ ...criteria, searchText })}
          />
        </View>
      )}
      <QueryContent query={query} subject="your systems" skeleton={<MonitoringSkeleton />}>
        {systems => (
          <SystemList
            systems={systems}
            criteria={criteria}
            onClearCriteria={() => setCriteria(DEFAULT_CRITERIA)}
            isOutdated={query.isOutdated}
            RowComponent={SystemDashboard}
            header={
              isSearching ? undefined : (
                <View style={styles.listHeader}>
                  <StatusSummary systems={systems} isOutdated={query.isOutdated} />
                  <NotificationOffer />
                </View>
              )
            }
          />
        )}
      </QueryContent>
    </ScreenLayout>
  );
}

function MonitoringSkeleton() {
  return (
    <View style={styles.skeleton}>
      <PointGridSkeleton
        header={
          <View style={styles.skeletonHeader}>
            <Skeleton height={STATUS_SUMMARY_HEIGHT} borderRadius={RADIUS.sheet} />
            <Skeleton width="40%" height={20} />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  listHeader: { gap: SPACING.md, paddingBottom: SPACING.xs },
  skeleton: { flex: 1, paddingHorizontal: SPACING.lg },
  skeletonHeader: { gap: SPACING.lg, paddingBottom: SPACING.lg },
});
