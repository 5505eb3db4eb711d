/** In display order. */
export const FIRST_AID_GROUPS = [
  'Cold, water and storms',
  'Life-threatening',
  'Injuries',
  'Sudden illness',
  'Heat and sun',
  'Bites and stings',
] as const;

export type FirstAidGroup = (typeof FIRST_AID_GROUPS)[number];

/** What a content file declares. Every medical statement must have a source in docs/first-aid.md. */
export type FirstAidContent = {
  id: string;
  title: string;
  /** One line of signs, shown under the title in the list. */
  summary: string;
  signs: string[];
  /** Steps in order, including when to call 999. */
  do: string[];
  dont: string[];
  /** Words and phrases that a walker might search for. They are never displayed. */
  keywords: string[];
};

export type FirstAidTopic = FirstAidContent & { order: number; group: FirstAidGroup };
