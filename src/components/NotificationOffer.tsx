import { StyleSheet, View } from 'react-native';
import { usePreferences } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import { enableNotifications } from '../services/notifications/consent';
import { SPACING } from '../theme/scales';
import { Button } from './Button';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { useSnackbar } from './Snackbar';

/** Offers notifications until the user has answered once. */
export function NotificationOffer() {
  const services = useServices();
  const showSnackbar = useSnackbar();
  const isAnswered = usePreferences(
    state => state.hasAnsweredNotificationOffer || state.areNotificationsEnabled,
  );
  if (isAnswered) return null;

  async function acceptOffer() {
    const isEnabled = await enableNotifications(services);
    showSnackbar(
      isEnabled ? 'Notifications are on' : 'Notifications are blocked in your device settings',
    );
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="bell"
        title="Get notified of alarms"
        subtitle="Know when a value crosses its limit or a system goes offline."
      />
      <View style={styles.buttons}>
        <Button
          label="No thanks"
          variant="neutral"
          isCompact
          onPress={() => services.preferences.setState({ hasAnsweredNotificationOffer: true })}
          style={styles.button}
        />
        <Button
          label="Turn on"
          aria-label="Turn on notifications"
          isCompact
          onPress={() => void acceptOffer()}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
