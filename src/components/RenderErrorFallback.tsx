import type { FallbackProps } from 'react-error-boundary';
import { EmptyState } from './EmptyState';
import { ScreenLayout } from './ScreenLayout';

export function RenderErrorFallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <ScreenLayout>
      <EmptyState
        icon="triangle-exclamation"
        tone="warning"
        title="Something went wrong"
        message="This screen could not be shown. Your saved work is still on this phone."
        action={{ label: 'Back to start', onPress: resetErrorBoundary }}
      />
    </ScreenLayout>
  );
}
