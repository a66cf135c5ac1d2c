import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Stacks";
import { addOpacity } from "@/constants/Colors";
import { Radius, Space } from "@/constants/Layout";
import type { MapPalette } from "@/constants/MapColors";
import { useColors } from "@/hooks/useColors";
import { useMapColors } from "@/hooks/useMapColors";
import { mapText } from "@/i18n/map";

type LandCoverKey = keyof typeof mapText.landCover;
type LegendKey = keyof typeof mapText.legend;

const SWATCH_WIDTH = 34;
const SWATCH_HEIGHT = 22;
const LINE = "M1 11H33";
const SYMBOL_PATHS = {
  airfield: "M17 4V16.5M10 12L17 8.5L24 12M14 18L17 16.5L20 18",
  mast: "M12.5 18L15.3 13.5L17 4L18.7 13.5L21.5 18M17 17.7V18",
  windTurbine: "M17 20V9L18.7 2.5M10.6 10.7L17 9L21.7 13.7",
};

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
    case "airfield":
    case "mast":
    case "windTurbine":
      return (
        <Path
          d={SYMBOL_PATHS[key]}
          fill="none"
          stroke={color}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={1.6}
        />
      );
    case "ring":
      return <Circle cx={17} cy={11} fill="none" r={8} stroke={color} />;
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
    default:
      return <Rect {...area} fill={addOpacity(color, 0.2)} stroke={color} strokeWidth={1.5} />;
  }
}

/** Large adjoining patches, because the dark theme's land colours look alike as small swatches. */
function LandCoverPatches(): ReactNode {
  const { outline } = useColors();
  const colors = useMapColors();
  return (
    <View style={[styles.patches, { borderColor: outline }]}>
      {(Object.keys(mapText.landCover) as LandCoverKey[]).map((key) => (
        <View key={key} style={[styles.patch, { backgroundColor: colors[key] }]}>
          <AppText variant="caption">{mapText.landCover[key]}</AppText>
        </View>
      ))}
    </View>
  );
}

export function MapLegend(): ReactNode {
  const { outline } = useColors();
  const colors = useMapColors();
  return (
    <>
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
      <LandCoverPatches />
    </>
  );
}

const styles = StyleSheet.create({
  item: { width: "50%" },
  label: { flexShrink: 1 },
  legend: { columnGap: 0, flexDirection: "row", flexWrap: "wrap", rowGap: Space.sm },
  patch: {
    flexBasis: "50%",
    flexGrow: 1,
    justifyContent: "center",
    minHeight: 52,
    paddingHorizontal: Space.lg,
    paddingVertical: Space.sm,
  },
  patches: {
    borderRadius: Radius.card,
    borderWidth: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    overflow: "hidden",
  },
  swatch: { borderRadius: 7, borderWidth: 1 },
});
