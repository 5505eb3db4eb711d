export const SPACING = { gutter: 16, cardPadding: 16, cardGap: 10, sectionGap: 18 } as const;

export const RADII = { card: 16, control: 12, capsule: 999 } as const;

/** Smallest touch targets. `gloved` applies on Tracking, Distress and the PIN keypad. */
export const TOUCH_TARGETS = { standard: 48, gloved: 56 } as const;
