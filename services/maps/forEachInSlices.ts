const SLICE_MILLIS = 10;

/**
 * Awaits `handleItem` for each item in order, and returns to the event loop between slices.
 * The phone's file calls are synchronous, so awaiting them alone would not let a frame be drawn.
 */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  handleItem: (item: Item) => Promise<void> | void
): Promise<void> {
  let sliceEnd = performance.now() + SLICE_MILLIS;
  for (const item of items) {
    await handleItem(item);
    if (performance.now() >= sliceEnd) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceEnd = performance.now() + SLICE_MILLIS;
    }
  }
}
