import { useEffect, useState } from "react";

/** Returns how many of `totalCount` items to render, so that one commit mounts at most `batchSize`. */
export function useBatchedCount(totalCount: number, batchSize: number): number {
  const [mountedCount, setMountedCount] = useState(0);
  const count = Math.min(totalCount, mountedCount + batchSize);
  useEffect(() => {
    const timer = setTimeout(() => setMountedCount(count));
    return () => clearTimeout(timer);
  }, [count]);
  return count;
}
