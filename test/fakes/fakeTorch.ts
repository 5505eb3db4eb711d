import { useEffect } from 'react';
import type { Clock } from '../../src/platform/clock';
import type { CameraAccess, Torch, TorchCameraProps } from '../../src/platform/torch';

export function createFakeTorch(clock: Clock) {
  function startCamera({ onReady, onError }: Omit<TorchCameraProps, 'isLit'>) {
    const callbacks = { ready: onReady, error: onError, unresponsive: () => undefined };
    const timer = setTimeout(callbacks[torch.startResult], torch.startDelayMs);
    return () => clearTimeout(timer);
  }

  function switchOn() {
    const startMs = clock.getMonotonicMs();
    torch.isLit = true;
    return () => {
      torch.isLit = false;
      torch.flashes.push({ startMs, durationMs: clock.getMonotonicMs() - startMs });
    };
  }

  const Camera: Torch['Camera'] = ({ isLit, onReady, onError }) => {
    useEffect(() => startCamera({ onReady, onError }), [onReady, onError]);
    useEffect(() => (isLit ? switchOn() : undefined), [isLit]);
    return null;
  };

  const torch = {
    isPresent: true,
    access: 'granted' as CameraAccess,
    /** A pending promise is a prompt that has not been answered. */
    promptAnswer: 'granted' as CameraAccess | Promise<CameraAccess>,
    startResult: 'ready' as 'ready' | 'error' | 'unresponsive',
    startDelayMs: 0,
    isLit: false,
    /** The completed flashes, in monotonic time. */
    flashes: [] as { startMs: number; durationMs: number }[],

    hasTorch: async (): Promise<boolean> => torch.isPresent,
    getAccess: async (): Promise<CameraAccess> => torch.access,
    async requestAccess(): Promise<CameraAccess> {
      if (torch.access === 'undetermined') torch.access = await torch.promptAnswer;
      return torch.access;
    },
    Camera,
  };
  return torch;
}
