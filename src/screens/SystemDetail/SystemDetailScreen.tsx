import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { NavigationHeader } from '../../components/NavigationHeader';
import { OfflineNotice } from '../../components/OfflineNotice';
import { QueryContent } from '../../components/QueryContent';
import { StartReportSheet } from '../../components/reports/StartReportSheet';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useCurrentUser } from '../../hooks/useSession';
import { usePoints, useSystem } from '../../hooks/useSystems';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/scales';
import { describeHeaderStatus } from './systemHeadline';
import { SystemMenu } from './SystemMenu';
import { SystemTabs, type SystemTab } from './SystemTabs';

export function SystemDetailScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['SystemDetail']>) {
  const { systemId, tab = 'overview' } = route.params;
  // A notification can replace `systemId`, and an open sheet must not carry over to that system.
  return <SystemDetails key={systemId} systemId={systemId} tab={tab} />;
}

function SystemDetails({ systemId, tab }: { systemId: string; tab: SystemTab }) {
  const navigation = useNavigation();
  const query = useSystem(systemId, { isLive: true });
  const pointsQuery = usePoints(systemId, { isRefreshEnabled: false });
  const system = query.state === 'ready' ? query.data : undefined;
  const canStartReport = useCurrentUser().role === 'technician' && system !== undefined;
  const [isStartingReport, setIsStartingReport] = useState(false);
  const statusText = useCurrentTime(nowMs =>
    system ? describeHeaderStatus(system, query.isOutdated, nowMs) : '',
  );

  const selectTab = (selectedTab: SystemTab) =>
    navigation.dispatch(CommonActions.setParams({ tab: selectedTab }));
  const startReport = () => setIsStartingReport(true);
  // The Overview tab has the name and status in its summary card.
  const headerText =
    system && tab !== 'overview'
      ? { title: system.name, subtitle: statusText }
      : { title: 'System' };

  return (
    <ScreenLayout
      actionBar={
        canStartReport &&
        tab === 'reports' && (
          <Button label="Start a report" icon="plus" onPress={startReport} style={styles.action} />
        )
      }>
      <NavigationHeader
        {...headerText}
        actions={
          system && (
            <SystemMenu
              system={system}
              onSelectTab={selectTab}
              onStartReport={canStartReport ? startReport : undefined}
            />
          )
        }
      />
      <OfflineNotice
        query={system && tab === 'live' && pointsQuery.failure ? pointsQuery : query}
      />
      <QueryContent query={query} subject="this system" skeleton={<SystemSkeleton />}>
        {data => (
          <SystemTabs
            system={data}
            isOutdated={query.isOutdated}
            tab={tab}
            onSelectTab={selectTab}
          />
        )}
      </QueryContent>
      <StartReportSheet
        systemId={systemId}
        isVisible={isStartingReport}
        onClose={() => setIsStartingReport(false)}
      />
    </ScreenLayout>
  );
}

function SystemSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={173} borderRadius={RADIUS.sheet} />
      <Skeleton height={MIN_TOUCH_SIZE} />
      <Skeleton width="30%" height={17} />
      <Skeleton height={118} borderRadius={RADIUS.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
  skeleton: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
