import { Button, Sheet, useSheet } from '../../../components/ui';
import { type Step, StepList } from './StepList';

const STEPS: Step[] = [
  {
    title: 'Call anyway',
    detail: 'An emergency call can use any network, but nobody can ring you back on it.',
  },
  {
    title: 'Try a text, or satellite SOS',
    detail: 'A text can get through when a call can’t. Some phones offer satellite SOS.',
  },
  {
    title: 'Blow a whistle six times',
    detail: 'Wait a minute, then repeat. The reply is three blasts. Keep going until rescuers reach you.',
  },
  {
    title: 'In the dark, flash a light',
    detail: 'Distress signal does it for you, with six flashes a minute.',
  },
];

export function NoSignalSheet({ onClose }: { onClose: () => void }) {
  const sheet = useSheet(onClose);

  return (
    <Sheet controller={sheet} title="No phone signal?" message="GPS and the compass still work.">
      <StepList steps={STEPS} />
      <Button label="Close" variant="outline" onPress={sheet.close} />
    </Sheet>
  );
}
