import { useServices } from '../../../hooks/useServices';
import { Button, Sheet, useSheet } from '../../ui';
import { FactList } from '../FactList';

type Props = {
  /** Runs after the sheet has closed. */
  onContinue: () => void;
  onClose: () => void;
};

const ALWAYS_OPTION_NAMES = { ios: 'Always Allow', android: 'Allow all the time' };

/** The disclosure that Google Play requires before the prompt for background location. */
export function LocationExplanationSheet({ onContinue, onClose }: Props) {
  const { os } = useServices().platform.device;
  const sheet = useSheet(onClose);

  async function continueToPrompt() {
    if (await sheet.close()) onContinue();
  }

  return (
    <Sheet
      controller={sheet}
      title="Record from your pocket"
      message="Fellmark uses your location to record your walk, even when the app is closed or not in use, until you tap Finish."
    >
      <FactList
        facts={[
          {
            icon: 'navigate-outline',
            title: `Choose “${ALWAYS_OPTION_NAMES[os]}”`,
            message: 'Your phone may ask in two steps.',
          },
          {
            icon: 'lock-closed-outline',
            title: 'Your route stays on this phone',
            message: 'Map tiles come from Mapbox, which can tell the area you are viewing.',
          },
        ]}
      />
      <Button label="Continue" onPress={continueToPrompt} />
      <Button label="Not now" variant="outline" onPress={sheet.close} />
    </Sheet>
  );
}
