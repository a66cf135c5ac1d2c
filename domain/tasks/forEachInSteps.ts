import type { Task } from "./task";

/** Calls `action` for each of `items`, and yields after every `stepSize` of them. */
export function* forEachInSteps<Item>(
  items: readonly Item[],
  action: (item: Item, index: number) => void,
  stepSize = 1000
): Task<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += stepSize) {
    const endIndex = Math.min(items.length, startIndex + stepSize);
    for (let index = startIndex; index < endIndex; index += 1) {
      action(items[index], index);
    }
    yield;
  }
}
