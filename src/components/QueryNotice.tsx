import { useScreenRefresh } from '../hooks/useScreenRefresh';
import type { StoredQuery } from '../hooks/useStoredQuery';
import type { IconName } from './Icon';
import { Notice } from './Notice';

interface QueryNoticeProps {
  state: Exclude<StoredQuery<unknown>['state'], 'loading'>;
  /** A capitalized plural, such as "Alarms". */
  subject: string;
  emptyIcon: IconName;
  emptyMessage: string;
}

/** Explains in one line why a section of a screen has no rows. */
export function QueryNotice({ state, subject, emptyIcon, emptyMessage }: QueryNoticeProps) {
  const { refreshScreen } = useScreenRefresh();
  switch (state) {
    case 'ready':
      return <Notice icon={emptyIcon} message={emptyMessage} />;
    case 'offline':
      return <Notice icon="cloud" message={`${subject} appear when you are back online`} />;
    case 'notFound':
      return <Notice icon="box-archive" message="No longer available" />;
    case 'failed':
      return (
        <Notice
          icon="triangle-exclamation"
          tone="warning"
          message={`Could not load the ${subject.toLowerCase()}`}
          action={{ label: 'Retry', onPress: refreshScreen }}
        />
      );
  }
}
