import {
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import type { NotificationTarget } from '../device/notifications';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../theme/ThemeProvider';
import { MainStack } from './MainStack';
import { createNavigationTheme } from './navigationTheme';
import type { MainStackParameters } from './parameters';

function openTarget(
  navigation: NavigationContainerRef<MainStackParameters>,
  { channel, systemId, reportId }: NotificationTarget,
) {
  if (reportId) {
    const route = navigation.getCurrentRoute();
    const isOpen =
      route?.params && 'reportId' in route.params && route.params.reportId === reportId;
    // `navigate` would reuse another report's screen, together with its input state.
    if (!isOpen) navigation.dispatch(StackActions.push('ReportDetail', { reportId }));
  } else if (systemId) {
    navigation.navigate('SystemDetail', { systemId, tab: 'overview' });
  } else {
    const screen = channel === 'reports' ? 'Reports' : 'Monitoring';
    navigation.navigate('Home', { screen }, { pop: true });
  }
}

/** Mounted only once the session is unlocked. Until then, the device holds a pressed notification. */
export function SessionNavigation() {
  const { notifications } = useServices().device;
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigation = useNavigationContainerRef<MainStackParameters>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    return notifications.subscribeToPresses(target => openTarget(navigation, target));
  }, [isReady, navigation, notifications]);

  return (
    <NavigationContainer ref={navigation} theme={navigationTheme} onReady={() => setIsReady(true)}>
      <MainStack />
    </NavigationContainer>
  );
}
