import { BITES_AND_STINGS } from './content/bitesAndStings';
import { COLD_WATER_AND_STORMS } from './content/coldWaterAndStorms';
import { HEAT_AND_SUN } from './content/heatAndSun';
import { INJURIES } from './content/injuries';
import { LIFE_THREATENING } from './content/lifeThreatening';
import { SUDDEN_ILLNESS } from './content/suddenIllness';
import {
  FIRST_AID_GROUPS,
  type FirstAidContent,
  type FirstAidGroup,
  type FirstAidTopic,
} from './firstAidTopic';

const CONTENT_BY_GROUP: Record<FirstAidGroup, FirstAidContent[]> = {
  'Cold, water and storms': COLD_WATER_AND_STORMS,
  'Life-threatening': LIFE_THREATENING,
  Injuries: INJURIES,
  'Sudden illness': SUDDEN_ILLNESS,
  'Heat and sun': HEAT_AND_SUN,
  'Bites and stings': BITES_AND_STINGS,
};

/** Every topic, in display order. `order` starts at 1. */
export const FIRST_AID_TOPICS: readonly FirstAidTopic[] = FIRST_AID_GROUPS.flatMap((group) =>
  CONTENT_BY_GROUP[group].map((content) => ({ ...content, group })),
).map((topic, index) => ({ ...topic, order: index + 1 }));

export function getFirstAidTopic(topicId: string): FirstAidTopic {
  const topic = FIRST_AID_TOPICS.find(({ id }) => id === topicId);
  if (!topic) throw new RangeError(`No first-aid topic has topicId "${topicId}"`);
  return topic;
}
