import type { ReactNode } from "react";
import { Notice } from "@/components/ui/Notice";
import { getAgeMillis } from "@/domain/time/epoch";
import type { ServerData } from "@/hooks/account/useAccountQuery";
import { useNow } from "@/hooks/useNow";
import { accountText } from "@/i18n/account";
import { commonText } from "@/i18n/common";
import { formatAge } from "@/i18n/formatter";
import { dismissRefusal, useWriteQueueStore } from "@/store/account/writeQueue";
import { useConnectivityStore } from "@/store/useConnectivityStore";

const AGE_UPDATE_MILLIS = 10_000;

export function RefusalNotices(): ReactNode {
  return useWriteQueueStore((state) => state.refusals).map(({ id, reason, title }) => (
    <Notice
      action={{ label: commonText.dismiss, onPress: () => dismissRefusal(id) }}
      body={reason}
      key={id}
      title={title}
      tone="error"
    />
  ));
}

/** Says which changes were refused or still wait, and how old `source` is when it could not be read again. */
export function SyncNotices({ source }: { source: ServerData<unknown> }): ReactNode {
  const queuedWrites = useWriteQueueStore((state) => state.queuedWrites);
  const isConnected = useConnectivityStore((state) => state.isConnected);
  const now = useNow(AGE_UPDATE_MILLIS);
  const isCached =
    source.data !== undefined && source.updatedAt > 0 && (source.error !== null || !isConnected);
  return (
    <>
      <RefusalNotices />
      {isCached ? (
        <Notice
          body={accountText.sync.cached(formatAge(getAgeMillis(source.updatedAt, now)))}
          icon="cloud-off-outline"
          title={
            queuedWrites.length > 0 ? accountText.sync.waiting(queuedWrites.length) : undefined
          }
          tone="warning"
        />
      ) : null}
    </>
  );
}
