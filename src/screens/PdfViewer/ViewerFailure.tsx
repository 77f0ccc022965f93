import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import type { PdfFailure } from '../../device/pdfView';
import type { FileFailure } from '../../services/documents/fileFailure';

/** `replaced`: offline, and the downloaded version is no longer the current one. */
type FailureReason = FileFailure | PdfFailure | 'replaced';

const FAILURE_STATES: Record<FailureReason, EmptyStateProps> = {
  offline: {
    icon: 'cloud',
    tone: 'neutral',
    title: 'Not available offline',
    message: 'This PDF has not been downloaded. It opens as soon as you are back online.',
  },
  replaced: {
    icon: 'arrows-rotate',
    tone: 'warning',
    title: 'There is a newer version',
    message:
      'Your download was out of date and has been removed. The new version opens as soon as you are back online.',
  },
  storageFull: {
    icon: 'hard-drive',
    tone: 'warning',
    title: 'Storage is full',
    message: 'Free up space on this phone to open this PDF.',
  },
  failed: {
    icon: 'triangle-exclamation',
    tone: 'warning',
    title: 'Could not load this PDF',
    message: 'Try again in a moment.',
  },
  passwordProtected: {
    icon: 'lock',
    tone: 'neutral',
    title: 'This PDF is password protected',
    message: 'Share it to open it in an app that can ask for the password.',
  },
  damaged: {
    icon: 'file-circle-exclamation',
    tone: 'warning',
    title: 'This PDF cannot be displayed',
    message:
      'The file may be damaged. Share it to try another app, or ask your office for a new copy.',
  },
};

interface ViewerFailureProps extends Pick<EmptyStateProps, 'action'> {
  reason: FailureReason;
}

export function ViewerFailure({ reason, action }: ViewerFailureProps) {
  return <EmptyState {...FAILURE_STATES[reason]} action={action} />;
}
