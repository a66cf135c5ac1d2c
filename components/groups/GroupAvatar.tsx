import type { ReactNode } from "react";
import { Avatar } from "@/components/account/Avatar";
import { useImageUri } from "@/hooks/account/useGroups";
import type { Group } from "@/services/account/applyWrites";

const TYPE_ICONS = { event: "flag-variant-outline", team: "account-group-outline" } as const;

interface GroupAvatarProps {
  group: Pick<Group, "name" | "type"> & { imageId?: string | null };
  size?: number;
}

export function GroupAvatar({ group, size = 48 }: GroupAvatarProps): ReactNode {
  const imageUri = useImageUri(group.imageId ?? null);
  return <Avatar icon={TYPE_ICONS[group.type]} imageUri={imageUri} name={group.name} size={size} />;
}
