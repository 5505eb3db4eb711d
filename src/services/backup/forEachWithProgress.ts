import type { TaskOptions } from '../async/runTaskAsync';
import { waitForDelay } from '../async/waitForDelay';

/**
 * Processes `items` in turn, yielding to the event loop before each. Each item reports its own progress in
 * [0, 1], which counts for an equal share of the whole. Rejects once `signal` is aborted.
 */
export async function forEachWithProgress<Item>(
  items: readonly Item[],
  { signal, onProgress }: TaskOptions,
  processItem: (item: Item, itemOptions: TaskOptions) => Promise<void>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    onProgress(index / items.length);
    await waitForDelay(0);
    if (signal.aborted) throw new Error(`signal was aborted before item ${index} of ${items.length}`);
    await processItem(item, {
      signal,
      onProgress: (fraction) => onProgress((index + fraction) / items.length),
    });
  }
}
