import { StyleSheet } from 'react-native';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useIsOnline } from '../hooks/useSession';
import type { StoredQuery } from '../hooks/useStoredQuery';
import { SPACING } from '../theme/scales';
import { formatDateTime } from '../utils/timeFormat';
import { Notice } from './Notice';

/** Belongs between a screen's header and its body. It renders nothing while `query` is current. */
export function OfflineNotice({ query }: { query: StoredQuery<unknown> }) {
  const { state, isOutdated, refreshedAt } = query;
  const isOnline = useIsOnline();
  const timeText = useCurrentTime(nowMs =>
    state === 'ready' && isOutdated && refreshedAt ? formatDateTime(refreshedAt, nowMs) : null,
  );
  if (timeText === null) {
    return null;
  }
  const message = `${isOnline ? 'Update failed' : 'Offline'} – last updated ${timeText}`;
  return <Notice icon="cloud" message={message} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
