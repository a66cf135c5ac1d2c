import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Space } from "@/constants/Layout";
import type { Flight } from "@/domain/recording/flight";
import { useRecordingLabel } from "@/hooks/useInstruments";

export function RecordingBadge({ flight }: { flight: Flight }): ReactNode {
  return (
    <View style={styles.container}>
      <Badge icon="record" label={useRecordingLabel(flight)} tone="error" />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginRight: Space.sm } });
