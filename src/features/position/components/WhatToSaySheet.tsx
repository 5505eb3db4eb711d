import { PositionReadout } from '../../../components/shared/location/PositionReadout';
import { Button, HeroCard, Sheet, useSheet } from '../../../components/ui';
import type { Units } from '../../../domain/format';
import type { EmergencyNumber } from '../../../domain/position/emergencyNumber';
import { buildSpokenPosition } from '../../../domain/position/emergencyText';
import type { Position } from '../../../domain/position/position';
import { usePhone } from '../../../hooks/usePhone';
import { usePosition } from '../../../hooks/usePosition';
import { useUnits } from '../../../hooks/useUnits';
import { type Step, StepList } from './StepList';

const SERVICE_STEPS: Record<EmergencyNumber, Step> = {
  999: { title: '“Police, then Mountain Rescue.”', detail: 'On sea cliffs and shores: “Coastguard.”' },
  112: { title: '“I need mountain rescue.”', detail: 'Ask for someone who speaks English if you need to.' },
};

const FINAL_STEPS: Step[] = [
  { title: 'Say what happened, and when', detail: 'Give the casualty’s name, age and injuries.' },
  { title: 'Say how many you are', detail: 'Add your phone numbers, the weather and what kit you have.' },
  { title: 'Stay put until they contact you', detail: 'Rescue can take hours, so keep warm.' },
];

function buildPositionStep(position: Position | null, units: Units): Step {
  return position === null
    ? {
        title: '“I have no GPS position.”',
        detail: 'Name the hill, your route and the last landmark you passed.',
      }
    : {
        title: `“${buildSpokenPosition(position, units)}”`,
        detail: 'Name the hill and any landmark nearby.',
      };
}

export function WhatToSaySheet({ onClose }: { onClose: () => void }) {
  const sheet = useSheet(onClose);
  const units = useUnits();
  const { position, emergencyNumber } = usePosition();
  const { callNumber } = usePhone();

  async function callEmergencyNumber() {
    if (await sheet.close()) await callNumber(emergencyNumber);
  }

  return (
    <Sheet controller={sheet} title="What to say">
      {position && (
        <HeroCard>
          <PositionReadout size="large" align="center" />
        </HeroCard>
      )}
      <StepList
        steps={[SERVICE_STEPS[emergencyNumber], buildPositionStep(position, units), ...FINAL_STEPS]}
      />
      <Button label={`Call ${emergencyNumber}`} variant="danger" icon="call" onPress={callEmergencyNumber} />
      <Button label="Close" variant="outline" onPress={sheet.close} />
    </Sheet>
  );
}
