/** A long computation that yields its progress, in [0, 1], after each slice of work. */
export type IncrementalTask<Result> = Generator<number, Result, void>;

export function runTaskSync<Result>(task: IncrementalTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
