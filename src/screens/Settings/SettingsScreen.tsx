import { StyleSheet } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TabHeader } from '../../components/TabHeader';
import { ThemedText } from '../../components/ThemedText';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/scales';
import { AccountCard } from './AccountCard';
import { BiometricCard } from './BiometricCard';
import { NotificationCard } from './NotificationCard';
import { PrivacyRow } from './PrivacyRow';
import { SignOutRow } from './SignOutRow';
import { ThemeCard } from './ThemeCard';

export function SettingsScreen() {
  const { version, buildNumber } = useServices().device.appInfo;
  return (
    <ScreenLayout>
      <TabHeader title="Settings" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <AccountCard />
        <BiometricCard />
        <NotificationCard />
        <ThemeCard />
        <ListCard>
          <PrivacyRow />
          <SignOutRow />
        </ListCard>
        <ThemedText variant="caption" color="onSurfaceVariant" isCentered selectable>
          Doseline {version} ({buildNumber})
        </ThemedText>
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
