// Lengths are in the units of DIAL_VIEW_BOX, whose origin is the center of the dial.
export const DIAL_SIZE = 340;
export const DIAL_VIEW_BOX = `${-DIAL_SIZE / 2} ${-DIAL_SIZE / 2} ${DIAL_SIZE} ${DIAL_SIZE}`;
export const CARD_RADIUS = 150;
export const HUB_RADIUS = 68;
