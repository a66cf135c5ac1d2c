import type { ReactNode } from "react";
import { DeferredUpdate } from "@/components/ui/DeferredUpdate";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import type { ServerData } from "@/hooks/account/useAccountQuery";
import { accountText } from "@/i18n/account";
import { commonText } from "@/i18n/common";
import { getErrorMessage } from "@/services/api/errors";

interface ServerDataViewProps<Data> {
  children: (data: Data) => ReactNode;
  source: ServerData<Data>;
}

function renderState<Data>({ children, source }: ServerDataViewProps<Data>): ReactNode {
  if (source.data !== undefined) {
    return children(source.data);
  }
  if (source.error && !source.isFetching) {
    return (
      <EmptyState
        action={{ label: commonText.retry, onPress: source.refetch }}
        body={getErrorMessage(source.error)}
        icon="cloud-off-outline"
        title={accountText.sync.failedTitle}
      />
    );
  }
  return <LoadingState />;
}

/** Shows progress or the failure until `source` has data. */
export function ServerDataView<Data>(props: ServerDataViewProps<Data>): ReactNode {
  return <DeferredUpdate>{renderState(props)}</DeferredUpdate>;
}
