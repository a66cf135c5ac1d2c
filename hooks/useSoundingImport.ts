import { useCallback } from "react";
import type { Task } from "@/domain/tasks/task";
import { thinLayers } from "@/domain/wind/observation";
import {
  convertSoundingTable,
  readSoundingTable,
  type SoundingOptions,
} from "@/domain/wind/parseSounding";
import { SoundingError } from "@/domain/wind/sounding/soundingError";
import type { SoundingTable } from "@/domain/wind/sounding/soundingTable";
import type { WindLayer } from "@/domain/wind/windLayer";
import { useTaskResult } from "./useTaskResult";

export interface SoundingImport {
  table: SoundingTable | null;
  layers: WindLayer[] | null;
  error: SoundingError | null;
}

const EMPTY_IMPORT: SoundingImport = { error: null, layers: null, table: null };

function* importSounding(text: string, options: SoundingOptions): Task<SoundingImport> {
  if (text.trim() === "") {
    return EMPTY_IMPORT;
  }
  let table: SoundingTable | null = null;
  try {
    table = yield* readSoundingTable(text, options.now ?? 0);
    return { error: null, layers: thinLayers(yield* convertSoundingTable(table, options)), table };
  } catch (error) {
    if (error instanceof SoundingError) {
      return { error, layers: null, table };
    }
    throw error;
  }
}

/** Parses `text` without blocking. While `isPending`, the result belongs to the previous arguments. */
export function useSoundingImport(
  text: string,
  options: SoundingOptions
): SoundingImport & { isPending: boolean } {
  const { isCurrent, result } = useTaskResult(
    useCallback(() => importSounding(text, options), [options, text])
  );
  return { ...(result ?? EMPTY_IMPORT), isPending: !isCurrent };
}
