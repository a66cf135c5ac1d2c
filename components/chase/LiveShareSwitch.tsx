import type { ComponentProps, ReactNode } from "react";
import { SwitchRow } from "@/components/ui/ListRow";
import { useEnqueueWrite } from "@/hooks/account/useAccountQuery";
import { useCrew } from "@/hooks/chase/useCrew";
import { usePremium } from "@/hooks/usePremium";
import { useLocationStore } from "@/store/useLocationStore";

interface LiveShareSwitchProps
  extends Pick<ComponentProps<typeof SwitchRow>, "icon" | "leading" | "subtitle" | "title"> {
  groupId: string;
}

/** Starts and stops live sharing with one group, in the user's current role. */
export function LiveShareSwitch({ groupId, ...rowProps }: LiveShareSwitchProps): ReactNode {
  const { isDriver, sharedGroupIds } = useCrew();
  const { requirePremium } = usePremium();
  const enqueueWrite = useEnqueueWrite();
  const hasLocation = useLocationStore((state) => state.permission === "granted");
  const isShared = sharedGroupIds.includes(groupId);

  function toggleSharing(): void {
    if (isShared) {
      enqueueWrite({ groupId, kind: "stopLiveShare" });
    } else if (isDriver) {
      enqueueWrite({ groupId, kind: "startLiveShare", role: "driver" });
    } else {
      requirePremium("groups", () =>
        enqueueWrite({ groupId, kind: "startLiveShare", role: "pilot" })
      );
    }
  }

  return (
    <SwitchRow
      isDisabled={!(hasLocation || isShared)}
      onChange={toggleSharing}
      value={isShared}
      {...rowProps}
    />
  );
}
