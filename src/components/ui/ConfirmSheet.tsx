import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { useSheet } from './useSheet';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet(props: Props) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onConfirm, onClose } = props;
  const { haptics } = useServices().platform;
  const sheet = useSheet(onClose);

  useEffect(() => {
    if (isDestructive) haptics.playFeedback('warning');
  }, [haptics, isDestructive]);

  async function confirmAction() {
    if (await sheet.close()) onConfirm();
  }

  return (
    <Sheet controller={sheet} title={title} message={message}>
      <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={confirmAction} />
      <Button label={cancelLabel} variant="outline" onPress={sheet.close} />
    </Sheet>
  );
}
