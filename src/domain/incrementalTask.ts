/** A long computation that yields its progress, in [0, 1], after each slice of work. */
export type IncrementalTask<Result> = Generator<number, Result, void>;

export function runTaskSync<Result>(task: IncrementalTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `task` as one stage of a larger task, mapping its progress to [startFraction, endFraction]. */
export function* scaleProgress<Result>(
  task: IncrementalTask<Result>,
  startFraction: number,
  endFraction: number,
): IncrementalTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield startFraction + step.value * (endFraction - startFraction);
    step = task.next();
  }
  return step.value;
}

export function* forEachSlice<Item>(
  items: readonly Item[],
  sliceLength: number,
  processSlice: (slice: Item[]) => void,
): IncrementalTask<void> {
  for (let index = 0; index < items.length; index += sliceLength) {
    yield index / items.length;
    processSlice(items.slice(index, index + sliceLength));
  }
}
