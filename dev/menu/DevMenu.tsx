import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../src/components/ui';
import { RADII } from '../../src/theme/layout';
import { PALETTES } from '../../src/theme/palettes';
import type { DevControl, DevSections } from './devControl';

function ControlRow({ label, actions }: DevControl) {
  const [lastActionLabel, setLastActionLabel] = useState<string | null>(null);

  function runAction(actionLabel: string) {
    setLastActionLabel(actionLabel);
    actions[actionLabel]?.();
  }

  return (
    <View style={styles.control}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.actions}>
        {Object.keys(actions).map((actionLabel) => (
          <Touchable
            key={actionLabel}
            accessibilityLabel={`${label}: ${actionLabel}`}
            onPress={() => runAction(actionLabel)}
            style={[styles.action, actionLabel === lastActionLabel && styles.lastAction]}
          >
            <AppText variant="secondary" color="textPrimary">
              {actionLabel}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export function DevMenu({ sections }: { sections: DevSections }) {
  return (
    <ScrollView contentContainerStyle={styles.menu}>
      <AppText variant="title">Dev menu</AppText>
      {Object.entries(sections).map(([title, controls]) => (
        <View key={title} style={styles.section}>
          <AppText variant="headline">{title}</AppText>
          {controls.map((control) => (
            <ControlRow key={control.label} {...control} />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { gap: 16, padding: 20 },
  section: { gap: 14, paddingTop: 12 },
  control: { gap: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.capsule,
    backgroundColor: PALETTES.dark.inset,
  },
  lastAction: { backgroundColor: PALETTES.dark.accentFill },
});
