import { Notice } from '../../components/Notice';
import type { DraftFailure } from '../../services/photos/draftActivity';
import { describeFailure } from './draftText';

export function FailureNotice({ failure }: { failure: DraftFailure }) {
  return <Notice icon="triangle-exclamation" tone="warning" message={describeFailure(failure)} />;
}
