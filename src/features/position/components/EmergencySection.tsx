import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, EmphasizedText, Section, TextLink } from '../../../components/ui';
import type { EmergencyNumber } from '../../../domain/position/emergencyNumber';
import { buildEmergencyMessage } from '../../../domain/position/emergencyText';
import type { Position } from '../../../domain/position/position';
import { usePhone } from '../../../hooks/usePhone';
import { useUnits } from '../../../hooks/useUnits';
import { EmergencyTile } from './EmergencyTile';
import { NoSignalSheet } from './NoSignalSheet';
import { TextRegistrationSheet } from './TextRegistrationSheet';
import { WhatToSaySheet } from './WhatToSaySheet';

type Props = { position: Position | null; emergencyNumber: EmergencyNumber };

export function EmergencySection({ position, emergencyNumber }: Props) {
  const units = useUnits();
  const { callNumber, draftText } = usePhone();
  const [openSheet, setOpenSheet] = useState<'whatToSay' | 'registration' | 'noSignal' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isAbroad = emergencyNumber === '112';
  const alternativeNumber = isAbroad ? '999' : '112';

  return (
    <Section
      title="In an emergency"
      action={{ label: 'What to say', onPress: () => setOpenSheet('whatToSay') }}
    >
      <Card style={styles.card}>
        <ServiceAdvice isAbroad={isAbroad} />
        <View style={styles.tiles}>
          <EmergencyTile
            label={`Call ${alternativeNumber}`}
            icon="call-outline"
            onPress={() => callNumber(alternativeNumber)}
          />
          <EmergencyTile
            label="Text 999"
            icon="chatbubble-outline"
            onPress={() => draftText('999', buildEmergencyMessage(position, units))}
          />
          <EmergencyTile
            label="No signal?"
            icon="cellular-outline"
            onPress={() => setOpenSheet('noSignal')}
          />
        </View>
        <View style={styles.reminder}>
          <AppText variant="secondary">To text, register in advance.</AppText>
          <TextLink label="How to register" onPress={() => setOpenSheet('registration')} />
        </View>
      </Card>
      {openSheet === 'whatToSay' && <WhatToSaySheet onClose={closeSheet} />}
      {openSheet === 'registration' && <TextRegistrationSheet onClose={closeSheet} />}
      {openSheet === 'noSignal' && <NoSignalSheet onClose={closeSheet} />}
    </Section>
  );
}

function ServiceAdvice({ isAbroad }: { isAbroad: boolean }) {
  return (
    <View>
      <EmphasizedText
        pattern={/(112|Police|Mountain Rescue)/i}
        text={isAbroad ? 'Call 112 and ask for mountain rescue.' : 'Ask for Police, then Mountain Rescue.'}
      />
      <AppText variant="secondary">
        {isAbroad ? 'Don’t rely on 999 outside the UK.' : 'On sea cliffs and shores: the Coastguard.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Compact, so that with a plan above it the whole card fits a 390 × 844 screen.
  card: { gap: 8, paddingVertical: 12 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  reminder: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 4 },
});
