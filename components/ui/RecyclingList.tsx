import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useBatchedCount } from "@/hooks/useBatchedCount";

const ROW_BATCH_SIZE = 2;
/** Fills a tablet's screen and the list's draw distance. Later rows are mounted by scrolling. */
const MAX_BATCHED_ROW_COUNT = 30;

interface RecyclingListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
}

/** A FlashList that gets its first rows in batches, because it would mount them in one block. */
export function RecyclingList<Item>({ data, ...listProps }: RecyclingListProps<Item>): ReactNode {
  const rowCount = useBatchedCount(Math.min(data.length, MAX_BATCHED_ROW_COUNT), ROW_BATCH_SIZE);
  return (
    <FlashList
      data={rowCount < MAX_BATCHED_ROW_COUNT ? data.slice(0, rowCount) : data}
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}
