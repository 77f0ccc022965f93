import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { FilterChips } from '../../components/FilterChips';
import { OfflineNotice } from '../../components/OfflineNotice';
import { QueryContent } from '../../components/QueryContent';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SearchField } from '../../components/SearchField';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { DEFAULT_CRITERIA } from '../../components/systems/systemIndex';
import { SystemList } from '../../components/systems/SystemList';
import { TabHeader } from '../../components/TabHeader';
import { useSystems } from '../../hooks/useSystems';
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS, SPACING } from '../../theme/scales';
import { describeFleet, getStatusOptions } from './fleetSummary';
import { SortButton } from './SortButton';
import { SystemCard, SystemCardSkeleton } from './SystemCard';

interface SystemsScreenProps {
  route: { params?: { shouldFocusSearch?: boolean } };
}

export function SystemsScreen({ route }: SystemsScreenProps) {
  const navigation = useNavigation();
  const query = useSystems({ isLive: true });
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const searchRef = useRef<TextInput>(null);
  const isSearchable = query.state === 'loading' || Boolean(query.data?.length);

  // Each navigation creates a new `params` object, so a repeated request focuses the field again.
  useEffect(() => {
    if (route.params?.shouldFocusSearch) {
      // A covered screen is detached from the window, where a field cannot open the keyboard.
      const timer = setTimeout(() => searchRef.current?.focus(), MOTION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [route.params]);

  return (
    <ScreenLayout>
      <TabHeader
        title="Systems"
        subtitle={describeFleet(query.data ?? [], query.isOutdated)}
        action={
          <Button
            label="Scan"
            icon="qrcode"
            isCompact
            onPress={() => navigation.navigate('Scanner')}
          />
        }
      />
      <OfflineNotice query={query} />
      {isSearchable && (
        <View style={styles.searchRow}>
          <SearchField
            ref={searchRef}
            label="Search systems"
            placeholder="Name or serial number"
            value={criteria.searchText}
            onChangeText={searchText => setCriteria({ ...criteria, searchText })}
          />
          <SortButton
            sortOrder={criteria.sortOrder}
            onChange={sortOrder => setCriteria({ ...criteria, sortOrder })}
          />
        </View>
      )}
      <QueryContent query={query} subject="your systems" skeleton={<SystemsSkeleton />}>
        {systems => (
          <>
            {isSearchable && (
              <FilterChips
                label="Status"
                options={getStatusOptions(systems)}
                selectedValue={criteria.status}
                onSelect={status => setCriteria({ ...criteria, status })}
              />
            )}
            <SystemList
              systems={systems}
              criteria={criteria}
              onClearCriteria={() =>
                setCriteria({ ...DEFAULT_CRITERIA, sortOrder: criteria.sortOrder })
              }
              isOutdated={query.isOutdated}
              RowComponent={SystemCard}
            />
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}

function SystemsSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <View style={styles.skeletonChips}>
        {[0, 1, 2, 3].map(index => (
          <Skeleton key={index} flex={1} height={36} />
        ))}
      </View>
      {[0, 1, 2].map(index => (
        <SystemCardSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: 6,
  },
  skeleton: { paddingHorizontal: SPACING.lg },
  skeletonChips: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
