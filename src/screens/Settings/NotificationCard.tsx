import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { ThemedText } from '../../components/ThemedText';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import type { PushCategory } from '../../networking/generated/api';
import { enableNotifications } from '../../services/notifications/consent';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/useStyles';
import { DELIVERY_HINTS } from './settingsText';
import { useDeviceState } from './useDeviceState';

const CATEGORY_ROWS: { category: PushCategory; title: string }[] = [
  { category: 'alarms', title: 'System alarms' },
  { category: 'reports', title: 'Reports' },
];

export function NotificationCard() {
  const services = useServices();
  const { preferences } = services;
  const { appInfo, backgroundWork, permissions } = services.device;
  const styles = useStyles(createStyles);
  const isOn = usePreferences(state => state.areNotificationsEnabled);
  const categories = usePreferences(state => state.notificationCategories);
  const permission = useDeviceState('notificationPermission', () =>
    permissions.checkPermission('notifications'),
  );
  const [wasRefused, setWasRefused] = useState(false);
  const isBlocked =
    (isOn || wasRefused) &&
    !permission.isFetching &&
    permission.isSuccess &&
    permission.data !== 'granted';

  async function changeNotifications(shouldEnable: boolean) {
    if (!shouldEnable) preferences.setState({ areNotificationsEnabled: false });
    setWasRefused(shouldEnable && !(await enableNotifications(services)));
    await permission.refetch();
  }

  return (
    <Card style={styles.card}>
      <SwitchRow
        title="Notifications"
        icon="bell"
        isOn={isOn}
        onChange={shouldEnable => void changeNotifications(shouldEnable)}
      />
      {isBlocked && (
        <Notice
          icon="bell-slash"
          tone="warning"
          message="Blocked in your device settings"
          action={{ label: 'Open', onPress: () => void permissions.openSettings() }}
          style={styles.notice}
        />
      )}
      {isOn && (
        <View style={styles.details}>
          {CATEGORY_ROWS.map(({ category, title }) => (
            <View key={category} style={styles.divider}>
              <SwitchRow
                title={title}
                isOn={categories[category]}
                onChange={isCategoryOn =>
                  preferences.setState({
                    notificationCategories: { ...categories, [category]: isCategoryOn },
                  })
                }
              />
            </View>
          ))}
          {appInfo.platform === 'android' && (
            <ListRow
              title="Battery use"
              subtitle="Turn off optimisation so that Doseline keeps running"
              trailing={
                <Icon name="arrow-up-right-from-square" size={13} color="onSurfaceVariant" />
              }
              onPress={() => void backgroundWork.openBatterySettings()}
              style={styles.divider}
            />
          )}
        </View>
      )}
      {isOn && !isBlocked && (
        <View style={styles.hint}>
          <ThemedText variant="caption" color="onSurfaceVariant">
            {DELIVERY_HINTS[appInfo.platform]}
          </ThemedText>
        </View>
      )}
    </Card>
  );
}

const createStyles = ({ colors, spacing, radius }: Theme) =>
  StyleSheet.create({
    card: { paddingVertical: 0 },
    notice: { marginBottom: spacing.lg },
    details: { paddingLeft: 48 },
    divider: { borderTopWidth: 1, borderTopColor: colors.outline },
    hint: {
      marginBottom: spacing.lg,
      padding: spacing.md,
      borderRadius: radius.tile,
      backgroundColor: colors.surfaceVariant,
    },
  });
