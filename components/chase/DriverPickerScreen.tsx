import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Avatar } from "@/components/account/Avatar";
import { ServerDataView } from "@/components/account/ServerDataView";
import { SignInPrompt } from "@/components/account/SignInPrompt";
import { SyncNotices } from "@/components/account/SyncNotices";
import { TextBox } from "@/components/forms/TextBox";
import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { filterByName } from "@/domain/groups/filterByName";
import { useAccountQuery, useEnqueueWrite } from "@/hooks/account/useAccountQuery";
import { useCrew } from "@/hooks/chase/useCrew";
import { goBack } from "@/hooks/navigation";
import { useServices } from "@/hooks/useServices";
import { chaseText } from "@/i18n/chase";
import { groupsText } from "@/i18n/groups";
import type { ApiSchemas } from "@/services/api/client";
import { driverCandidatesQuery } from "@/store/account/queries";

const MAX_LISTED_COUNT = 30;
const text = chaseText.picker;

function CandidateList({ candidates }: { candidates: ApiSchemas["DriverCandidate"][] }): ReactNode {
  const { createId } = useServices();
  const enqueueWrite = useEnqueueWrite();
  const [search, setSearch] = useState("");
  const matches = filterByName(candidates, search);

  function askDriver({ displayName, id }: ApiSchemas["Person"]): void {
    enqueueWrite({ driver: { displayName, id }, kind: "requestChase", linkId: createId() });
    goBack();
  }

  if (candidates.length === 0) {
    return (
      <EmptyState
        action={{ label: chaseText.waiting.action, onPress: () => router.dismissTo("/groups") }}
        body={text.emptyBody}
        icon="car-outline"
        title={text.emptyTitle}
      />
    );
  }
  return (
    <>
      <TextBox
        autoCorrect={false}
        isLabelHidden
        label={text.search}
        onChangeText={setSearch}
        placeholder={text.search}
        value={search}
      />
      {matches.length === 0 ? (
        <AppText color="secondaryText" isCentered>
          {text.noMatch}
        </AppText>
      ) : (
        <ListGroup>
          {matches.slice(0, MAX_LISTED_COUNT).map((candidate) => (
            <ListRow
              key={candidate.id}
              leading={<Avatar name={candidate.displayName} />}
              onPress={() => askDriver(candidate)}
              subtitle={`${groupsText.members[candidate.isDriver ? "driver" : "pilot"]} · ${candidate.groupName}`}
              title={candidate.displayName}
            />
          ))}
        </ListGroup>
      )}
      {matches.length > MAX_LISTED_COUNT ? (
        <AppText color="secondaryText" isCentered variant="caption">
          {text.more}
        </AppText>
      ) : null}
    </>
  );
}

export function DriverPickerScreen(): ReactNode {
  const { isSignedIn } = useCrew();
  const candidates = useAccountQuery(driverCandidatesQuery);
  return (
    <Screen kind="modal" title={chaseText.crew.choose}>
      <SyncNotices source={candidates} />
      {isSignedIn ? (
        <ServerDataView source={candidates}>
          {(data) => <CandidateList candidates={data} />}
        </ServerDataView>
      ) : (
        <SignInPrompt />
      )}
    </Screen>
  );
}
