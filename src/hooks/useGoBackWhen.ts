import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Waits for focus, because `goBack` would close a screen that covers the calling one. */
export function useGoBackWhen(shouldGoBack: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldGoBack && isFocused && navigation.isFocused()) navigation.goBack();
  }, [shouldGoBack, isFocused, navigation]);
}
