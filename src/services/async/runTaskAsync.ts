import type { IncrementalTask } from '../../domain/incrementalTask';
import { waitForDelay } from './waitForDelay';

export type TaskOptions = { signal: AbortSignal; onProgress: (fraction: number) => void };

/** Runs `task`, yielding to the event loop between its steps. Rejects once `signal` is aborted. */
export async function runTaskAsync<Result>(
  task: IncrementalTask<Result>,
  { signal, onProgress }: TaskOptions,
): Promise<Result> {
  while (!signal.aborted) {
    const step = task.next();
    if (step.done) return step.value;
    onProgress(step.value);
    await waitForDelay(0);
  }
  throw new Error('task was aborted through signal');
}
