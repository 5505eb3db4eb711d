export type LightSource = 'torch' | 'screen';

type ModeTraits = { lightSource: LightSource | null; isCameraMounted: boolean };

/** The states of the distress signal. */
export const SIGNAL_MODES = {
  stopped: { lightSource: null, isCameraMounted: false },
  /** The app is in the background. */
  paused: { lightSource: null, isCameraMounted: false },
  checkingTorch: { lightSource: null, isCameraMounted: false },
  startingCamera: { lightSource: null, isCameraMounted: true },
  torchReady: { lightSource: 'torch', isCameraMounted: true },
  screenChosen: { lightSource: 'screen', isCameraMounted: false },
  accessNotRequested: { lightSource: 'screen', isCameraMounted: false },
  awaitingAccess: { lightSource: 'screen', isCameraMounted: false },
  accessDenied: { lightSource: 'screen', isCameraMounted: false },
  noTorch: { lightSource: 'screen', isCameraMounted: false },
  cameraError: { lightSource: 'screen', isCameraMounted: false },
  /** The camera stays mounted, so that the torch takes over if it becomes ready after all. */
  cameraTimeout: { lightSource: 'screen', isCameraMounted: true },
} satisfies Record<string, ModeTraits>;

export type SignalMode = keyof typeof SIGNAL_MODES;
