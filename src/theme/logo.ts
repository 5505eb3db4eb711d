/** The Fellmark logo on a 100 × 100 canvas. The app and the icon generator both draw from it. */
export const LOGO = {
  ridgePath: 'M17 72 L42 29 L56 52 L64 41 L83 72',
  ridgeWidth: 6.5,
  marker: { cx: 42, cy: 62, r: 6.5 },
  cornerRadius: 23,
} as const;
