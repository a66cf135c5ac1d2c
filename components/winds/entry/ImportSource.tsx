import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { TextBox } from "@/components/forms/TextBox";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Stacks";
import { MAX_FONT_SCALE } from "@/constants/Typography";
import { MAX_SOUNDING_LENGTH } from "@/domain/wind/parseSounding";
import { useServices } from "@/hooks/useServices";
import { formatByteCount } from "@/i18n/formatter";
import { windEntryText } from "@/i18n/windEntry";

/** A text input becomes slow with more, so a longer text is shown as an attachment. */
const MAX_EDITABLE_LENGTH = 20_000;
/** Fits the four lines of the example at the standard text size. */
const INPUT_HEIGHT = 120;
const text = windEntryText.import;

interface ImportSourceProps {
  /** `isReplaced` is true for a new paste or file, as opposed to an edit. */
  onChange: (content: string, isReplaced: boolean) => void;
  value: string;
}

/** Takes a text by typing, from the clipboard or from a file. A failure leaves `value` as it is. */
export function ImportSource({ onChange, value }: ImportSourceProps): ReactNode {
  const { clipboard, pickers } = useServices();
  const [failure, setFailure] = useState<string | null>(null);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.body);

  async function readClipboard(): Promise<string | null> {
    const content = await clipboard.getText();
    if (content.trim() === "") {
      return text.emptyClipboard;
    }
    onChange(content, true);
    return null;
  }

  async function readFile(): Promise<string | null> {
    const file = await pickers.pickDocument();
    if (!file) {
      return null;
    }
    if (file.sizeBytes > MAX_SOUNDING_LENGTH) {
      return text.fileTooLarge(formatByteCount(MAX_SOUNDING_LENGTH));
    }
    const content = legacyHookDecode(await file.readBytes());
    if (content.trim() === "" || content.includes("\0")) {
      return text.notText;
    }
    onChange(content, true);
    return null;
  }

  return (
    <>
      <Row gap="sm" isWrapping>
        <Button
          icon="content-paste"
          label={text.paste}
          onPress={() => readClipboard().then(setFailure, () => setFailure(text.emptyClipboard))}
          style={styles.button}
          variant="secondary"
        />
        <Button
          icon="file-outline"
          label={text.open}
          onPress={() => readFile().then(setFailure, () => setFailure(text.unreadableFile))}
          style={styles.button}
          variant="secondary"
        />
      </Row>
      {failure ? <Notice body={failure} tone="error" /> : null}
      {value.length > MAX_EDITABLE_LENGTH ? (
        <ListGroup>
          <ListRow
            actions={
              <IconButton icon="close" label={text.clear} onPress={() => onChange("", true)} />
            }
            icon="file-table-outline"
            subtitle={formatByteCount(value.length)}
            title={text.longText}
          />
        </ListGroup>
      ) : (
        <TextBox
          autoCapitalize="none"
          autoCorrect={false}
          hint={value === "" ? text.formats : undefined}
          label={text.field}
          multiline
          onChangeText={(content) => {
            setFailure(null);
            onChange(content, content === "");
          }}
          placeholder={text.example}
          style={{ height: INPUT_HEIGHT * fontScale }}
          value={value}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
