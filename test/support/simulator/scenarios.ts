export type WalkingLeg = {
  lengthM: number;
  gradient: number;
  /** Defaults to Tobler's hiking function of `gradient`, times the scenario's paceFactor. */
  speedMps?: number;
  /** Defaults to north. */
  headingDeg?: number;
  /** Distance between the turns of a zigzag path. */
  zigzagM?: number;
};

export type Leg = WalkingLeg | { stopS: number };

export type Scenario = {
  legs: readonly Leg[];
  paceFactor?: number;
  /** Disables the random variation of heading and pace. */
  isUniform?: boolean;
  /** Periods without fixes. */
  gaps?: readonly { startS: number; durationS: number }[];
};

export function repeatLegs(count: number, legs: readonly Leg[]): Leg[] {
  return Array.from({ length: count }, () => legs).flat();
}

const MOUNTAIN_LEGS: Leg[] = [
  { lengthM: 1000, gradient: 0.01 },
  { lengthM: 1200, gradient: 0.06 },
  { stopS: 120 },
  { lengthM: 1500, gradient: 0.17 },
  { stopS: 300 },
  { lengthM: 400, gradient: -0.08 },
  ...repeatLegs(4, [{ lengthM: 350, gradient: 0.24, zigzagM: 40 }, { stopS: 75 }]),
  { lengthM: 300, gradient: 0.36, zigzagM: 25 },
  { stopS: 20 },
  { lengthM: 700, gradient: 0.13 },
  { stopS: 1200 },
  { lengthM: 600, gradient: -0.01 },
  { lengthM: 1800, gradient: -0.27, zigzagM: 50 },
  { stopS: 240 },
  { lengthM: 400, gradient: 0.07 },
  { lengthM: 2800, gradient: -0.13 },
  { lengthM: 900, gradient: -0.01 },
];

export const SCENARIOS = {
  'acceptance-ascent': {
    isUniform: true,
    legs: [
      { lengthM: 2000, gradient: 0 },
      { lengthM: 1000, gradient: 0.15 },
    ],
  },
  'acceptance-naismith': {
    isUniform: true,
    legs: [
      { lengthM: 5000, gradient: 0.12 },
      { lengthM: 5000, gradient: -0.12 },
    ],
  },
  mountain: { paceFactor: 0.9, legs: MOUNTAIN_LEGS },
  'signal-gaps': {
    paceFactor: 0.9,
    legs: MOUNTAIN_LEGS,
    gaps: [
      { startS: 1000, durationS: 120 },
      { startS: 5500, durationS: 600 },
      { startS: 12500, durationS: 300 },
    ],
  },
  'steep-slow': {
    paceFactor: 0.8,
    legs: [
      { lengthM: 500, gradient: 0.05 },
      ...repeatLegs(6, [
        { lengthM: 200, gradient: 0.25, zigzagM: 30 },
        { stopS: 20 },
        { lengthM: 150, gradient: 0.4 },
        { stopS: 90 },
      ]),
      { stopS: 600 },
      { lengthM: 300, gradient: 0 },
      { lengthM: 2000, gradient: -0.33, zigzagM: 40 },
      { lengthM: 500, gradient: -0.05 },
    ],
  },
  // Rises of 6 to 18 m: excessive smoothing under-reads this scenario.
  rolling: {
    paceFactor: 0.9,
    legs: repeatLegs(7, [
      { lengthM: 300, gradient: 0.06 },
      { lengthM: 200, gradient: -0.07 },
      { lengthM: 80, gradient: 0.15 },
      { lengthM: 100, gradient: -0.12 },
      { lengthM: 300, gradient: 0 },
      { lengthM: 100, gradient: 0.06 },
      { lengthM: 120, gradient: -0.06 },
      { stopS: 120 },
    ]),
  },
  flat: {
    legs: [{ lengthM: 2500, gradient: 0 }, { stopS: 900 }, { lengthM: 2500, gradient: 0 }],
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
