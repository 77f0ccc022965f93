import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { COMPACT_TILE_HEIGHT, CompactTile } from '../../components/points/CompactTile';
import { Skeleton } from '../../components/Skeleton';
import { STATUS_APPEARANCE, STATUS_FILL_COLORS } from '../../components/statusAppearance';
import { StatusBadge } from '../../components/StatusBadge';
import { getSystemIcon } from '../../components/systems/equipmentIcons';
import type { SystemRowProps } from '../../components/systems/SystemList';
import { ThemedText } from '../../components/ThemedText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useLivePoints } from '../../hooks/useLivePoints';
import type { Theme } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { useStyles } from '../../theme/useStyles';
import { getSystemCardModel, MAX_VALUE_COUNT } from './systemCardModel';

const RING_SIZE = 48;
/** A longer name takes the card's width, and its status badge moves to the line below. */
const MAX_SHORT_NAME_LENGTH = 26;
const NARROW_TILE_COUNT = 2;

export const SystemCard = memo(function SystemCard({
  system,
  isVisible,
  isOutdated,
}: SystemRowProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isNarrowWindow = useIsNarrowWindow();
  const { pointsQuery, pointContext } = useLivePoints({ system, isOutdated, isVisible });
  const model = getSystemCardModel({ system, isOutdated, pointsQuery, pointContext });
  const ringColor =
    STATUS_FILL_COLORS[isOutdated ? 'neutral' : STATUS_APPEARANCE[system.status].tone];

  const values = isNarrowWindow ? model.values.slice(0, NARROW_TILE_COUNT) : model.values;
  const hasLongName = system.name.length > MAX_SHORT_NAME_LENGTH;
  const badge = <StatusBadge status={system.status} isOutdated={isOutdated} />;

  return (
    <Card
      aria-label={model.accessibleName}
      onPress={() => navigation.navigate('SystemDetail', { systemId: system.id })}
      style={styles.card}>
      <View style={styles.header}>
        {!isNarrowWindow && (
          <View style={[styles.ring, { borderColor: colors[ringColor] }]}>
            <View style={styles.ringCenter}>
              <Icon name={getSystemIcon(system)} size={17} color="onSurfaceVariant" />
            </View>
          </View>
        )}
        <View style={styles.expanded}>
          <ThemedText variant="heading" numberOfLines={4}>
            {system.name}
          </ThemedText>
          <View style={[styles.header, hasLongName && styles.badgeRow]}>
            <ThemedText
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={1}
              style={styles.expanded}>
              {system.addressText}
            </ThemedText>
            {hasLongName && badge}
          </View>
        </View>
        {!hasLongName && badge}
      </View>
      {pointsQuery.state === 'loading' && <ValuesSkeleton />}
      {values.length > 0 && (
        // The card's label includes the values; TalkBack would also stop at each tile.
        <View aria-hidden style={styles.row}>
          {values.map(({ name, valueText, unit, tone, status }, index) => (
            <CompactTile
              key={index}
              name={name}
              valueText={valueText}
              unit={unit}
              tone={tone}
              icon={status && status !== 'ok' ? STATUS_APPEARANCE[status].icon : undefined}
            />
          ))}
        </View>
      )}
      <View style={styles.row}>
        <ThemedText
          variant="caption"
          color={
            system.stalePointCount > 0 && !pointContext.isOutdated ? 'warning' : 'onSurfaceVariant'
          }
          style={styles.expanded}>
          {model.activityText}
        </ThemedText>
        <ThemedText
          variant="captionMedium"
          color={system.openReportCount > 0 ? 'primary' : 'onSurfaceVariant'}>
          {model.reportsText}
        </ThemedText>
      </View>
    </Card>
  );
});

function ValuesSkeleton() {
  const { radius } = useTheme();
  const styles = useStyles(createStyles);
  const length = useIsNarrowWindow() ? NARROW_TILE_COUNT : MAX_VALUE_COUNT;
  return (
    <View style={styles.row}>
      {Array.from({ length }, (_, index) => (
        <Skeleton key={index} flex={1} height={COMPACT_TILE_HEIGHT} borderRadius={radius.tile} />
      ))}
    </View>
  );
}

export function SystemCardSkeleton() {
  const isNarrowWindow = useIsNarrowWindow();
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!isNarrowWindow && <Skeleton width={RING_SIZE} height={RING_SIZE} />}
        <View style={[styles.expanded, styles.skeletonLines]}>
          <Skeleton width="60%" height={16} />
          <Skeleton width="85%" height={11} />
        </View>
        <Skeleton width={70} height={26} />
      </View>
      <ValuesSkeleton />
      <Skeleton width="35%" height={17} />
    </Card>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md, marginTop: spacing.xs, marginBottom: spacing.sm },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    badgeRow: { marginTop: spacing.xs },
    ring: {
      width: RING_SIZE,
      height: RING_SIZE,
      padding: 2,
      borderWidth: 2,
      borderRadius: radius.full,
    },
    ringCenter: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.surfaceVariant,
    },
    expanded: { flex: 1 },
    row: { flexDirection: 'row', gap: spacing.sm },
    skeletonLines: { gap: spacing.md },
  });
