import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { getToneColors } from "@/constants/Colors";
import { Radius } from "@/constants/Layout";
import type { RankedField } from "@/domain/assessment/rankFields";
import { useColors } from "@/hooks/useColors";
import { FIELD_TONES } from "./levelAppearance";

export function RankTile({ level, rank }: Pick<RankedField, "level" | "rank">): ReactNode {
  const { container, content } = getToneColors(useColors(), FIELD_TONES[level]);
  return (
    <View style={[styles.tile, { backgroundColor: container }]}>
      <AppText allowFontScaling={false} style={{ color: content }} variant="subheading">
        {rank}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    borderRadius: Radius.icon,
    height: 40,
    justifyContent: "center",
    width: 40,
  },
});
