import { Button, Card, Page, PageScrollView, StateMessage } from '../components/ui';
import type { FallbackProps } from './ErrorBoundary';

export function AppErrorFallback({ onRetry }: FallbackProps) {
  return (
    <Page>
      <PageScrollView>
        <Card>
          <StateMessage icon="construct-outline" tone="warning" title="This screen hit a problem">
            <Button label="Try again" onPress={onRetry} />
          </StateMessage>
        </Card>
      </PageScrollView>
    </Page>
  );
}

export const ScreenErrorFallback = AppErrorFallback;
