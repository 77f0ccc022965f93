import type { IconName } from '../../components/Icon';
import type { ExpiredSession } from '../../services/session/credentialStorage';
import type { SignInFailure } from '../../services/session/signIn';
import { formatCount } from '../../utils/numberFormat';

export const FAILURE_NOTICES: Record<SignInFailure, { icon: IconName; message: string }> = {
  noAccess: { icon: 'user-lock', message: 'Account not found or no access' },
  noConnection: { icon: 'wifi', message: 'No connection – try again' },
  unexpectedError: { icon: 'circle-exclamation', message: 'Sign-in did not finish – try again' },
};

export function describeExpiredSession({ unsentCount }: ExpiredSession): string {
  if (unsentCount === 0) return 'Your session has ended. Sign in again to continue.';
  const subject = formatCount(unsentCount, 'unsent change is', 'unsent changes are');
  return `Your session has ended. ${subject} kept on this phone and will be sent when you sign in.`;
}

export function describeLockedSession(hasSensor: boolean, isLockRevoked: boolean): string {
  if (isLockRevoked) {
    return 'The fingerprints or Face ID on this phone were removed. Sign in with your password.';
  }
  return hasSensor
    ? 'Doseline is locked. Your work is kept.'
    : 'The sensor is not available. Sign in with your password.';
}
