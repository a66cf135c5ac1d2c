import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { ListGroup } from "@/components/ui/ListGroup";
import { ChoiceRow, ListRow } from "@/components/ui/ListRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { planText } from "@/i18n/plan";
import { windsText } from "@/i18n/winds";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";

const text = planText.windSource;

export function WindSourceSheet({ onClose }: { onClose: () => void }): ReactNode {
  const selectedSource = usePlanDraftStore((state) => state.draft.windSource);
  const updateDraft = usePlanDraftStore((state) => state.updateDraft);

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <ModalSheet isVisible onClose={onClose} title={text.title}>
      <ListGroup>
        {(["forecast", "manual"] as const).map((windSource) => (
          <ChoiceRow
            isSelected={windSource === selectedSource}
            key={windSource}
            onPress={() => {
              updateDraft({ windSource });
              onClose();
            }}
            subtitle={text[`${windSource}Hint`]}
            title={text[windSource]}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="balloon"
          onPress={() => openScreen("/winds/pibal")}
          title={windsText.entry.pibal.title}
        />
        <ListRow
          icon="keyboard-outline"
          onPress={() => openScreen("/winds/sounding")}
          title={text.type}
        />
        <ListRow
          icon="content-paste"
          onPress={() => openScreen("/winds/import")}
          title={text.paste}
        />
        <ListRow icon="weather-windy" onPress={() => openScreen("/winds")} title={text.view} />
      </ListGroup>
    </ModalSheet>
  );
}
