import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import type { ThemePreference } from '../../services/preferences';

const THEME_CHOICES: { value: ThemePreference; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemeCard() {
  const { preferences } = useServices();
  const selectedTheme = usePreferences(({ theme }) => theme);
  return (
    <Card style={styles.card}>
      <ListRow title="Theme" icon="circle-half-stroke" />
      <SegmentedControl
        label="Theme"
        options={THEME_CHOICES}
        selectedValue={selectedTheme}
        onSelect={theme => preferences.setState({ theme })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
});
