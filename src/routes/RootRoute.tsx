import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices';
import { BiometricOfferSheet } from '../screens/SignIn/BiometricOfferSheet';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { StartScreen } from '../screens/Start/StartScreen';
import { createAccessController } from '../services/biometrics/accessController';
import { SessionNavigation } from './SessionNavigation';
import { SessionProvider } from './SessionProvider';

export function RootRoute() {
  const services = useServices();
  const [access] = useState(() => createAccessController(services));
  const state = useStore(services.sessionManager.store);
  const lockStatus = useStore(access.store, accessState => accessState.lockStatus);
  useEffect(() => void access.checkAccess(), [access]);

  if (state.phase === 'signedOut' || lockStatus === 'signInRequired') {
    return <SignInScreen access={access} />;
  }
  if (state.phase === 'loading' || lockStatus !== 'unlocked') {
    return <StartScreen access={access} />;
  }
  return (
    <SessionProvider session={state.session}>
      <SessionNavigation />
      <BiometricOfferSheet access={access} />
    </SessionProvider>
  );
}
