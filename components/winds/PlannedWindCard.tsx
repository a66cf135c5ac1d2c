import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Stacks";
import { Stat } from "@/components/ui/Stat";
import { Radius, Space } from "@/constants/Layout";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { applyDirectionSense } from "@/domain/wind/conventions";
import { CALM_SPEED_MS } from "@/domain/wind/windTable";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { formatBearing } from "@/i18n/formatter";
import { windsText } from "@/i18n/winds";
import { useWindPreferencesStore } from "@/store/useWindPreferencesStore";
import { describeLayerSource, type ListedLayer } from "./LayerList";
import { SenseControl } from "./SenseControl";
import { WindArrow } from "./WindArrow";

export function PlannedWindCard({
  layer,
  title,
}: {
  layer: ListedLayer;
  title: string;
}): ReactNode {
  const colors = useColors();
  const format = useFormatter();
  const now = useNow(MILLIS_PER_MINUTE);
  const sense = useWindPreferencesStore((state) => state.directionSense);
  const isCalm = layer.speedMs < CALM_SPEED_MS;
  const bearing = formatBearing(applyDirectionSense(layer.directionDeg, sense));
  return (
    <Card title={title} trailing={<SenseControl />}>
      <Row gap="lg" isWrapping>
        <View style={[styles.dial, { backgroundColor: colors.primaryContainer }]}>
          <WindArrow directionDeg={layer.directionDeg} isCalm={isCalm} size={36} />
        </View>
        <Stat
          label={windsText.sense[sense]}
          quantity={{ value: isCalm ? windsText.calm : bearing }}
          size="figureLarge"
        />
        <Stat
          label={windsText.planned.speed}
          quantity={format.speed(layer.speedMs)}
          size="figureLarge"
        />
      </Row>
      <AppText color="secondaryText" variant="caption">
        {describeLayerSource(layer, now)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ dial: { borderRadius: Radius.pill, padding: Space.md } });
