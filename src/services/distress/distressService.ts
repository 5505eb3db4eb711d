import type { FlashFrame } from '../../domain/distress/flashPattern';
import { type LightSource, SIGNAL_MODES, type SignalMode } from '../../domain/distress/signalMode';
import { type LifecycleState, waitUntilActive } from '../../platform/appLifecycle';
import type { Platform } from '../../platform/platform';
import type { Unsubscribe } from '../../platform/unsubscribe';
import { createDistressStore } from '../../store/distressStore';
import { startFlashTimer } from './flashTimer';

const CAMERA_TIMEOUT_MS = 4000;

/** A timed-out check mounts no camera: one without a torch would report readiness and end the screen flash. */
const TIMEOUT_MODES: Partial<Record<SignalMode, SignalMode>> = {
  checkingTorch: 'cameraError',
  startingCamera: 'cameraTimeout',
};

/** The distress signal's state machine. The screen renders the store: it mounts the camera and shows the light. */
export function createDistressService({ platform }: { platform: Platform }) {
  const { clock, device, haptics, keepAwake, lifecycle, torch } = platform;
  const store = createDistressStore();
  let selectedSource: LightSource | null = null;
  let stopFlashTimer: Unsubscribe | undefined;
  let cameraTimer: ReturnType<typeof setTimeout> | undefined;

  const getMode = () => store.getState().mode;

  function showFrame(frame: FlashFrame): void {
    if (frame.flashCount !== store.getState().frame?.flashCount) haptics.playFeedback('impact');
    store.setState({ frame });
  }

  /** Cancels the timers of the previous mode. A mode with a light source restarts the pattern. */
  function enterMode(mode: SignalMode): void {
    stopFlashTimer?.();
    clearTimeout(cameraTimer);
    store.setState({ mode, frame: null });

    if (SIGNAL_MODES[mode].lightSource !== null) stopFlashTimer = startFlashTimer(clock, showFrame);
    const timeoutMode = TIMEOUT_MODES[mode];
    if (timeoutMode) cameraTimer = setTimeout(() => enterMode(timeoutMode), CAMERA_TIMEOUT_MS);
    if (mode === 'checkingTorch') void enterResolvedMode(checkTorch());
    if (mode === 'awaitingAccess') void enterResolvedMode(requestAccess());
  }

  /** Enters the mode that `pendingMode` resolves to, unless the mode has changed in the meantime. */
  async function enterResolvedMode(pendingMode: Promise<SignalMode>): Promise<void> {
    const initialMode = getMode();
    const nextMode = await pendingMode.catch((): SignalMode => 'cameraError');
    if (getMode() === initialMode) enterMode(nextMode);
  }

  async function checkTorch(): Promise<SignalMode> {
    if (!(await torch.hasTorch())) return 'noTorch';
    const access = await torch.getAccess();
    if (access === 'granted') return 'startingCamera';
    if (access === 'denied') return 'accessDenied';
    // Android's prompt pauses the activity, and React Native then stops drawing, which would freeze the
    // screen flash. On Android, therefore, the prompt waits until the walker asks for the torch.
    return device.os === 'ios' || selectedSource === 'torch' ? 'awaitingAccess' : 'accessNotRequested';
  }

  async function requestAccess(): Promise<SignalMode> {
    const access = await torch.requestAccess();
    // The answer can arrive before the app is active again, and the camera opens only in the foreground.
    await waitUntilActive(lifecycle);
    return access === 'granted' ? 'startingCamera' : 'accessDenied';
  }

  function startLightSource(): void {
    enterMode(selectedSource === 'screen' ? 'screenChosen' : 'checkingTorch');
  }

  function handleLifecycleChange(state: LifecycleState): void {
    // Android reports 'background' while its permission prompt is over the still visible app.
    if (getMode() === 'awaitingAccess') return;
    if (state === 'background') {
      enterMode('paused');
    } else if (getMode() === 'paused') {
      store.setState({ wasInterrupted: true });
      startLightSource();
    }
  }

  return {
    store,

    /** Signals, with the screen kept awake, until unsubscribed. */
    startSignal(): Unsubscribe {
      const unsubscribe = lifecycle.subscribe(handleLifecycleChange);
      keepAwake.setEnabled(true);
      selectedSource = null;
      startLightSource();
      return () => {
        unsubscribe();
        keepAwake.setEnabled(false);
        enterMode('stopped');
        store.setState({ wasInterrupted: false });
      };
    },

    selectLightSource(source: LightSource): void {
      selectedSource = source;
      startLightSource();
    },

    handleCameraReady(): void {
      if (getMode() === 'startingCamera' || getMode() === 'cameraTimeout') enterMode('torchReady');
    },

    handleCameraError(): void {
      if (SIGNAL_MODES[getMode()].isCameraMounted) enterMode('cameraError');
    },
  };
}
