import { Button, Notice, Sheet, useSheet } from '../../../components/ui';
import { usePhone } from '../../../hooks/usePhone';
import { type Step, StepList } from './StepList';

const STEPS: Step[] = [
  { title: 'Text “register” to 999', detail: 'Do it now, while you have a signal.' },
  { title: 'Reply “yes”', detail: 'Read the message that comes back first.' },
  { title: 'Wait for the confirmation', detail: 'Don’t send a test. Register again if your number changes.' },
];

export function TextRegistrationSheet({ onClose }: { onClose: () => void }) {
  const sheet = useSheet(onClose);
  const { draftText } = usePhone();

  async function draftRegistration() {
    if (await sheet.close()) await draftText('999', 'register');
  }

  return (
    <Sheet
      controller={sheet}
      title="Register to text 999"
      message="A text can get through when the signal is too weak for a call."
    >
      <StepList steps={STEPS} />
      <Notice
        tone="accent"
        message="In an emergency, try calling first. Only a reply proves that a text arrived: if there’s none after 3 minutes, send it again."
      />
      <Button label="Draft the “register” text" icon="chatbubble" onPress={draftRegistration} />
      <Button label="Close" variant="outline" onPress={sheet.close} />
    </Sheet>
  );
}
