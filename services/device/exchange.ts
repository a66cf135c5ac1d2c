import { getStringAsync, setStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { openSettings, openURL } from "expo-linking";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import type { Clipboard, Links, PickedFile, Pickers, Sharing } from "@/services/exchange";

const UNSAFE_FILE_NAME_CHARACTERS = /[^\p{L}\p{N} ._-]/gu;

function describeFile(uri: string, name: string, mimeType: string | undefined): PickedFile {
  const file = new File(uri);
  return { mimeType: mimeType ?? null, name, readBytes: () => file.bytes(), sizeBytes: file.size };
}

function getCacheFile(name: string): File {
  return new File(Paths.cache, name.replace(UNSAFE_FILE_NAME_CHARACTERS, "_"));
}

export const devicePickers: Pickers = {
  async pickDocument() {
    // iOS drops MIME types that it does not know, such as KML, and Android providers mislabel them.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, type: "*/*" });
    return assets ? describeFile(assets[0].uri, assets[0].name, assets[0].mimeType) : null;
  },
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({
      allowsEditing: true,
      aspect: [1, 1],
      quality: 0.6,
    });
    return assets
      ? describeFile(assets[0].uri, assets[0].fileName ?? "image", assets[0].mimeType)
      : null;
  },
};

export const deviceSharing: Sharing = {
  async shareFile({ content, mimeType, name }) {
    const file = getCacheFile(name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async sharePdf({ html, name }) {
    const file = new File((await printToFileAsync({ html })).uri);
    await file.move(getCacheFile(name), { overwrite: true });
    await shareAsync(file.uri, { mimeType: "application/pdf" });
  },
  async shareText(message) {
    await Share.share({ message });
  },
};

export const deviceClipboard: Clipboard = {
  getText: () => getStringAsync(),
  async setText(text) {
    await setStringAsync(text);
  },
};

export const deviceLinks: Links = {
  openAppSettings: () => openSettings(),
  async openDirections({ lat, lon }) {
    const position = `${lat.toFixed(6)},${lon.toFixed(6)}`;
    await openURL(
      Platform.OS === "ios" ? `maps://?daddr=${position}&dirflg=d` : `geo:0,0?q=${position}`
    );
  },
};
