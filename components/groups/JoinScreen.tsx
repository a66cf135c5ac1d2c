import { useMutation, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Column } from "@/components/ui/Stacks";
import { useGroups } from "@/hooks/account/useGroups";
import { openPaywall, usePremium } from "@/hooks/usePremium";
import { useServices } from "@/hooks/useServices";
import { accountText } from "@/i18n/account";
import { commonText } from "@/i18n/common";
import { groupsText } from "@/i18n/groups";
import { type ApiSchemas, createApiClient, unwrapResponse } from "@/services/api/client";
import { getErrorMessage, isTemporaryError } from "@/services/api/errors";
import { joinGroup } from "@/store/account/joinGroup";
import { getSignedInAccount, useSessionStore } from "@/store/account/useSessionStore";
import { updatePreferences, usePreferencesStore } from "@/store/usePreferencesStore";
import { GroupAvatar } from "./GroupAvatar";

const text = groupsText.join;

interface JoinActionsProps {
  code: string;
  preview: ApiSchemas["GroupPreview"];
}

function JoinActions({ code, preview }: JoinActionsProps): ReactNode {
  const services = useServices();
  const account = useSessionStore(getSignedInAccount);
  const isDriver = usePreferencesStore((state) => state.mode === "driver");
  const { isPremium } = usePremium();
  const membershipState = useGroups().data?.find(({ id }) => id === preview.id)?.state;
  const request = useMutation({ mutationFn: () => joinGroup(services, code) });

  if (membershipState === "active") {
    return (
      <>
        <Notice title={text.joined(preview.name)} tone="success" />
        <Button label={text.open} onPress={() => router.replace(`/groups/${preview.id}`)} />
      </>
    );
  }
  if (membershipState === "requested") {
    return (
      <>
        <Notice title={text.requested} tone="success" />
        <Button label={commonText.done} onPress={() => router.dismissTo("/groups")} />
      </>
    );
  }
  if (preview.status === "expired") {
    return <Notice body={text.expired} tone="warning" />;
  }
  if (!account) {
    return <Button label={text.signIn} onPress={() => router.push("/sign-in")} />;
  }
  if (!(isDriver || isPremium)) {
    return (
      <>
        <Notice
          body={text.premiumBody}
          icon="lock-outline"
          title={text.premiumTitle}
          tone="balloon"
        />
        <Button label={commonText.seePremium} onPress={() => openPaywall("groups")} />
        <Button
          label={text.asDriver}
          onPress={() => updatePreferences({ mode: "driver" })}
          variant="secondary"
        />
      </>
    );
  }
  return (
    <>
      {request.error ? <Notice body={getErrorMessage(request.error)} tone="error" /> : null}
      <AppText color="secondaryText" isCentered variant="caption">
        {text.hint}
      </AppText>
      <Button isBusy={request.isPending} label={text.action} onPress={() => request.mutate()} />
    </>
  );
}

function InviteFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  return isTemporaryError(error) ? (
    <EmptyState
      action={{ label: commonText.retry, onPress: onRetry }}
      body={getErrorMessage(error)}
      icon="cloud-off-outline"
      title={accountText.sync.failedTitle}
    />
  ) : (
    <EmptyState
      action={{ label: groupsText.list.scan, onPress: () => router.replace("/scan") }}
      body={getErrorMessage(error)}
      icon="link-off"
      title={text.invalidTitle}
    />
  );
}

export function JoinScreen({ code }: { code: string }): ReactNode {
  const { network } = useServices();
  const {
    data: preview,
    error,
    isFetching,
    refetch,
  } = useQuery({
    gcTime: 0,
    queryFn: () =>
      unwrapResponse(
        createApiClient(network).GET("/invites/{code}", { params: { path: { code } } })
      ),
    queryKey: ["invite", code],
  });
  if (!preview) {
    return (
      <Screen title={groupsText.scan.title}>
        {error && !isFetching ? (
          <InviteFailure error={error} onRetry={refetch} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  return (
    <Screen footer={<JoinActions code={code} preview={preview} />} title={groupsText.scan.title}>
      <Column style={styles.preview}>
        <GroupAvatar group={preview} size={96} />
        <AppText isCentered role="heading" variant="title">
          {preview.name}
        </AppText>
        <AppText
          color="secondaryText"
          isCentered
        >{`${groupsText.types[preview.type]} · ${groupsText.dates(preview.startDate, preview.endDate)}`}</AppText>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: "center", flexGrow: 1, justifyContent: "center" },
});
