import { StyleSheet, View } from 'react-native';
import { AppText, Button, Icon, type IconName, Notice } from '../../../components/ui';
import { formatTurn, isOnBearing } from '../../../domain/compass/bearings';
import { type CompassState, selectHasTarget, selectTurnDeg } from '../../../store/compassStore';
import { RADII, TOUCH_TARGETS } from '../../../theme/layout';
import type { Palette } from '../../../theme/palettes';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { useCompass } from '../useCompass';

const PROBLEM_NOTICES = {
  interference: {
    icon: 'magnet',
    title: 'Magnetic interference',
    message: 'Move away from metal and magnets, then wave the phone in a figure of eight.',
  },
  tilted: {
    icon: 'phone-portrait-outline',
    title: 'Hold the phone flat',
    message: 'Point its top edge the way you’re facing.',
  },
  noFix: {
    tone: 'accent',
    icon: 'locate',
    title: 'No bearing yet',
    message: 'It needs your position first.',
  },
  oldFix: {
    icon: 'time-outline',
    title: 'This bearing may be out of date',
    message: 'Wait for a new fix before you follow it.',
  },
  uncertain: {
    icon: 'locate',
    title: 'Too close for this GPS signal',
    message: 'Your target could be in any direction.',
  },
} as const;

function selectProblem(state: CompassState, isFixStale: boolean): keyof typeof PROBLEM_NOTICES | null {
  const { reading, waypoint, leg } = state;
  // An arrival does not depend on the heading.
  if (reading && reading.quality !== 'reliable' && leg?.status !== 'arrived') return reading.quality;
  if (!waypoint) return null;
  if (!leg) return 'noFix';
  if (isFixStale) return 'oldFix';
  return leg.status === 'uncertain' ? 'uncertain' : null;
}

/** Shows the turn to the target, or the problem that prevents calculating it. */
export function TurnPrompt({ isFixStale, onSetTarget }: { isFixStale: boolean; onSetTarget: () => void }) {
  const problem = useCompass((state) => selectProblem(state, isFixStale));
  const hasTarget = useCompass(selectHasTarget);
  const hasArrived = useCompass((state) => state.leg?.status === 'arrived');

  if (problem) return <Notice {...PROBLEM_NOTICES[problem]} />;
  if (!hasTarget) return <Button label="Set a target" icon="navigate" onPress={onSetTarget} />;
  return hasArrived ? <PromptBanner isFilled icon="flag" text="You’ve arrived" /> : <TurnBanner />;
}

function getTurnIcon(turnDeg: number): IconName {
  if (isOnBearing(turnDeg)) return 'checkmark-circle';
  return turnDeg < 0 ? 'arrow-undo' : 'arrow-redo';
}

function TurnBanner() {
  const styles = useThemedStyles(createStyles);
  const turnDeg = useCompass(selectTurnDeg);
  // The empty banner keeps the layout steady until the first sample.
  if (turnDeg === null) return <View style={styles.banner} />;
  return (
    <PromptBanner isFilled={isOnBearing(turnDeg)} icon={getTurnIcon(turnDeg)} text={formatTurn(turnDeg)} />
  );
}

function PromptBanner({ icon, text, isFilled }: { icon: IconName; text: string; isFilled: boolean }) {
  const styles = useThemedStyles(createStyles);
  const color = isFilled ? 'onFill' : 'accent';
  return (
    <View style={[styles.banner, isFilled && styles.filled]}>
      <Icon name={icon} size={26} color={color} />
      <AppText variant="headline" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 10,
      minHeight: TOUCH_TARGETS.gloved,
      paddingHorizontal: 12,
      borderRadius: RADII.card,
      backgroundColor: colors.accentTint,
    },
    filled: { backgroundColor: colors.accentFill },
    text: { flexShrink: 1 },
  });
