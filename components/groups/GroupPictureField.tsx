import { useField, useFormikContext } from "formik";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Stacks";
import { useServices } from "@/hooks/useServices";
import { groupsText } from "@/i18n/groups";
import type { Group } from "@/services/account/applyWrites";
import { getMediaPath } from "@/services/account/media";
import { showToast } from "@/store/useFeedbackStore";
import { GroupAvatar } from "./GroupAvatar";

const MAX_PICTURE_BYTES = 10_000_000;
const text = groupsText.editor;

/** Sets the form's `imageId` to a picture that is stored on the phone and not yet uploaded. */
export function GroupPictureField(): ReactNode {
  const { createId, files, pickers } = useServices();
  const { values } = useFormikContext<Pick<Group, "imageId" | "name" | "type">>();
  const [, , { setValue }] = useField<string | null>("imageId");

  async function pickPicture(): Promise<void> {
    const picture = await pickers.pickImage();
    if (picture && picture.sizeBytes > MAX_PICTURE_BYTES) {
      showToast(text.pictureTooLarge);
    } else if (picture) {
      const imageId = createId();
      await files.write(getMediaPath(imageId), await picture.readBytes());
      await setValue(imageId);
    }
  }

  return (
    <Row gap="sm">
      <GroupAvatar group={values} size={72} />
      <Button
        label={values.imageId ? text.changePicture : text.addPicture}
        onPress={() => pickPicture().catch(() => showToast(text.pictureFailed))}
        style={styles.pickButton}
        variant="text"
      />
      {values.imageId ? (
        <IconButton
          icon="trash-can-outline"
          label={text.removePicture}
          onPress={() => setValue(null)}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ pickButton: { flexShrink: 1 } });
