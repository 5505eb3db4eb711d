import type { IconName } from '../../components/ui';
import type { FirstAidGroup, FirstAidTopic } from '../../domain/firstAid/firstAidTopic';
import type { Tone } from '../../theme/palettes';

type Badge = { icon: IconName; tone: Tone };

export const GROUP_BADGES: Record<FirstAidGroup, Badge> = {
  'Cold, water and storms': { icon: 'snow-outline', tone: 'accent' },
  'Life-threatening': { icon: 'heart-outline', tone: 'danger' },
  Injuries: { icon: 'bandage-outline', tone: 'accent' },
  'Sudden illness': { icon: 'fitness-outline', tone: 'danger' },
  'Heat and sun': { icon: 'sunny-outline', tone: 'warning' },
  'Bites and stings': { icon: 'bug-outline', tone: 'accent' },
};

/** Keyed by topic id. An unlisted topic falls back to its group's icon. */
const TOPIC_ICONS: Record<string, IconName> = {
  frostbite: 'hand-left-outline',
  drowning: { material: 'waves' },
  lightning: 'thunderstorm-outline',
  unresponsive: 'body-outline',
  choking: 'alert-circle-outline',
  'severe-bleeding': 'water-outline',
  shock: 'pulse-outline',
  anaphylaxis: { material: 'needle' },
  'head-injury': { material: 'head-alert-outline' },
  'spinal-injury': 'accessibility-outline',
  fractures: { material: 'bone' },
  sprains: 'walk-outline',
  blisters: 'footsteps-outline',
  burns: 'flame-outline',
  'eye-injury': 'eye-outline',
  stroke: { material: 'brain' },
  asthma: { material: 'lungs' },
  'low-blood-sugar': { material: 'candy-outline' },
  seizure: 'flash-outline',
  'heat-exhaustion': { material: 'cup-water' },
  heatstroke: 'thermometer-outline',
  'adder-bite': { material: 'snake' },
  'insect-stings': { material: 'bee' },
};

export function getTopicBadge({ id, group }: FirstAidTopic): Badge {
  const { icon, tone } = GROUP_BADGES[group];
  return { icon: TOPIC_ICONS[id] ?? icon, tone };
}
