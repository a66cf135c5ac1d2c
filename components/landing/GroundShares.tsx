import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "@/components/ui/Stacks";
import { Radius } from "@/constants/Layout";
import type { LandingShares } from "@/domain/assessment/landingShares";
import { useGroundColors } from "@/hooks/useGroundColors";
import { coverLabels, formatShare, listCoverShares } from "@/i18n/assessment";
import { GroundLegend } from "./GroundLegend";

/** The share of landings on each kind of ground. Renders nothing when none is assessed. */
export function GroundShares({ shares }: { shares: LandingShares }): ReactNode {
  const groundColors = useGroundColors();
  if (shares.notAssessed === 1) {
    return null;
  }
  const coverShares = listCoverShares(shares);
  return (
    <Column gap="sm">
      <View style={styles.bar}>
        {coverShares.map(({ kind, share }) => (
          <View
            key={kind}
            style={[styles.share, { backgroundColor: groundColors[kind], flexGrow: share }]}
          />
        ))}
      </View>
      <GroundLegend
        items={coverShares.map(({ kind, share }) => ({
          kind,
          label: `${coverLabels[kind]} ${formatShare(share)}`,
        }))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: Radius.pill, flexDirection: "row", gap: 2, height: 10, overflow: "hidden" },
  share: { flexBasis: 2 },
});
