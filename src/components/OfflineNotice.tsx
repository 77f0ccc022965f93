import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useCurrentTime } from '../hooks/useCurrentTime';
import type { StoredQuery } from '../hooks/useStoredQuery';
import { SPACING } from '../theme/scales';
import { formatDateTime } from '../utils/timeFormat';
import { Notice } from './Notice';

/** Belongs between a screen's header and its body. It renders nothing without a failure. */
export function OfflineNotice({ query }: { query: StoredQuery<unknown> }) {
  const { state, failure, refreshedAt } = query;
  const timeText = useCurrentTime(nowMs =>
    state === 'ready' && failure && refreshedAt ? formatDateTime(refreshedAt, nowMs) : null,
  );
  const reason = failure === 'offline' ? 'Offline' : 'Update failed';
  useAnnouncement(useIsFocused() && timeText !== null ? reason : null);
  if (timeText === null) {
    return null;
  }
  const message = `${reason} – last updated ${timeText}`;
  return <Notice icon="cloud" message={message} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
