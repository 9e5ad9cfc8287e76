/**
 * Receives the completed `fraction` of a task, from 0 to 1. Awaiting it lets the UI run, and it
 * rejects once the task is canceled, so a long loop calls it on every iteration.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

/** Maps the progress of one step onto the interval from `start` to `end` of its task. */
export function scaleProgress(
  reportProgress: ReportProgress,
  start: number,
  end: number,
): ReportProgress {
  return (fraction) => reportProgress(start + fraction * (end - start));
}

/** Maps `items` in sequence. Each has an equal share of the progress, which it may subdivide. */
export async function mapWithProgress<Item, Result>(
  items: readonly Item[],
  reportProgress: ReportProgress,
  mapItem: (
    item: Item,
    index: number,
    reportItemProgress: ReportProgress,
  ) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const end = (index + 1) / items.length;
    results.push(
      await mapItem(item, index, scaleProgress(reportProgress, index / items.length, end)),
    );
    await reportProgress(end);
  }
  return results;
}
