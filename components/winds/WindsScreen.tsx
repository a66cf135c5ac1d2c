import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { AppText } from "@/components/ui/AppText";
import { DeferredUpdate } from "@/components/ui/DeferredUpdate";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Row } from "@/components/ui/Stacks";
import type { WindSourceChoice } from "@/domain/wind/windRequest";
import { useFormatter } from "@/hooks/useFormatter";
import type { WindContext } from "@/hooks/useWindContext";
import { useWindInputs } from "@/hooks/useWindInputs";
import { describeWindPlace, windsText } from "@/i18n/winds";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { WindContextGate } from "./WindContextGate";
import { WindStatusBadge } from "./WindStatusChip";
import { ForecastView, MeasuredView, SoundingView } from "./WindViews";

type WindView = WindSourceChoice | "measured";

const VIEW_OPTIONS = (["forecast", "manual", "measured"] as const).map((value) => ({
  label: windsText.source[value],
  value,
}));

const ENTRIES = [
  { icon: "balloon", route: "/winds/pibal", text: windsText.entry.pibal, view: "measured" },
  { icon: "table-edit", route: "/winds/sounding", text: windsText.entry.sounding, view: "manual" },
  { icon: "content-paste", route: "/winds/import", text: windsText.entry.import, view: "manual" },
  {
    icon: "radio-handheld",
    route: "/winds/reading",
    text: windsText.entry.reading,
    view: "measured",
  },
] as const;

function WindsContent({ context }: { context: WindContext }): ReactNode {
  const { endAt, site, startAt } = context;
  const format = useFormatter();
  const planSource = usePlanDraftStore((state) => state.draft.windSource);
  const [view, setView] = useState<WindView>(planSource);
  const [isAdding, setIsAdding] = useState(false);
  const winds = useWindInputs(
    view === "measured" ? null : { endAt, position: site, source: view, startAt }
  );

  return (
    <Screen
      actions={
        <>
          {view === "forecast" ? (
            <IconButton
              icon="refresh"
              isDisabled={winds.isFetching}
              label={windsText.refresh}
              onPress={winds.refresh}
            />
          ) : null}
          <IconButton icon="plus" label={windsText.add} onPress={() => setIsAdding(true)} />
        </>
      }
      title={windsText.title}
    >
      <SegmentedControl
        label={windsText.view}
        onChange={setView}
        options={VIEW_OPTIONS}
        value={view}
      />
      <Row gap="xs" isSpread isWrapping>
        <AppText color="secondaryText" variant="caption">
          {describeWindPlace(context, format)}
        </AppText>
        {winds.status.problem === null && winds.inputs ? (
          <WindStatusBadge status={winds.status} />
        ) : null}
      </Row>
      <DeferredUpdate>
        {view === "forecast" ? (
          <ForecastView context={context} onEnterWinds={() => setIsAdding(true)} winds={winds} />
        ) : null}
        {view === "manual" ? <SoundingView context={context} winds={winds} /> : null}
        {view === "measured" ? <MeasuredView context={context} /> : null}
      </DeferredUpdate>
      <ModalSheet isVisible={isAdding} onClose={() => setIsAdding(false)} title={windsText.add}>
        <ListGroup>
          {ENTRIES.map((entry) => (
            <ListRow
              icon={entry.icon}
              key={entry.route}
              onPress={() => {
                setIsAdding(false);
                setView(entry.view);
                router.push(entry.route);
              }}
              {...entry.text}
            />
          ))}
        </ListGroup>
      </ModalSheet>
    </Screen>
  );
}

export function WindsScreen(): ReactNode {
  return (
    <WindContextGate kind="page" title={windsText.title}>
      {(context) => <WindsContent context={context} />}
    </WindContextGate>
  );
}
