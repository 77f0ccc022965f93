import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { CameraAccessFallback } from '../../components/camera/CameraAccessFallback';
import { useCameraAccess } from '../../components/camera/useCameraAccess';
import { NavigationHeader } from '../../components/NavigationHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { LiveScanner } from './LiveScanner';

export function ScannerScreen() {
  const navigation = useNavigation();
  const access = useCameraAccess();

  function openSearch() {
    const params = { shouldFocusSearch: true };
    navigation.navigate('Home', { screen: 'Systems', params }, { pop: true });
  }

  const searchButton = (
    <Button label="Search instead" variant="neutral" isCompact onPress={openSearch} />
  );
  if (access.status === 'checking' || access.status === 'granted') {
    return (
      <ThemeProvider colorScheme="dark">
        <LiveScanner access={access} searchButton={searchButton} />
      </ThemeProvider>
    );
  }
  return (
    <ScreenLayout>
      <NavigationHeader title="Scan a system" />
      <CameraAccessFallback access={access} purpose="read a system’s QR code">
        {searchButton}
      </CameraAccessFallback>
    </ScreenLayout>
  );
}
