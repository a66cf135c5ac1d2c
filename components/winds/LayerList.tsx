import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { Column, Fill, Row } from "@/components/ui/Stacks";
import { Space } from "@/constants/Layout";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import type { WindEstimate } from "@/domain/wind/field/windField";
import { CALM_SPEED_MS } from "@/domain/wind/windTable";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { describeWind, describeWindAge, windsText } from "@/i18n/winds";
import { useWindPreferencesStore } from "@/store/useWindPreferencesStore";
import { WindArrow } from "./WindArrow";

const PAGE_SIZE = 12;

export interface ListedLayer extends Pick<WindEstimate, "directionDeg" | "speedMs" | "validAt"> {
  altitudeM: number;
  isEstimate?: boolean;
  source: keyof typeof windsText.source;
}

interface LayerListProps {
  /** Null where the layers belong to another place, so that heights above the ground are unknown. */
  groundM: number | null;
  /** Ascending. */
  layers: readonly ListedLayer[];
}

export function describeLayerSource(layer: ListedLayer, now: number): string {
  const text = `${windsText.source[layer.source]} · ${describeWindAge(layer.validAt, now)}`;
  return layer.isEstimate ? windsText.layers.estimate(text) : text;
}

/** Lists the lowest layers from the top down, each with its source and age. */
export function LayerList({ groundM, layers }: LayerListProps): ReactNode {
  const format = useFormatter();
  const now = useNow(MILLIS_PER_MINUTE);
  const sense = useWindPreferencesStore((state) => state.directionSense);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const hiddenCount = layers.length - shownCount;
  return (
    <ListGroup>
      {hiddenCount > 0 ? (
        <Button
          label={windsText.layers.showHigher(hiddenCount)}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          variant="text"
        />
      ) : null}
      {layers
        .slice(0, shownCount)
        .reverse()
        .map((layer) => {
          const altitude = windsText.msl(format.altitude(layer.altitudeM).text);
          const height =
            groundM === null || layer.altitudeM < groundM
              ? null
              : windsText.agl(format.altitude(layer.altitudeM - groundM).text);
          return (
            <Row accessible gap="sm" isWrapping key={layer.altitudeM} style={styles.row}>
              <Column style={styles.height}>
                <AppText variant="bodyStrong">{height ?? altitude}</AppText>
                {height ? (
                  <AppText color="secondaryText" variant="caption">
                    {altitude}
                  </AppText>
                ) : null}
              </Column>
              <Row gap="sm" style={styles.wind}>
                <WindArrow
                  directionDeg={layer.directionDeg}
                  isCalm={layer.speedMs < CALM_SPEED_MS}
                />
                <Fill>
                  <AppText variant="bodyStrong">{describeWind(layer, sense, format)}</AppText>
                  <AppText color="secondaryText" variant="caption">
                    {describeLayerSource(layer, now)}
                  </AppText>
                </Fill>
              </Row>
            </Row>
          );
        })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  height: { gap: 0, minWidth: "33%" },
  row: { paddingHorizontal: Space.lg, paddingVertical: Space.sm },
  wind: { flexBasis: "58%", flexGrow: 1 },
});
