import type { IncrementalTask } from '../domain/incrementalTask';

export type TaskOptions = { signal: AbortSignal; onProgress: (fraction: number) => void };

/** Runs `task`, letting the screen draw and handle touches between slices. Rejects once `signal` is aborted. */
export async function runTaskAsync<Result>(
  task: IncrementalTask<Result>,
  { signal, onProgress }: TaskOptions,
): Promise<Result> {
  while (!signal.aborted) {
    const step = task.next();
    if (step.done) return step.value;
    onProgress(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  throw new Error('task was aborted through signal');
}
