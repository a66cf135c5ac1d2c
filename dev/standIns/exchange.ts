import type { Clipboard, Links, PickedFile, Pickers, Sharing } from "@/services/exchange";
import { recordOutput } from "./outputs";

function pickFile(accept: string): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { accept, type: "file" });
    input.addEventListener("cancel", () => resolve(null));
    input.addEventListener("change", () => {
      const [file] = Array.from(input.files ?? []);
      const readBytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
      resolve({ mimeType: file.type || null, name: file.name, readBytes, sizeBytes: file.size });
    });
    input.click();
  });
}

export const browserPickers: Pickers = {
  pickDocument: () => pickFile(""),
  pickImage: () => pickFile("image/*"),
};

export const recordedSharing: Sharing = {
  shareFile: ({ content, name }) => recordOutput({ content, kind: "file", summary: name }),
  sharePdf: ({ html, name }) => recordOutput({ content: html, kind: "pdf", summary: name }),
  shareText: (text) => recordOutput({ kind: "text", summary: text }),
};

let clipboardText = "";

export const recordedClipboard: Clipboard = {
  getText: () =>
    clipboardText ? Promise.resolve(clipboardText) : navigator.clipboard.readText().catch(() => ""),
  setText(text) {
    clipboardText = text;
    return recordOutput({ kind: "clipboard", summary: text });
  },
};

export const recordedLinks: Links = {
  openAppSettings: () => recordOutput({ kind: "settings", summary: "System settings" }),
  openDirections: ({ lat, lon }) =>
    recordOutput({ kind: "directions", summary: `${lat.toFixed(6)},${lon.toFixed(6)}` }),
};
