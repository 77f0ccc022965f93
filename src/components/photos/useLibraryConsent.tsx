import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { ConfirmationSheet } from '../ConfirmationSheet';

/** The system picker shows no permission prompt, so the app asks once. Render `consentSheet`. */
export function useLibraryConsent(onConsent: () => void) {
  const { preferences } = useServices();
  const [isAsking, setIsAsking] = useState(false);

  function requestConsent() {
    if (preferences.getState().hasPhotoLibraryConsent) onConsent();
    else setIsAsking(true);
  }

  const consentSheet = (
    <ConfirmationSheet
      isVisible={isAsking}
      onClose={() => setIsAsking(false)}
      title="Use your photo library?"
      message="Doseline sees only the photos that you choose. They are sent to your organisation once you attach them to the report."
      confirmLabel="Allow and choose"
      cancelLabel="Not now"
      onConfirm={() => {
        preferences.setState({ hasPhotoLibraryConsent: true });
        onConsent();
      }}
    />
  );
  return { requestConsent, consentSheet };
}
