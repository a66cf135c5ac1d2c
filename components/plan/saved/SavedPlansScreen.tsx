import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MapThumbnail } from "@/components/map/MapThumbnail";
import { EmptyState, LoadingState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { RecyclingList } from "@/components/ui/RecyclingList";
import { Screen } from "@/components/ui/Screen";
import { Radius, Space } from "@/constants/Layout";
import type { SavedPlanSummary } from "@/domain/planning/planRecord";
import { useFormatter } from "@/hooks/useFormatter";
import { openPaywall, usePremium } from "@/hooks/usePremium";
import { useSavedPlanList, useSavedPlanWriter } from "@/hooks/useSavedPlans";
import { commonText } from "@/i18n/common";
import { describeSavedPlan, savedPlanText as text } from "@/i18n/savedPlans";
import { deleteSavedPlans } from "@/services/plans/savedPlans";
import { requestConfirmation } from "@/store/useFeedbackStore";
import { SavedPlanMenu } from "./SavedPlanMenu";

/** At the standard text size. In a narrower window the map moves above the text. */
const MIN_SIDE_BY_SIDE_WIDTH = 330;

function SavedPlanRow({
  onOpenMenu,
  summary,
}: {
  onOpenMenu: () => void;
  summary: SavedPlanSummary;
}): ReactNode {
  const format = useFormatter();
  const { ellipse, id, name, thumbnail } = summary;
  const { fontScale, width } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
  const map = (
    <MapThumbnail
      ellipse={ellipse}
      kind="planned"
      style={isStacked ? styles.banner : styles.thumbnail}
      track={thumbnail}
    />
  );
  return (
    <View style={styles.item}>
      <ListGroup>
        {isStacked ? map : null}
        <ListRow
          actions={
            <IconButton
              color="secondaryText"
              icon="dots-vertical"
              label={text.options(name)}
              onPress={onOpenMenu}
            />
          }
          leading={isStacked ? null : map}
          onPress={() => router.push({ params: { id }, pathname: "/plan/saved/[id]" })}
          subtitle={describeSavedPlan(summary, format)}
          title={name}
        />
      </ListGroup>
    </View>
  );
}

function NoSavedPlans(): ReactNode {
  const { isPremium } = usePremium();
  const { action, body, title } = text.empty;
  const nextStep = isPremium
    ? { label: action, onPress: () => router.dismissTo("/plan") }
    : { label: commonText.seePremium, onPress: () => openPaywall("savedPlans") };
  return <EmptyState action={nextStep} body={body} icon="bookmark-outline" title={title} />;
}

function UnreadablePlansNotice({ ids }: { ids: string[] }): ReactNode {
  const writePlans = useSavedPlanWriter();

  async function confirmDeletion(): Promise<void> {
    const confirmation = {
      body: text.deleteUnreadable.body,
      confirmLabel: commonText.delete,
      isDestructive: true,
      title: text.deleteUnreadable.title(ids.length),
    };
    if (await requestConfirmation(confirmation)) {
      await writePlans((files) => deleteSavedPlans(files, ids));
    }
  }

  return (
    <View style={styles.item}>
      <Notice
        action={{ label: commonText.delete, onPress: confirmDeletion }}
        body={text.unreadable(ids.length)}
        tone="warning"
      />
    </View>
  );
}

export function SavedPlansScreen(): ReactNode {
  const { data, isError, refetch } = useSavedPlanList();
  const [menuSummary, setMenuSummary] = useState<SavedPlanSummary | null>(null);
  if (!data) {
    return (
      <Screen title={text.title}>
        {isError ? (
          <EmptyState
            {...text.listFailed}
            action={{ label: commonText.retry, onPress: refetch }}
            icon="alert-outline"
          />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  const notice =
    data.unreadableIds.length > 0 ? <UnreadablePlansNotice ids={data.unreadableIds} /> : null;
  if (data.summaries.length === 0) {
    return (
      <Screen title={text.title}>
        {notice}
        <NoSavedPlans />
      </Screen>
    );
  }
  return (
    <Screen scroll="none" title={text.title}>
      <RecyclingList
        contentContainerStyle={styles.list}
        data={data.summaries}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={notice}
        renderItem={({ item }) => (
          <SavedPlanRow onOpenMenu={() => setMenuSummary(item)} summary={item} />
        )}
      />
      {menuSummary ? (
        <SavedPlanMenu onClose={() => setMenuSummary(null)} summary={menuSummary} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { height: 120 },
  item: { paddingBottom: Space.md },
  list: { paddingHorizontal: Space.lg, paddingVertical: Space.sm },
  thumbnail: { borderRadius: Radius.icon, height: 76, width: 76 },
});
