import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { DetailSection } from '../../components/DetailSection';
import { ListCard, ListCardCell } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PullToRefresh } from '../../components/PullToRefresh';
import { getComponentIcon } from '../../components/systems/equipmentIcons';
import { ThemedText } from '../../components/ThemedText';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';
import type { System } from '../../networking/generated/api';
import { SPACING } from '../../theme/scales';
import { describeComponent, formatCoordinates, getMasterData } from './overviewModel';

const MAX_COLUMN_TEXT_LENGTH = 30;

interface OverviewTabProps {
  system: System;
  /** Scrolls with the content, which a small screen needs. */
  header: ReactNode;
}

export function OverviewTab({ system, header }: OverviewTabProps) {
  const contentStyle = useScrollContentStyle();
  const { components } = system;
  return (
    <FlashList
      data={components}
      keyExtractor={component => component.id}
      renderItem={({ item, index }) => (
        <ListCardCell isFirst={index === 0} isLast={index === components.length - 1}>
          <ListRow
            icon={getComponentIcon(item)}
            title={item.name}
            subtitle={describeComponent(item)}
          />
        </ListCardCell>
      )}
      ListHeaderComponent={
        <>
          {header}
          <DetailSection title="Master data">
            <Card style={styles.fields}>
              {getMasterData(system).map(({ label, value }) => (
                <View
                  key={label}
                  accessible
                  style={[styles.field, value.length > MAX_COLUMN_TEXT_LENGTH && styles.wideField]}>
                  <ThemedText variant="caption" color="onSurfaceVariant">
                    {label}
                  </ThemedText>
                  <ThemedText variant="bodyMedium" selectable>
                    {value}
                  </ThemedText>
                </View>
              ))}
            </Card>
          </DetailSection>
          <DetailSection title="Location">
            <ListCard>
              <ListRow
                icon="location-dot"
                title={system.addressText || 'No address recorded'}
                subtitle={formatCoordinates(system)}
              />
            </ListCard>
          </DetailSection>
          <DetailSection
            title={components.length > 0 ? `Components · ${components.length}` : 'Components'}
          />
        </>
      }
      ListEmptyComponent={<Notice icon="cube" message="No components recorded yet" />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh />}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  field: { flexGrow: 1, flexBasis: '40%' },
  wideField: { flexBasis: '100%' },
});
