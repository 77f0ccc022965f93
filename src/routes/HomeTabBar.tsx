import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { TouchTarget } from '../components/TouchTarget';
import { UnsentWorkNotice } from '../components/UnsentWorkNotice';
import { useOpenReportCount } from '../hooks/useReports';
import type { Theme } from '../theme/theme';
import { COMPACT_FONT_SCALE } from '../theme/scales';
import { useStyles } from '../theme/useStyles';
import type { HomeTabParameters } from './parameters';

const MAX_BADGE_COUNT = 99;

type TabName = keyof HomeTabParameters;

const TAB_ICONS: Record<TabName, IconName> = {
  Systems: 'layer-group',
  Reports: 'clipboard-list',
  Monitoring: 'chart-line',
  Settings: 'gear',
};

export function HomeTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles(createStyles);
  const openReportCount = useOpenReportCount();
  return (
    <View>
      <UnsentWorkNotice />
      <View role="tablist" aria-label="Home" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            openCount={route.name === 'Reports' ? openReportCount : 0}
            isSelected={index === state.index}
            onPress={() => {
              // `useScrollToTop` listens for this event.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  openCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, openCount, isSelected, onPress }: TabButtonProps) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  return (
    <TouchTarget
      role="tab"
      aria-label={openCount > 0 ? `${name}, ${openCount} open` : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={TAB_ICONS[name]} size={17} color={color} />
        {openCount > 0 && (
          <View style={styles.badge}>
            <ThemedText variant="footnote" color="onPrimary" allowFontScaling={false}>
              {openCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : openCount}
            </ThemedText>
          </View>
        )}
      </View>
      <ThemedText
        variant="footnote"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {name}
      </ThemedText>
    </TouchTarget>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.outline,
      backgroundColor: colors.surface,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: 2,
      paddingTop: spacing.sm,
      paddingBottom: spacing.xs,
    },
    indicator: {
      width: 60,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.surface,
    },
    selectedIndicator: { backgroundColor: colors.primaryContainer },
    badge: {
      position: 'absolute',
      top: -4,
      right: 2,
      minWidth: 20,
      alignItems: 'center',
      paddingHorizontal: 3,
      borderWidth: 2,
      borderRadius: radius.full,
      borderColor: colors.surface,
      backgroundColor: colors.primary,
    },
  });
