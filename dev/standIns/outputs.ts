import { create } from "zustand";

/** Something that the app handed to the phone. */
export interface Output {
  content?: string;
  kind:
    | "clipboard"
    | "directions"
    | "file"
    | "haptic"
    | "notification"
    | "pdf"
    | "settings"
    | "sound"
    | "text";
  summary: string;
}

export const useOutputStore = create<{ outputs: Output[] }>(() => ({ outputs: [] }));

export function recordOutput(output: Output): Promise<void> {
  useOutputStore.setState(({ outputs }) => ({ outputs: [...outputs, output] }));
  return Promise.resolve();
}
