import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Stacks";
import { addOpacity } from "@/constants/Colors";
import { Space } from "@/constants/Layout";
import type { MapPalette } from "@/constants/MapColors";
import { useColors } from "@/hooks/useColors";
import { useMapColors } from "@/hooks/useMapColors";
import { mapText } from "@/i18n/map";

type LegendKey = keyof typeof mapText.legend;

const SWATCH_WIDTH = 34;
const SWATCH_HEIGHT = 22;
const LINE = "M1 11H33";

function renderSymbol(key: LegendKey, colors: MapPalette): ReactNode {
  const color = colors[key];
  const area = { height: SWATCH_HEIGHT - 2, rx: 5, width: SWATCH_WIDTH - 2, x: 1, y: 1 };
  switch (key) {
    case "powerLine":
      return (
        <>
          <Path d={LINE} stroke={color} strokeWidth={1.8} />
          <Circle cx={9} cy={11} fill={color} r={2.8} />
          <Circle cx={25} cy={11} fill={color} r={2.8} />
        </>
      );
    case "obstacle":
      return <Path d="M12 18L17 4L22 18L17 14Z" fill={color} />;
    case "road":
      return (
        <>
          <Path d={LINE} stroke={colors.roadCasing} strokeWidth={5} />
          <Path d={LINE} stroke={color} strokeWidth={3.4} />
        </>
      );
    case "track":
      return <Path d={LINE} stroke={color} strokeDasharray="5 3" strokeWidth={1.4} />;
    case "railway":
      return <Path d={LINE} stroke={color} strokeWidth={2} />;
    case "contour":
      return <Path d="M1 16C11 2 21 20 33 6" fill="none" stroke={color} strokeWidth={1.2} />;
    case "noOverflight":
    case "noLanding":
    case "airfield":
      return <Rect {...area} fill={addOpacity(color, 0.2)} stroke={color} strokeWidth={1.5} />;
    default:
      return <Rect {...area} fill={color} />;
  }
}

export function MapLegend(): ReactNode {
  const { outline } = useColors();
  const colors = useMapColors();
  return (
    <Card style={styles.legend}>
      {(Object.keys(mapText.legend) as LegendKey[]).map((key) => (
        <Row gap="sm" key={key} style={styles.item}>
          <View
            aria-hidden
            style={[styles.swatch, { backgroundColor: colors.untagged, borderColor: outline }]}
          >
            <Svg height={SWATCH_HEIGHT} width={SWATCH_WIDTH}>
              {renderSymbol(key, colors)}
            </Svg>
          </View>
          <AppText style={styles.label} variant="caption">
            {mapText.legend[key]}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { width: "50%" },
  label: { flexShrink: 1 },
  legend: { columnGap: 0, flexDirection: "row", flexWrap: "wrap", rowGap: Space.sm },
  swatch: { borderRadius: 7, borderWidth: 1 },
});
