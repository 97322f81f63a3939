const BATCH_SIZE = 1000;

/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Returns a listener that reports one step of a task as the interval from `start` to `end`. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress(start + fraction * (end - start));
}

/** Yields to the event loop between batches, so that rendering and input continue. */
export async function processInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[], startIndex: number) => void | Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    await processBatch(batch, startIndex);
    onProgress?.((startIndex + batch.length) / items.length);
  }
}

export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item, index: number) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  await processInBatches(
    items,
    (batch, startIndex) => {
      results.push(...batch.map((item, index) => mapItem(item, startIndex + index)));
    },
    onProgress,
  );
  return results;
}
