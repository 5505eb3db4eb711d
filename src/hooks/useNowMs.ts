import { useEffect, useReducer } from 'react';
import { useLifecycleState } from './useLifecycleState';
import { useServices } from './useServices';

/** Returns the wall-clock time, and re-renders the calling component every `intervalMs` in the foreground. */
export function useNowMs(intervalMs: number): number {
  const { clock } = useServices().platform;
  const isInBackground = useLifecycleState() === 'background';
  const [, requestRender] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(() => {
    if (isInBackground) return;
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isInBackground]);

  return clock.getNowMs();
}
