import './dialogs.css';
import { useStore } from 'zustand';
import type { Phone } from '../../fakes/phone';
import { AppIcon } from '../AppIcon';
import { BrowserSheet } from './BrowserSheet';
import { FingerprintSheet } from './FingerprintSheet';
import { PermissionDialog } from './PermissionDialog';
import { PhotoPickerSheet } from './PhotoPickerSheet';
import { SettingsSheet } from './SettingsSheet';
import { SharePreviewSheet } from './SharePreviewSheet';
import { usePrompt } from './usePrompt';

/** Whatever the OS shows over the app: a dialog, or the home screen. */
export function SystemOverlay({ phone }: { phone: Phone }) {
  const { browser, fingerprint, permission, photoPicker, settings, share } = phone.prompts;
  const browserUrl = usePrompt(browser);
  const fingerprintRequest = usePrompt(fingerprint);
  const permissionName = usePrompt(permission);
  const pickerRequest = usePrompt(photoPicker);
  const settingsPage = usePrompt(settings);
  const sharedContent = usePrompt(share);
  const isInForeground = useStore(phone, state => state.isInForeground);

  if (browserUrl) return <BrowserSheet phone={phone} url={browserUrl} />;
  if (fingerprintRequest) return <FingerprintSheet phone={phone} request={fingerprintRequest} />;
  if (permissionName) return <PermissionDialog phone={phone} name={permissionName} />;
  if (pickerRequest) return <PhotoPickerSheet phone={phone} maxCount={pickerRequest.maxCount} />;
  if (settingsPage) return <SettingsSheet phone={phone} />;
  if (sharedContent) return <SharePreviewSheet phone={phone} content={sharedContent} />;
  if (isInForeground) return null;
  return (
    <div className="home-screen">
      <button onClick={() => phone.setState({ isInForeground: true })}>
        <AppIcon size={64} />
        Doseline
      </button>
    </div>
  );
}
