import { ReadFailureCard } from '../../../components/shared/ReadFailureCard';
import { Card, LoadingMessage, Notice } from '../../../components/ui';
import type { ContentStatus } from './useWalkContent';

export function ContentStatusMessage({ status, onRetry }: { status: ContentStatus; onRetry: () => void }) {
  switch (status) {
    case 'ready':
      return null;
    case 'loading':
      return (
        <Card>
          <LoadingMessage message="Loading the route…" />
        </Card>
      );
    case 'damaged':
      return (
        <Notice
          title="Part of this walk couldn’t be read"
          message="The figures above are complete, but some of the route or its marks are missing."
        />
      );
    case 'failed':
      return <ReadFailureCard title="The route couldn’t be loaded" onRetry={onRetry} />;
  }
}
