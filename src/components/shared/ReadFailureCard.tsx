import { Button, Card, StateMessage } from '../ui';

export function ReadFailureCard({ title, onRetry }: { title: string; onRetry: () => void }) {
  return (
    <Card>
      <StateMessage
        icon="alert-circle-outline"
        tone="warning"
        title={title}
        message="Nothing has been deleted. If this keeps happening, restart your phone."
      >
        <Button label="Try again" onPress={onRetry} />
      </StateMessage>
    </Card>
  );
}
