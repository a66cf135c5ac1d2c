import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { type ReactNode, useEffect, useState } from "react";
import { useBatchedCount } from "@/hooks/useBatchedCount";

const ROW_BATCH_SIZE = 1;
/** Fills a tablet's screen and the list's draw distance. Later rows are mounted by scrolling. */
const MAX_BATCHED_ROW_COUNT = 30;

interface RecyclingListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
}

/** A FlashList that gets its first rows in batches, because it would mount them in one block. */
export function RecyclingList<Item>(props: RecyclingListProps<Item>): ReactNode {
  // FlashList changes its layouts while it renders, and throws if a row is measured between the
  // slices of a background render. An effect hands it new props in a render that is not sliced.
  const [{ data, ...listProps }, setCommittedProps] = useState(props);
  useEffect(() => setCommittedProps(props), [props]);
  const rowCount = useBatchedCount(Math.min(data.length, MAX_BATCHED_ROW_COUNT), ROW_BATCH_SIZE);
  return (
    <FlashList
      data={rowCount < MAX_BATCHED_ROW_COUNT ? data.slice(0, rowCount) : data}
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}
